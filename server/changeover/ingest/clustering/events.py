"""Identifies the events that an article covers. A common key links two articles."""

from changeover.ingest.clustering import word_lists
from changeover.ingest.clustering.genres import Genre, is_quotation
from changeover.ingest.clustering.subjects import Subject
from changeover.topics.matching.matcher import AnnotatedText


def collect_result_player_ids(title: AnnotatedText, subject: Subject) -> frozenset[str]:
    """Return the players whose result the article reports, even if it omits the opponent."""
    if subject.genre is not Genre.REPORT:
        return frozenset()
    if subject.is_matchup_stated:
        return subject.matchup
    return frozenset(player.topic.id for player in title.players[:1])


def list_event_keys(title: AnnotatedText, subject: Subject) -> list[str]:
    return [
        *list_match_keys(title, subject),
        *list_player_event_keys(title),
        *list_tournament_event_keys(title, subject),
    ]


def list_match_keys(title: AnnotatedText, subject: Subject) -> list[str]:
    """Group the previews of a match, its reports, and each player's reactions to it."""
    if not subject.is_matchup_stated:
        return []
    key = ":".join([subject.genre, *sorted(subject.matchup)])
    if subject.genre is not Genre.REACTION:
        return [key]
    return [f"{key}:{title.players[0].topic.id}"] if is_quotation(title) else []


def list_player_event_keys(title: AnnotatedText) -> list[str]:
    """Group news of one kind about the title's first player, ignoring text after another player."""
    if not title.players:
        return []
    player = title.players[0].topic
    end = next((other.start for other in title.players if other.topic != player), None)
    event_names = list_group_names(word_lists.PLAYER_EVENTS, title.tokens.words[:end])
    return [f"{name}:{player.id}" for name in event_names]


def list_tournament_event_keys(title: AnnotatedText, subject: Subject) -> list[str]:
    """Group news of one kind about a tournament that the title names before any player."""
    if subject.genre in (Genre.PREVIEW, Genre.REPORT) or not title.tournaments:
        return []
    tournament = title.tournaments[0]
    if title.players and title.players[0].start < tournament.start:
        return []
    event_names = list_group_names(word_lists.TOURNAMENT_EVENTS, title.tokens.words)
    return [f"{name}:{tournament.topic.id}" for name in event_names]


def list_group_names(groups: word_lists.PhraseGroups, words: list[str]) -> list[str]:
    return [name for name, phrases in groups.items() if phrases.occurs_in(words)]
