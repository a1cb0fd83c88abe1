"""The rules that link two articles, and those that keep them apart."""

from datetime import timedelta

from changeover.ingest.clustering.features import Features, Subject
from changeover.ingest.clustering.genres import Genre

CLUSTER_WINDOW = timedelta(hours=36)
MIN_TITLE_SIMILARITY = 0.6


def is_same_news(first: Features, second: Features) -> bool:
    is_similar = has_similar_title(first, second) or has_common_event(first, second)
    return is_similar and not has_conflict(first.subject, second.subject)


def has_similar_title(first: Features, second: Features) -> bool:
    return compute_dice_coefficient(first.title_words, second.title_words) >= MIN_TITLE_SIMILARITY


def has_common_event(first: Features, second: Features) -> bool:
    return not first.event_keys.isdisjoint(second.event_keys)


def has_conflict(first: Subject, second: Subject) -> bool:
    is_preview_and_report = {first.genre, second.genre} == {Genre.PREVIEW, Genre.REPORT}
    return is_preview_and_report or has_different_players(first, second)


def has_different_players(first: Subject, second: Subject) -> bool:
    """Return True if each title names a player that the other omits, outside a common match."""
    if first.matchup and first.matchup == second.matchup:
        return False
    first_ids, second_ids = first.title_player_ids, second.title_player_ids
    return not (first_ids <= second_ids or second_ids <= first_ids)


def compute_dice_coefficient(first: frozenset[str], second: frozenset[str]) -> float:
    common_count = len(first & second)
    return 2 * common_count / (len(first) + len(second)) if common_count else 0
