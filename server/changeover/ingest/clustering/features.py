"""Reduces an article to the values that the clustering rules compare."""

import re
from dataclasses import dataclass

from changeover.ingest.clustering import word_lists
from changeover.ingest.clustering.events import collect_result_player_ids, list_event_keys
from changeover.ingest.clustering.subjects import Subject, extract_subject
from changeover.topics.matching.matcher import AnnotatedArticle, AnnotatedText
from changeover.topics.matching.word_lists import GIVEN_NAMES

INSIGNIFICANT_WORDS = word_lists.STOP_WORDS | word_lists.TEMPLATE_WORDS | word_lists.DATE_WORDS
YEAR_PATTERN = re.compile(r"20\d\d")
MIN_RARE_WORD_LENGTH = 3


@dataclass(frozen=True, slots=True)
class Features:
    subject: Subject
    # The significant words, with each player as one word: the topic id.
    title_words: frozenset[str]
    # From both the title and the excerpt.
    rare_words: frozenset[str]
    event_keys: frozenset[str]
    result_player_ids: frozenset[str]


def extract_features(article: AnnotatedArticle) -> Features:
    title = article.title
    subject = extract_subject(article)
    words = extract_significant_words(title)
    rare_words = select_rare_words(words | extract_significant_words(article.excerpt))
    return Features(
        subject=subject,
        title_words=words | {player.topic.id for player in title.players},
        # A word that is rare in tennis news can be common in another sport.
        rare_words=rare_words if article.is_about_tennis else frozenset(),
        event_keys=frozenset(list_event_keys(title, subject)),
        result_player_ids=collect_result_player_ids(title, subject),
    )


def select_rare_words(words: frozenset[str]) -> frozenset[str]:
    """Omit given names too, so that a person outside the catalog counts as one word."""
    return frozenset(
        word
        for word in words - word_lists.COMMON_WORDS - GIVEN_NAMES
        if len(word) >= MIN_RARE_WORD_LENGTH and not word.isdigit()
    )


def extract_significant_words(text: AnnotatedText) -> frozenset[str]:
    """Omit player and tournament names, years, stop words and template words."""
    words = list(text.tokens.words)
    for mention in text.players + text.tournaments:
        words[mention.start : mention.end] = [""] * (mention.end - mention.start)
    return frozenset(
        word
        for word in set(words) - INSIGNIFICANT_WORDS
        if word and not YEAR_PATTERN.fullmatch(word)
    )
