"""Classifies a title by its relation to a match."""

import enum

from changeover.ingest.clustering import word_lists
from changeover.topics.matching.matcher import AnnotatedText, Mention

LIVE_BLOG_SUFFIX = ["live"]
MAX_SPEECH_VERB_DISTANCE = 2


class Genre(enum.StrEnum):
    PREVIEW = "preview"
    REPORT = "report"
    # A quotation, an opinion or a side story, even if it mentions a result.
    COMMENTARY = "commentary"
    NEWS = "news"


def classify_genre(title: AnnotatedText) -> Genre:
    words = title.tokens.words
    if word_lists.PREVIEW_PHRASES.occurs_in(words):
        return Genre.PREVIEW
    result_index = word_lists.RESULT_PHRASES.find_index(words)
    if is_quotation(title) or word_lists.COMMENTARY_PHRASES.occurs_in(words[:result_index]):
        return Genre.COMMENTARY
    if result_index is not None:
        return Genre.PREVIEW if is_next_match(title, result_index) else Genre.REPORT
    if words[-1:] == LIVE_BLOG_SUFFIX:
        return Genre.REPORT
    is_fixture = has_opponents(title.players) and word_lists.FIXTURE_PHRASES.occurs_in(words)
    return Genre.PREVIEW if is_fixture else Genre.NEWS


def is_quotation(title: AnnotatedText) -> bool:
    """Return True if the first player is the speaker: "A says", or a leading "A:" or "A on"."""
    if not title.players:
        return False
    _, start, end = title.players[0]
    next_words = title.tokens.words[end : end + MAX_SPEECH_VERB_DISTANCE]
    if word_lists.SPEECH_PHRASES.occurs_in(next_words):
        return True
    has_colon = title.tokens.separators[end].startswith(":")
    return start == 0 and (has_colon or title.tokens.get_word_after(end - 1) == "on")


def is_next_match(title: AnnotatedText, result_index: int) -> bool:
    """Return True for "A and B set up a final", and False for "A sets up a final with B"."""
    if word_lists.NEXT_OPPONENT_PHRASES.find_index(title.tokens.words) != result_index:
        return False
    return has_opponents([player for player in title.players if player.end <= result_index])


def has_opponents(players: list[Mention]) -> bool:
    """Return True if two of `players` belong to one tour."""
    topics = {player.topic for player in players}
    return len({topic.tour_topic_id for topic in topics}) < len(topics)
