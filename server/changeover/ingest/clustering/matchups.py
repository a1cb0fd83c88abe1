"""Finds the two players of the match that an article covers."""

from itertools import pairwise

from changeover.ingest.clustering.word_lists import FIXTURE_PHRASES, RESULT_VERBS
from changeover.topics.matching.matcher import AnnotatedArticle, AnnotatedText, Mention
from changeover.topics.models import TopicType

# Two topic ids, or empty when the match is unknown.
Matchup = frozenset[str]
NO_MATCHUP: Matchup = frozenset()


def list_players(text: AnnotatedText) -> list[Mention]:
    return [mention for mention in text.mentions if mention.topic.type is TopicType.PLAYER]


def collect_player_ids(text: AnnotatedText) -> frozenset[str]:
    return frozenset(player.topic.id for player in list_players(text))


def build_matchup(first: Mention, second: Mention) -> Matchup:
    if first.topic == second.topic or first.topic.tour_topic_id != second.topic.tour_topic_id:
        return NO_MATCHUP
    return frozenset((first.topic.id, second.topic.id))


def list_adjacent_players(text: AnnotatedText) -> list[tuple[Matchup, list[str]]]:
    """Return each two consecutive players who could be opponents, with the words between them."""
    return [
        (matchup, text.tokens.words[first.end : second.start])
        for first, second in pairwise(list_players(text))
        if (matchup := build_matchup(first, second))
    ]


def find_stated_result(article: AnnotatedArticle) -> Matchup:
    """Find "A beats B" in the title, or else in the excerpt if it involves the title's subject."""
    subject_ids = {player.topic.id for player in list_players(article.title)[:1]}
    for text in (article.title, article.excerpt):
        for matchup, words in list_adjacent_players(text):
            is_result = RESULT_VERBS.occurs_in(words) and not FIXTURE_PHRASES.occurs_in(words)
            if is_result and subject_ids <= matchup:
                return matchup
    return NO_MATCHUP


def find_first_opponents(players: list[Mention]) -> Matchup:
    matchups = (build_matchup(players[0], opponent) for opponent in players[1:])
    return next(filter(None, matchups), NO_MATCHUP)


def find_previewed_matchup(article: AnnotatedArticle) -> Matchup:
    title_players = list_players(article.title)
    if not title_players:
        return NO_MATCHUP
    return find_first_opponents(title_players + list_players(article.excerpt))


def find_reported_matchup(article: AnnotatedArticle) -> Matchup:
    return find_stated_result(article) or find_first_opponents(
        list_players(article.title) + list_players(article.excerpt)
    )
