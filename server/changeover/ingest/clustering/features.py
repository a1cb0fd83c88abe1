"""Reduces an article to the values that the clustering rules compare."""

import re
from dataclasses import dataclass
from typing import NamedTuple

from changeover.ingest.clustering import matchups
from changeover.ingest.clustering.genres import Genre, classify_genre
from changeover.ingest.clustering.word_lists import STOP_WORDS, TEMPLATE_WORDS
from changeover.topics.matching.matcher import AnnotatedArticle, AnnotatedText
from changeover.topics.models import TopicType

INSIGNIFICANT_WORDS = STOP_WORDS | TEMPLATE_WORDS
YEAR_PATTERN = re.compile(r"20\d\d")


class Subject(NamedTuple):
    """The values that can keep two similar articles apart."""

    genre: Genre
    title_player_ids: frozenset[str]
    matchup: matchups.Matchup


@dataclass(frozen=True, slots=True)
class Features:
    subject: Subject
    title_words: frozenset[str]
    # Articles that have a key in common cover the same event.
    event_keys: frozenset[str]


def extract_features(article: AnnotatedArticle) -> Features:
    genre = classify_genre(article)
    matchup = matchups.NO_MATCHUP
    if genre is Genre.PREVIEW:
        matchup = matchups.find_previewed_matchup(article)
    elif genre is Genre.REPORT:
        matchup = matchups.find_reported_matchup(article)
    player_ids = matchups.collect_player_ids(article.title)
    keys = [":".join([genre, *sorted(matchup)])] if matchup else []
    return Features(
        Subject(genre, player_ids, matchup),
        player_ids | extract_significant_words(article.title),
        frozenset(keys),
    )


def extract_significant_words(text: AnnotatedText) -> set[str]:
    """Return the words that are not names of players or tournaments, stop words or template words."""
    words = list(text.tokens.words)
    for mention in text.mentions:
        if mention.topic.type in (TopicType.PLAYER, TopicType.TOURNAMENT):
            words[mention.start : mention.end] = [""] * (mention.end - mention.start)
    return {
        word
        for word in set(words) - INSIGNIFICANT_WORDS
        if word and not YEAR_PATTERN.fullmatch(word)
    }
