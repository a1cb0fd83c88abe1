"""Finds the two players of the match that an article covers."""

from itertools import pairwise

from changeover.ingest.clustering.word_lists import (
    FIXTURE_PHRASES,
    NEXT_OPPONENT_PHRASES,
    RESULT_VERBS,
)
from changeover.topics.matching.matcher import AnnotatedArticle, AnnotatedText, Mention

# Two topic ids, or empty when the match is unknown.
Matchup = frozenset[str]
NO_MATCHUP: Matchup = frozenset()


def build_matchup(first: Mention, second: Mention) -> Matchup:
    if first.topic == second.topic or first.topic.tour_topic_id != second.topic.tour_topic_id:
        return NO_MATCHUP
    return frozenset((first.topic.id, second.topic.id))


def find_first_opponents(players: list[Mention]) -> Matchup:
    matchups = (build_matchup(players[0], opponent) for opponent in players[1:])
    return next(filter(None, matchups), NO_MATCHUP)


def find_stated_result(article: AnnotatedArticle) -> Matchup:
    """Find "A beats B" in the title, or else in the excerpt if the title names A or B."""
    title_ids = {player.topic.id for player in list_reported_players(article.title)}
    for text in (article.title, article.excerpt):
        for first, second in pairwise(text.players):
            matchup = build_matchup(first, second)
            words = text.tokens.words[first.end : second.start]
            is_result = RESULT_VERBS.occurs_in(words) and not NEXT_OPPONENT_PHRASES.occurs_in(words)
            if matchup and is_result and (not title_ids or title_ids & matchup):
                return matchup
    return NO_MATCHUP


def list_reported_players(text: AnnotatedText) -> list[Mention]:
    """Omit the next opponent: C in "A beats B to set up a final with C"."""
    for index, (first, second) in enumerate(pairwise(text.players), start=1):
        words = text.tokens.words[first.end : second.start]
        start = NEXT_OPPONENT_PHRASES.find_index(words)
        if start is not None and not RESULT_VERBS.occurs_in(words[start:]):
            return text.players[:index]
    return text.players


def find_previewed_matchup(article: AnnotatedArticle) -> Matchup:
    if not article.title.players and not FIXTURE_PHRASES.occurs_in(article.excerpt.tokens.words):
        return NO_MATCHUP
    return find_first_opponents(article.title.players + article.excerpt.players)


def infer_reported_matchup(article: AnnotatedArticle) -> Matchup:
    if not article.title.players:
        return NO_MATCHUP
    return find_first_opponents(
        list_reported_players(article.title) + list_reported_players(article.excerpt)
    )
