"""The rules that link two articles, and those that keep them apart."""

from datetime import timedelta

from changeover.ingest.clustering.features import Features
from changeover.ingest.clustering.genres import Genre
from changeover.ingest.clustering.subjects import Subject

CLUSTER_WINDOW = timedelta(hours=36)
# Without a bound, a title that its publisher repeats daily would extend one cluster forever.
MAX_CLUSTER_DURATION = 2 * CLUSTER_WINDOW
# A player rarely finishes two matches within this time.
RESULT_WINDOW = timedelta(hours=8)
MIN_TITLE_SIMILARITY = 0.6
MIN_RARE_WORD_COUNT = 3
MIN_RARE_WORD_COUNT_WITH_PLAYER = 2


def has_similar_title(first: Features, second: Features) -> bool:
    return compute_dice_coefficient(first.title_words, second.title_words) >= MIN_TITLE_SIMILARITY


def has_common_rare_words(first: Features, second: Features) -> bool:
    """Count the rare words that occur in both articles and in at least one title."""
    words = first.rare_words & second.rare_words & (first.title_words | second.title_words)
    if first.subject.title_player_ids & second.subject.title_player_ids:
        return len(words) >= MIN_RARE_WORD_COUNT_WITH_PLAYER
    return len(words) >= MIN_RARE_WORD_COUNT


def has_conflict(first: Subject, second: Subject) -> bool:
    if is_preview_and_result(first, second) or is_preview_and_result(second, first):
        return True
    if first.matchup and first.matchup == second.matchup:
        return False
    if first.is_matchup_stated and second.is_matchup_stated:
        return True
    if first.title_player_ids or second.title_player_ids:
        return has_different_members(first.title_player_ids, second.title_player_ids)
    return has_different_members(
        first.title_tournament_ids, second.title_tournament_ids
    ) or has_different_members(first.title_dates, second.title_dates)


def is_preview_and_result(first: Subject, second: Subject) -> bool:
    return first.genre is Genre.PREVIEW and second.genre in (Genre.REPORT, Genre.REACTION)


def has_different_members(first: frozenset[str], second: frozenset[str]) -> bool:
    """Return True if each set has a member that the other omits."""
    return not (first <= second or second <= first)


def compute_dice_coefficient(first: frozenset[str], second: frozenset[str]) -> float:
    common_count = len(first & second)
    return 2 * common_count / (len(first) + len(second)) if common_count else 0
