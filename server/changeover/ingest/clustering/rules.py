"""The fixed rules, which override the similarity of two articles."""

from datetime import timedelta

from changeover.ingest.clustering.features import Features, Subject
from changeover.ingest.clustering.genres import Genre

CLUSTER_WINDOW = timedelta(hours=36)
# Without a bound, a title that its publisher repeats daily would extend one cluster forever.
MAX_CLUSTER_DURATION = 2 * CLUSTER_WINDOW
MIN_DICE_COEFFICIENT = 0.6


def has_matching_title(first: Features, second: Features) -> bool:
    coefficient = compute_dice_coefficient(first.title_words, second.title_words)
    return coefficient >= MIN_DICE_COEFFICIENT and not has_conflict(first.subject, second.subject)


def has_conflict(first: Subject, second: Subject) -> bool:
    """Return True for a preview and another genre, and for titles about different subjects."""
    if (first.genre is Genre.PREVIEW) != (second.genre is Genre.PREVIEW):
        return True
    if first.title_player_ids or second.title_player_ids:
        return has_different_members(first.title_player_ids, second.title_player_ids)
    # Daily schedules and recaps differ in nothing else.
    if has_different_members(first.title_dates, second.title_dates):
        return True
    return has_different_tournaments(first, second)


def has_different_tournaments(first: Subject, second: Subject) -> bool:
    return has_different_members(first.title_tournament_ids, second.title_tournament_ids)


def has_different_members(first: frozenset[str], second: frozenset[str]) -> bool:
    """Return True if each set has a member that the other omits."""
    return not (first <= second or second <= first)


def compute_dice_coefficient(first: frozenset[str], second: frozenset[str]) -> float:
    common_count = len(first & second)
    return 2 * common_count / (len(first) + len(second)) if common_count else 0
