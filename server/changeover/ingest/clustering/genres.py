"""Classifies an article by its relation to a match."""

import enum
import re

from changeover.ingest.clustering import word_lists
from changeover.ingest.clustering.matchups import find_first_opponents, find_stated_result
from changeover.topics.matching.matcher import AnnotatedArticle, AnnotatedText

# In normalized text, where "6-4" is "6 4".
SET_SCORE_PATTERN = re.compile(r"\b(6 [0-4]|7 [56])\b")
LIVE_BLOG_SUFFIX = ["live"]
MAX_SPEECH_VERB_DISTANCE = 2
MAX_REFERENCE_WORD_DISTANCE = 4
# As in "A and B" and "A’s rival B".
NAME_CONNECTORS = ("and", "s")


class Genre(enum.StrEnum):
    PREVIEW = "preview"
    REPORT = "report"
    # What somebody said or did after a match.
    REACTION = "reaction"
    OTHER = "other"


def classify_genre(article: AnnotatedArticle) -> Genre:
    title = article.title
    words = title.tokens.words
    if word_lists.PREVIEW_PHRASES.occurs_in(words):
        return Genre.PREVIEW
    result_index = word_lists.RESULT_PHRASES.find_index(words)
    if result_index is not None:
        return classify_result(title, result_index)
    if words[-1:] == LIVE_BLOG_SUFFIX or has_result_in_excerpt(article):
        return Genre.REACTION if is_commentary(title, len(words)) else Genre.REPORT
    return classify_opponents(title) if find_first_opponents(title.players) else Genre.OTHER


def classify_result(title: AnnotatedText, result_index: int) -> Genre:
    """Classify a title by what precedes its first result phrase."""
    if is_commentary(title, result_index) or is_background(title.tokens.words, result_index):
        return Genre.REACTION
    # "A and B set up a final"
    leading_players = [player for player in title.players if player.end <= result_index]
    is_fixture = word_lists.NEXT_OPPONENT_PHRASES.find_index(title.tokens.words) == result_index
    return Genre.PREVIEW if is_fixture and find_first_opponents(leading_players) else Genre.REPORT


def classify_opponents(title: AnnotatedText) -> Genre:
    """Classify a title that names two possible opponents and has no result phrase."""
    words = title.tokens.words
    if word_lists.SEQUENCE_WORDS.occurs_in(words):
        return Genre.REACTION
    if is_commentary(title, len(words)):
        return Genre.OTHER
    if word_lists.FIXTURE_PHRASES.occurs_in(words):
        return Genre.PREVIEW
    # No list covers every verb of "A bamboozles B".
    first, second = title.players[:2]
    has_verb = first.end < second.start and words[first.end] not in NAME_CONNECTORS
    return Genre.REPORT if has_verb else Genre.OTHER


def is_background(words: list[str], result_index: int) -> bool:
    """Return True for "A hires a coach after losing" and "Lessons from A's defeat"."""
    leading_words = words[:result_index]
    if word_lists.SEQUENCE_WORDS.occurs_in(leading_words):
        return True
    nearest_words = leading_words[-MAX_REFERENCE_WORD_DISTANCE:]
    is_noun = words[result_index] in word_lists.RESULT_NOUNS
    return is_noun and word_lists.REFERENCE_WORDS.occurs_in(nearest_words)


def is_commentary(title: AnnotatedText, end: int) -> bool:
    """Return True if the words before index `end` introduce a quotation or an opinion."""
    return is_quotation(title) or word_lists.COMMENTARY_PHRASES.occurs_in(title.tokens.words[:end])


def is_quotation(title: AnnotatedText) -> bool:
    """Return True if the first player is the speaker: "A says", or a leading "A:" or "A on"."""
    if not title.players:
        return False
    _, start, end = title.players[0]
    if word_lists.SPEECH_PHRASES.occurs_in(
        title.tokens.words[end : end + MAX_SPEECH_VERB_DISTANCE]
    ):
        return True
    has_colon = title.tokens.separators[end].startswith(":")
    return start == 0 and (has_colon or title.tokens.get_word_after(end - 1) == "on")


def has_result_in_excerpt(article: AnnotatedArticle) -> bool:
    """Require the score, or both players in the title: features also mention past results."""
    matchup = find_stated_result(article)
    if not matchup or not article.title.players:
        return False
    if title_matchup := find_first_opponents(article.title.players):
        is_fixture = word_lists.FIXTURE_PHRASES.occurs_in(article.title.tokens.words)
        return matchup == title_matchup and not is_fixture
    return SET_SCORE_PATTERN.search(" ".join(article.excerpt.tokens.words)) is not None
