"""Advances a score by one point under the rules of tennis."""

from dataclasses import replace

from changeover.scores.enums import MatchStatus, Side
from changeover.scores.rules.formats import MATCH_TIEBREAK, FormatRules, SetRules
from changeover.scores.rules.labels import has_game_point, has_tiebreak_point
from changeover.scores.rules.score import (
    ADVANTAGE,
    GAME_POINT_VALUES,
    GamePoints,
    Score,
    SetScore,
    count_sets_to_win,
)

NEW_SET = SetScore(0, 0)
NEW_GAME = GamePoints("0", "0")
DEUCE = GamePoints("40", "40")


def start_play(score: Score, best_of: int, rules: FormatRules) -> Score:
    """Return `score` as live, with a set in progress, game points and a server."""
    sets = score.sets or (NEW_SET,)
    games = sets[-1][:2]
    if len(sets) < best_of and rules.regular_set.is_set_won(max(games), min(games)):
        sets = (*sets, NEW_SET)
    server = Side.A if score.server is Side.NONE else score.server
    return Score(MatchStatus.LIVE, sets, score.game_points or NEW_GAME, server)


def award_point(score: Score, side: Side, best_of: int, rules: FormatRules) -> Score:
    score = start_play(score, best_of, rules)
    if side is Side.B:
        return award_point(score.swap_sides(), Side.A, best_of, rules).swap_sides()

    set_rules = rules.deciding_set if len(score.sets) == best_of else rules.regular_set
    points = score.game_points or NEW_GAME
    games = score.sets[-1]
    if games.a == games.b == set_rules.tiebreak_games:
        return award_tiebreak_point(score, points, best_of, set_rules)
    if has_game_point(points, rules.is_no_ad):
        return award_game(score, best_of, set_rules)
    if points.b == ADVANTAGE:
        return replace(score, game_points=DEUCE)
    next_value = GAME_POINT_VALUES[GAME_POINT_VALUES.index(points.a) + 1]
    return replace(score, game_points=GamePoints(next_value, points.b))


def award_match(score: Score, side: Side, best_of: int, rules: FormatRules) -> Score:
    """Award every remaining point to `side`."""
    while score.status is not MatchStatus.FINISHED:
        score = award_point(score, side, best_of, rules)
    return score


# Each function below awards to side A.


def award_tiebreak_point(score: Score, points: GamePoints, best_of: int, rules: SetRules) -> Score:
    won_count, lost_count = int(points.a) + 1, int(points.b)
    point_number = won_count + lost_count
    if not has_tiebreak_point(points, rules.tiebreak_points):
        server = score.server.opponent if point_number % 2 else score.server
        return replace(score, game_points=GamePoints(str(won_count), points.b), server=server)

    games = score.sets[-1]
    set_score = (
        SetScore(won_count, lost_count)
        if rules == MATCH_TIEBREAK
        else SetScore(games.a + 1, games.b, tiebreak=lost_count)
    )
    # The side that served points 1, 4, 5, 8, 9, ... receives first in the next set.
    server = score.server.opponent if point_number % 4 in (0, 1) else score.server
    return award_set((*score.sets[:-1], set_score), server, best_of)


def award_game(score: Score, best_of: int, rules: SetRules) -> Score:
    games = SetScore(score.sets[-1].a + 1, score.sets[-1].b)
    sets = (*score.sets[:-1], games)
    if rules.is_set_won_by_margin(games.a, games.b):
        return award_set(sets, score.server.opponent, best_of)
    return Score(MatchStatus.LIVE, sets, NEW_GAME, score.server.opponent)


def award_set(sets: tuple[SetScore, ...], next_server: Side, best_of: int) -> Score:
    if sum(set_score.leader is Side.A for set_score in sets) >= count_sets_to_win(best_of):
        return Score(MatchStatus.FINISHED, sets, winner=Side.A)
    return Score(MatchStatus.LIVE, (*sets, NEW_SET), NEW_GAME, next_server)
