"""Reduces an article to the values that clustering compares."""

import functools
import math
import re
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

from changeover.ingest.clustering import word_lists
from changeover.ingest.clustering.genres import Genre, classify_genre, is_quotation
from changeover.ingest.clustering.vectors import TermVector, build_vector
from changeover.topics.matching.matcher import AnnotatedArticle, AnnotatedText, Mention

YEARS = frozenset(map(str, range(2000, 2100)))
INSIGNIFICANT_WORDS = (
    word_lists.STOP_WORDS | word_lists.TEMPLATE_WORDS | word_lists.DATE_WORDS | YEARS
)
# Relative to a word or player in the title.
EXCERPT_WEIGHT = 0.5
SUFFIX_PATTERN = re.compile(r"(?<=...)(ing|ed|es|e|s)$")
MAX_STEM_LENGTH = 6
STEM_CACHE_SIZE = 16_384


class Subject(NamedTuple):
    """The values that can keep two similar articles apart."""

    genre: Genre
    title_player_ids: frozenset[str]
    title_tournament_ids: frozenset[str]
    title_dates: frozenset[str]


@dataclass(frozen=True, slots=True)
class Features:
    subject: Subject
    # The significant words, with each player as one word: the topic id.
    title_words: frozenset[str]
    event_types: frozenset[str]
    # The topic id of the player whom the title quotes.
    speaker_id: str | None
    # The vectors cover the title and the excerpt.
    word_vector: TermVector
    player_vector: TermVector


def extract_features(article: AnnotatedArticle) -> Features:
    title, excerpt = article.title, article.excerpt
    genre = classify_genre(title)
    title_words = extract_significant_words(title)
    title_player_ids = list_player_ids(title, genre)
    subject = Subject(
        genre=genre,
        title_player_ids=frozenset(title_player_ids),
        title_tournament_ids=frozenset(mention.topic.id for mention in title.tournaments),
        title_dates=extract_dates(title.tokens.words),
    )
    return Features(
        subject=subject,
        title_words=title_words | {player.topic.id for player in title.players},
        event_types=extract_event_types(title),
        speaker_id=title_player_ids[0] if is_quotation(title) else None,
        word_vector=build_word_vector(title_words, extract_significant_words(excerpt)),
        player_vector=build_player_vector(title_player_ids, list_player_ids(excerpt, genre)),
    )


def extract_significant_words(text: AnnotatedText) -> frozenset[str]:
    """Omit player and tournament names, years, stop words and template words."""
    words = list(text.tokens.words)
    for mention in text.players + text.tournaments:
        words[mention.start : mention.end] = [""] * (mention.end - mention.start)
    return frozenset(filter(None, words)) - INSIGNIFICANT_WORDS


def extract_dates(words: list[str]) -> frozenset[str]:
    return frozenset(
        f"{word} {number}"
        for word, number in pairwise(words)
        if word in word_lists.DATE_WORDS and number.isdigit() and number not in YEARS
    )


def extract_event_types(title: AnnotatedText) -> frozenset[str]:
    occurrences = word_lists.EVENT_PHRASES.find_phrases(title.tokens.words)
    return frozenset(word_lists.EVENT_TYPES_BY_PHRASE[phrase] for _, phrase in occurrences)


def list_player_ids(text: AnnotatedText, genre: Genre) -> list[str]:
    players = list_reported_players(text) if genre is Genre.REPORT else text.players
    return [player.topic.id for player in players]


def list_reported_players(text: AnnotatedText) -> list[Mention]:
    """Omit the next opponent: C in "A beats B to set up a final with C"."""
    for index, (first, second) in enumerate(pairwise(text.players), start=1):
        if word_lists.NEXT_OPPONENT_PHRASES.occurs_in(text.tokens.words[first.end : second.start]):
            return text.players[:index]
    return text.players


def build_word_vector(title_words: frozenset[str], excerpt_words: frozenset[str]) -> TermVector:
    weights = dict.fromkeys(map(stem_word, excerpt_words), EXCERPT_WEIGHT)
    for stem in set(map(stem_word, title_words)):
        weights[stem] = weights.get(stem, 0) + 1
    return build_vector(weights)


@functools.lru_cache(maxsize=STEM_CACHE_SIZE)
def stem_word(word: str) -> str:
    """Return one stem for "serve" and "serving", or for "withdraws" and "withdrawal"."""
    return SUFFIX_PATTERN.sub("", word)[:MAX_STEM_LENGTH]


def build_player_vector(title_ids: list[str], excerpt_ids: list[str]) -> TermVector:
    """Weight players by their order of appearance: an article names its main player first."""
    return build_vector(
        {
            player_id: (1 if player_id in title_ids else EXCERPT_WEIGHT) / math.sqrt(rank)
            for rank, player_id in enumerate(dict.fromkeys(title_ids + excerpt_ids), start=1)
        }
    )
