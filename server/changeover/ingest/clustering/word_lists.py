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

    def find_index(self, words: list[str]) -> int | None:
        """Return the index in `words` at which the first occurrence of a phrase starts."""
        if self.phrases_by_first_word.keys().isdisjoint(words):
            return None
        for index, word in enumerate(words):
            for phrase in self.phrases_by_first_word.get(word, ()):
                if words[index : index + len(phrase)] == phrase:
                    return index
        return None

    def occurs_in(self, words: list[str]) -> bool:
        return self.find_index(words) is not None


PhraseGroups = dict[str, PhraseList]


def read_phrase_list(*file_names: str) -> PhraseList:
    return PhraseList(
        phrase for file_name in file_names for phrase in read_word_list(DATA_DIRECTORY / file_name)
    )


def read_phrase_groups(file_name: str) -> PhraseGroups:
    """Read a TOML table whose values are comma-separated phrases."""
    table = tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return {name: PhraseList(map(normalize_text, text.split(","))) for name, text in table.items()}


COMMON_WORDS = read_word_list(DATA_DIRECTORY / "common_words.txt")
DATE_WORDS = read_word_list(DATA_DIRECTORY / "date_words.txt")
RESULT_NOUNS = read_word_list(DATA_DIRECTORY / "result_nouns.txt")
STOP_WORDS = read_word_list(DATA_DIRECTORY / "stop_words.txt")
TEMPLATE_WORDS = read_word_list(DATA_DIRECTORY / "template_words.txt")

COMMENTARY_PHRASES = read_phrase_list("commentary_phrases.txt", "speech_phrases.txt")
FIXTURE_PHRASES = read_phrase_list("fixture_phrases.txt")
NEXT_OPPONENT_PHRASES = read_phrase_list("next_opponent_phrases.txt")
PREVIEW_PHRASES = read_phrase_list("preview_phrases.txt")
REFERENCE_WORDS = read_phrase_list("reference_words.txt")
RESULT_PHRASES = read_phrase_list("result_nouns.txt", "result_phrases.txt", "result_verbs.txt")
RESULT_VERBS = read_phrase_list("result_verbs.txt")
SEQUENCE_WORDS = read_phrase_list("sequence_words.txt")
SPEECH_PHRASES = read_phrase_list("speech_phrases.txt")

PLAYER_EVENTS = read_phrase_groups("player_events.toml")
TOURNAMENT_EVENTS = read_phrase_groups("tournament_events.toml")
