"""The phrases that refer to topics, indexed for a longest-match scan."""

import enum
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import NamedTuple

from changeover.core.text import normalize_text
from changeover.topics.matching.word_lists import EXCLUDED_PHRASES, TOURNAMENT_WORDS
from changeover.topics.models import Topic, TopicType
from changeover.topics.names import list_rotations

Words = tuple[str, ...]


class PhraseType(enum.Enum):
    """Selects the evidence that a phrase needs. The lowest value wins when phrases are equal."""

    EXCLUDED = enum.auto()
    FULL_NAME = enum.auto()
    TOURNAMENT_NAME = enum.auto()
    # A surname or a one-word nickname.
    SHORT_NAME = enum.auto()
    # A tournament's city or venue.
    LOCATION = enum.auto()
    # A name or alias of a tour or theme.
    KEYWORD = enum.auto()
    # The name of a topic that the scores store created.
    IMPORTED_NAME = enum.auto()


class TopicSummary(NamedTuple):
    id: str
    type: TopicType
    tour_topic_id: str | None


@dataclass(frozen=True, slots=True)
class Phrase:
    type: PhraseType
    topics: list[TopicSummary]


class PhraseMatch(NamedTuple):
    phrase: Phrase
    start: int
    end: int


class PhraseIndex:
    def __init__(self, topics: Iterable[Topic]) -> None:
        self.phrases = {
            split_words(phrase): Phrase(PhraseType.EXCLUDED, []) for phrase in EXCLUDED_PHRASES
        }
        for topic in topics:
            summary = TopicSummary(topic.id, topic.type, topic.tour_topic_id)
            for words, phrase_type in set(list_phrases(topic)):
                self.add_phrase(words, phrase_type, summary)
        self.max_lengths_by_first_word: dict[str, int] = defaultdict(int)
        for words in sorted(filter(None, self.phrases), key=len):
            self.max_lengths_by_first_word[words[0]] = len(words)

    def add_phrase(self, words: Words, phrase_type: PhraseType, topic: TopicSummary) -> None:
        phrase = self.phrases.get(words)
        if phrase is None or phrase_type.value < phrase.type.value:
            self.phrases[words] = Phrase(phrase_type, [topic])
        elif phrase_type is phrase.type:
            phrase.topics.append(topic)

    def find_matches(self, words: list[str]) -> Iterator[PhraseMatch]:
        """Yield the longest phrase at each index, from left to right and without overlaps."""
        next_start = 0
        for start, word in enumerate(words):
            if word not in self.max_lengths_by_first_word or start < next_start:
                continue
            max_end = min(start + self.max_lengths_by_first_word[word], len(words))
            for end in range(max_end, start, -1):
                if phrase := self.phrases.get(tuple(words[start:end])):
                    yield PhraseMatch(phrase, start, end)
                    next_start = end
                    break


def split_words(text: str) -> Words:
    return tuple(normalize_text(text).split())


def list_phrases(topic: Topic) -> list[tuple[Words, PhraseType]]:
    if not topic.is_in_catalog:
        return [(words, PhraseType.IMPORTED_NAME) for words in list_imported_names(topic)]
    if topic.type is TopicType.PLAYER:
        return list_player_phrases(topic)
    if topic.type is TopicType.TOURNAMENT:
        return list_tournament_phrases(topic)
    return [(split_words(name), PhraseType.KEYWORD) for name in (topic.name, *topic.aliases)]


def list_imported_names(topic: Topic) -> list[Words]:
    """Omit a one-word name, and a tournament that score data names after its city alone."""
    words = split_words(topic.name)
    if len(words) < 2:
        return []
    if topic.type is TopicType.PLAYER:
        return list_rotations(words)
    return [] if TOURNAMENT_WORDS.isdisjoint(words) else [words]


def list_player_phrases(topic: Topic) -> list[tuple[Words, PhraseType]]:
    phrases = [(split_words(topic.short_name), PhraseType.SHORT_NAME)]
    for words in map(split_words, (topic.name, *topic.aliases)):
        phrase_type = PhraseType.FULL_NAME if len(words) > 1 else PhraseType.SHORT_NAME
        phrases += [(rotation, phrase_type) for rotation in list_rotations(words)]
    return phrases


def list_tournament_phrases(topic: Topic) -> list[tuple[Words, PhraseType]]:
    phrases = [(split_words(topic.name), PhraseType.TOURNAMENT_NAME)]
    for words in map(split_words, topic.aliases):
        is_location = TOURNAMENT_WORDS.isdisjoint(words)
        phrases.append((words, PhraseType.LOCATION if is_location else PhraseType.TOURNAMENT_NAME))
    return phrases
