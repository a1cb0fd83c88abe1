"""Checks that a list of sets can occur in tennis, under any format that the sport has used.

The match's `scoring_format` is not consulted: results rarely state it, and it varies by year.
"""

from collections.abc import Sequence

from changeover.core.errors import InvalidInputError
from changeover.scores.enums import Side
from changeover.scores.rules.formats import (
    LONG_TIEBREAK_POINTS,
    SHORT_SET_GAMES,
    STANDARD_SET_GAMES,
)
from changeover.scores.rules.score import SetScore, count_sets_to_win

PRO_SET_GAMES = 8
# For each set length, the games per side at which a tiebreak can start.
TIEBREAK_GAMES_BY_SET_LENGTH = {
    SHORT_SET_GAMES: (3, 4),
    STANDARD_SET_GAMES: (6, 8, 12),
    PRO_SET_GAMES: (7, 8),
}
# A match tiebreak replaces the third set; a fifth set is always played in games.
MAX_MATCH_TIEBREAK_BEST_OF = 3


def validate_sets(sets: Sequence[SetScore], best_of: int, *, is_finished: bool) -> Side:
    """Return the side that has won the match, or Side.NONE."""
    if len(sets) > best_of:
        raise InvalidInputError(f"set_count={len(sets)} exceeds bestOf={best_of}", field="sets")
    set_length = infer_set_length(sets if is_finished else sets[:-1], best_of)
    won_set_counts = dict.fromkeys(Side, 0)
    winner = Side.NONE
    for number, set_score in enumerate(sets, start=1):
        if winner is not Side.NONE:
            raise build_set_error(number, set_score, f"follows the end of a bestOf={best_of} match")
        can_be_match_tiebreak = number == best_of <= MAX_MATCH_TIEBREAK_BEST_OF
        is_last_unfinished = number == len(sets) and not is_finished
        is_complete = is_complete_set(set_score, set_length) or (
            can_be_match_tiebreak and is_complete_match_tiebreak(set_score)
        )
        validate_tiebreak(number, set_score, is_complete)
        if not is_complete and not is_last_unfinished:
            raise build_set_error(number, set_score, "is not a completed set")
        if not is_complete and not is_set_in_progress(set_score, set_length, can_be_match_tiebreak):
            raise build_set_error(number, set_score, "is not a possible set score")
        # In a deciding set, 1-0 and 7-6 can be either a final score or a set in progress.
        is_ambiguous = is_last_unfinished and number == best_of and set_score.margin == 1
        if is_complete and not is_ambiguous:
            won_set_counts[set_score.leader] += 1
        if won_set_counts[set_score.leader] == count_sets_to_win(best_of):
            winner = set_score.leader
    return winner


def infer_set_length(completed_sets: Sequence[SetScore], best_of: int) -> int:
    """Return the games that win a set. The first set decides it for the whole match."""
    set_lengths = [STANDARD_SET_GAMES, SHORT_SET_GAMES] + ([PRO_SET_GAMES] if best_of == 1 else [])
    for set_length in set_lengths:
        if completed_sets and is_complete_set(completed_sets[0], set_length):
            return set_length
    return STANDARD_SET_GAMES


def is_won_by_two(set_score: SetScore, target: int) -> bool:
    low, high = sorted(set_score[:2])
    return high == max(target, low + 2)


def is_complete_set(set_score: SetScore, set_length: int) -> bool:
    if set_score.margin == 1:
        return min(set_score.a, set_score.b) in TIEBREAK_GAMES_BY_SET_LENGTH[set_length]
    return is_won_by_two(set_score, set_length)


def is_complete_match_tiebreak(set_score: SetScore) -> bool:
    """Accept both conventions: the points (10-7), or one game to none (1-0)."""
    return is_won_by_two(set_score, LONG_TIEBREAK_POINTS) or set_score.a + set_score.b == 1


def is_set_in_progress(set_score: SetScore, set_length: int, can_be_match_tiebreak: bool) -> bool:
    target = LONG_TIEBREAK_POINTS if can_be_match_tiebreak else set_length
    return max(set_score.a, set_score.b) < target or set_score.margin <= 1


def validate_tiebreak(number: int, set_score: SetScore, is_complete: bool) -> None:
    if set_score.tiebreak is not None and not (is_complete and set_score.margin == 1):
        reason = f"has tiebreak={set_score.tiebreak}, but was not won in a tiebreak"
        raise build_set_error(number, set_score, reason)


def build_set_error(number: int, set_score: SetScore, reason: str) -> InvalidInputError:
    return InvalidInputError(f"set {number} ({set_score.a}-{set_score.b}) {reason}", field="sets")
