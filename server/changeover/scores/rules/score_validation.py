"""Checks that the status, sets, game points and winner of a score agree."""

from changeover.core.errors import InvalidInputError
from changeover.scores.enums import FINAL_STATUSES, MatchStatus, Side
from changeover.scores.rules.formats import LONG_TIEBREAK_POINTS
from changeover.scores.rules.score import ADVANTAGE, GAME_POINT_VALUES, GamePoints, Score, SetScore
from changeover.scores.rules.set_validation import TIEBREAK_GAMES_BY_SET_LENGTH, validate_sets

EMPTY_SET = SetScore(0, 0)


def validate_score(score: Score, best_of: int) -> Score:
    """Return `score` in its stored form, or raise InvalidInputError with the field at fault."""
    if score.status in FINAL_STATUSES:
        return validate_result(score, best_of)
    if score.winner is not Side.NONE:
        message = f"winner={score.winner} is not allowed with status={score.status}"
        raise InvalidInputError(message, field="winner")
    if score.status is MatchStatus.SCHEDULED:
        if score.game_count or score.game_points not in (None, ("0", "0")):
            message = "status=scheduled is not allowed with a score; a match in play is live"
            raise InvalidInputError(message, field="status")
        return Score()
    validate_sets(score.sets, best_of, is_finished=False)
    if score.game_points:
        validate_game_points(score.game_points, can_be_in_tiebreak(score, best_of))
    return score


def validate_result(score: Score, best_of: int) -> Score:
    # Some sources write a walkover, or a retirement between sets, as a 0-0 set.
    sets = score.sets
    while sets and sets[-1] == EMPTY_SET:
        sets = sets[:-1]
    if score.status is MatchStatus.WALKOVER and sets:
        message = "status=walkover is not allowed with played games; use status=retired"
        raise InvalidInputError(message, field="sets")

    is_finished = score.status is MatchStatus.FINISHED
    winner_by_sets = validate_sets(sets, best_of, is_finished=is_finished)
    if is_finished == (winner_by_sets is Side.NONE):
        verb = "do not complete" if is_finished else "complete"
        message = f"the sets {verb} a bestOf={best_of} match, but status={score.status}"
        raise InvalidInputError(message, field="sets")
    return Score(status=score.status, sets=sets, winner=resolve_winner(score, winner_by_sets))


def resolve_winner(score: Score, winner_by_sets: Side) -> Side:
    winners = {score.winner, winner_by_sets} - {Side.NONE}
    if not winners:
        raise InvalidInputError(f"status={score.status} requires winner a or b", field="winner")
    if len(winners) > 1:
        raise InvalidInputError("the sets show that the stated winner lost", field="winner")
    return winners.pop()


def can_be_in_tiebreak(score: Score, best_of: int) -> bool:
    if not score.sets or score.sets[-1].margin:
        return False
    games = score.sets[-1].a
    is_match_tiebreak = games == 0 and len(score.sets) == best_of
    return is_match_tiebreak or any(games in item for item in TIEBREAK_GAMES_BY_SET_LENGTH.values())


def validate_game_points(points: GamePoints, can_be_tiebreak: bool) -> None:
    if not (is_game_score(points) or (can_be_tiebreak and is_tiebreak_score(points))):
        message = f"gamePoints={points.a}-{points.b} is not possible at this set score"
        raise InvalidInputError(message, field="gamePoints")


def is_game_score(points: GamePoints) -> bool:
    if ADVANTAGE in points:
        return "40" in points
    return set(points) <= set(GAME_POINT_VALUES)


def is_tiebreak_score(points: GamePoints) -> bool:
    if ADVANTAGE in points:
        return False
    low, high = sorted(map(int, points))
    return high <= max(LONG_TIEBREAK_POINTS, low + 2)
