"""Classifies an article by the wording of its title."""

import enum

from changeover.ingest.clustering import word_lists
from changeover.ingest.clustering.matchups import find_stated_result
from changeover.topics.matching.matcher import AnnotatedArticle


class Genre(enum.StrEnum):
    PREVIEW = "preview"
    REPORT = "report"
    REACTION = "reaction"
    OTHER = "other"


def classify_genre(article: AnnotatedArticle) -> Genre:
    words = article.title.tokens.words
    if word_lists.PREVIEW_PHRASES.occurs_in(words):
        return Genre.PREVIEW
    if word_lists.SPEECH_PHRASES.occurs_in(words):
        return Genre.REACTION
    if word_lists.COMMENTARY_PHRASES.occurs_in(words):
        return Genre.OTHER
    if word_lists.RESULT_VERBS.occurs_in(words) or word_lists.RESULT_PHRASES.occurs_in(words):
        return Genre.REPORT
    if word_lists.FIXTURE_PHRASES.occurs_in(words) and not find_stated_result(article):
        return Genre.PREVIEW
    return Genre.OTHER
