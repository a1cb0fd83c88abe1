"""The word lists of clustering. Each data file describes its use."""

from pathlib import Path

from changeover.topics.matching.word_lists import read_word_list

DATA_DIRECTORY = Path(__file__).parent / "data"


class PhraseList:
    def __init__(self, path: Path) -> None:
        self.phrases_by_first_word: dict[str, list[list[str]]] = {}
        for phrase in map(str.split, read_word_list(path)):
            self.phrases_by_first_word.setdefault(phrase[0], []).append(phrase)

    def occurs_in(self, words: list[str]) -> bool:
        if self.phrases_by_first_word.keys().isdisjoint(words):
            return False
        return any(
            words[index : index + len(phrase)] == phrase
            for index, word in enumerate(words)
            for phrase in self.phrases_by_first_word.get(word, ())
        )


STOP_WORDS = read_word_list(DATA_DIRECTORY / "stop_words.txt")
TEMPLATE_WORDS = read_word_list(DATA_DIRECTORY / "template_words.txt")

COMMENTARY_PHRASES = PhraseList(DATA_DIRECTORY / "commentary_phrases.txt")
FIXTURE_PHRASES = PhraseList(DATA_DIRECTORY / "fixture_phrases.txt")
PREVIEW_PHRASES = PhraseList(DATA_DIRECTORY / "preview_phrases.txt")
RESULT_PHRASES = PhraseList(DATA_DIRECTORY / "result_phrases.txt")
RESULT_VERBS = PhraseList(DATA_DIRECTORY / "result_verbs.txt")
SPEECH_PHRASES = PhraseList(DATA_DIRECTORY / "speech_phrases.txt")
