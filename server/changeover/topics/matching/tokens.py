import re
from dataclasses import dataclass

from anyascii import anyascii

WORD_PATTERN = re.compile(r"([A-Za-z0-9]+)")
NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]+")
MIN_CONTENT_WORD_LENGTH = 4


@dataclass(frozen=True, slots=True)
class Tokens:
    """A text's words in ASCII, with the case and punctuation that delimit names."""

    words: list[str]
    cased_words: list[str]
    # `separators[index]` precedes `words[index]`; the last one follows the last word.
    separators: list[str]

    def is_capitalized(self, index: int) -> bool:
        return self.cased_words[index][0].isupper()

    def get_word_before(self, index: int) -> str:
        """Return the previous word, or "" if there is none or punctuation intervenes."""
        return self.words[index - 1] if self.is_after_space(index) else ""

    def get_word_after(self, index: int) -> str:
        """Return the next word, or "" if there is none or punctuation intervenes."""
        return self.words[index + 1] if self.is_after_space(index + 1) else ""

    def is_after_space(self, index: int) -> bool:
        return 0 < index < len(self.words) and self.separators[index] == " "

    def is_sentence_case(self) -> bool:
        """In title case or upper case, a capital letter does not indicate a name."""
        initials = [word[0] for word in self.cased_words if len(word) >= MIN_CONTENT_WORD_LENGTH]
        return 4 * sum(map(str.islower, initials)) >= len(initials)


def tokenize_text(text: str) -> Tokens:
    parts = WORD_PATTERN.split(transliterate_text(text))
    cased_words = parts[1::2]
    return Tokens(list(map(str.lower, cased_words)), cased_words, separators=parts[::2])


def transliterate_text(text: str) -> str:
    """Pass only the non-ASCII runs to `anyascii`, which loops over characters in Python."""
    return text if text.isascii() else NON_ASCII_PATTERN.sub(lambda run: anyascii(run[0]), text)
