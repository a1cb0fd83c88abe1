"""The word lists of clustering. Each data file describes its use."""

import tomllib
from collections.abc import Iterable
from pathlib import Path

from changeover.core.text import normalize_text
from changeover.topics.matching.word_lists import read_word_list

DATA_DIRECTORY = Path(__file__).parent / "data"


class PhraseList:
    def __init__(self, phrases: Iterable[str]) -> None:
        self.phrases_by_first_word: dict[str, list[list[str]]] = {}
        for phrase in map(str.split, phrases):
            self.phrases_by_first_word.setdefault(phrase[0], []).append(phrase)

    def find_phrases(self, words: list[str]) -> list[tuple[int, str]]:
        """Return each phrase that occurs in `words` with its start index, from left to right."""
        if self.phrases_by_first_word.keys().isdisjoint(words):
            return []
        return [
            (index, " ".join(phrase))
            for index, word in enumerate(words)
            for phrase in self.phrases_by_first_word.get(word, ())
            if words[index : index + len(phrase)] == phrase
        ]

    def find_index(self, words: list[str]) -> int | None:
        occurrences = self.find_phrases(words)
        return occurrences[0][0] if occurrences else None

    def occurs_in(self, words: list[str]) -> bool:
        return bool(self.find_phrases(words))


def read_phrase_list(*file_names: str) -> PhraseList:
    return PhraseList(
        phrase for file_name in file_names for phrase in read_word_list(DATA_DIRECTORY / file_name)
    )


def read_phrase_groups(file_name: str) -> dict[str, str]:
    """Read a TOML table whose values are comma-separated phrases. Return the keys by phrase."""
    table = tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return {
        normalize_text(phrase): key for key, text in table.items() for phrase in text.split(",")
    }


DATE_WORDS = read_word_list(DATA_DIRECTORY / "date_words.txt")
STOP_WORDS = read_word_list(DATA_DIRECTORY / "stop_words.txt")
TEMPLATE_WORDS = read_word_list(DATA_DIRECTORY / "template_words.txt")

COMMENTARY_PHRASES = read_phrase_list("commentary_phrases.txt", "speech_phrases.txt")
FIXTURE_PHRASES = read_phrase_list("fixture_phrases.txt")
NEXT_OPPONENT_PHRASES = read_phrase_list("next_opponent_phrases.txt")
PREVIEW_PHRASES = read_phrase_list("preview_phrases.txt")
RESULT_PHRASES = read_phrase_list("result_phrases.txt")
SPEECH_PHRASES = read_phrase_list("speech_phrases.txt")

EVENT_TYPES_BY_PHRASE = read_phrase_groups("event_types.toml")
EVENT_PHRASES = PhraseList(EVENT_TYPES_BY_PHRASE)
