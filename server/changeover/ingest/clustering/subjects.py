"""Determines who and what an article is about."""

from itertools import pairwise
from typing import NamedTuple

from changeover.ingest.clustering import matchups
from changeover.ingest.clustering.genres import Genre, classify_genre
from changeover.ingest.clustering.word_lists import DATE_WORDS
from changeover.topics.matching.matcher import AnnotatedArticle

MAX_DAY_DIGIT_COUNT = 2


class Subject(NamedTuple):
    """The values that can keep two similar articles apart."""

    genre: Genre
    matchup: matchups.Matchup
    # False if `matchup` is only inferred from the order of the names.
    is_matchup_stated: bool
    title_player_ids: frozenset[str]
    title_tournament_ids: frozenset[str]
    title_dates: frozenset[str]


def extract_subject(article: AnnotatedArticle) -> Subject:
    genre = classify_genre(article)
    players = article.title.players
    matchup = inferred_matchup = matchups.NO_MATCHUP
    if genre is Genre.PREVIEW:
        matchup = matchups.find_previewed_matchup(article)
    elif genre in (Genre.REPORT, Genre.REACTION):
        matchup = matchups.find_stated_result(article)
        inferred_matchup = matchups.infer_reported_matchup(article)
        players = matchups.list_reported_players(article.title)
    return Subject(
        genre=genre,
        matchup=matchup or inferred_matchup,
        is_matchup_stated=bool(matchup),
        title_player_ids=frozenset(player.topic.id for player in players),
        title_tournament_ids=frozenset(mention.topic.id for mention in article.title.tournaments),
        title_dates=extract_dates(article.title.tokens.words),
    )


def extract_dates(words: list[str]) -> frozenset[str]:
    return frozenset(
        f"{word} {number}"
        for word, number in pairwise(words)
        if word in DATE_WORDS and number.isdigit() and len(number) <= MAX_DAY_DIGIT_COUNT
    )
