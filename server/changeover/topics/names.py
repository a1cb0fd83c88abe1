"""Lookup keys under which the spellings of one name compare equal."""

import functools
import re
from collections.abc import Sequence

from changeover.core.text import normalize_text

APOSTROPHE_PATTERN = re.compile(r"['’]")
SURNAME_PARTICLES = frozenset(
    {"al", "da", "de", "del", "della", "di", "dos", "du", "el", "la", "le", "van", "von"}
)


def split_name(name: str) -> list[str]:
    return normalize_text(APOSTROPHE_PATTERN.sub("", name)).split()


def list_rotations(words: Sequence[str]) -> list[tuple[str, ...]]:
    """Return `words` starting from each index, which covers surname-first name order."""
    return [(*words[index:], *words[:index]) for index in range(len(words))]


# A score import asks for the same names many times.
@functools.lru_cache(maxsize=8192)
def build_name_key(name: str) -> str:
    """Ignore accents, case, punctuation and spacing: "Xin Yu Wang" becomes "xinyuwang"."""
    return "".join(split_name(name))


def build_initial_key(name: str) -> str | None:
    """Return "j.sinner" for "J. Sinner" or "Sinner J.", and None for an unabbreviated name."""
    words = split_name(name)
    initials = [word for word in words if len(word) == 1]
    if not initials or (len(words[0]) > 1 and len(words[-1]) > 1):
        return None
    return join_initial_key(initials[0], [word for word in words if len(word) > 1])


def join_initial_key(given_name: str, surname_words: Sequence[str]) -> str:
    return f"{given_name[0]}.{''.join(surname_words)}"


def list_player_keys(name: str, surname: str) -> list[str]:
    """Return every name key and initial key that refers to the player called `name`."""
    words = split_name(name)
    if words[:1] == split_name(surname):
        words = words[1:] + words[:1]
    name_keys = ["".join(rotation) for rotation in list_rotations(words)]
    initial_keys = [join_initial_key(words[0], words[index:]) for index in range(1, len(words))]
    return name_keys + initial_keys


def extract_surname(name: str) -> str:
    """Return the part before a comma, or else the last word with its particles ("van Rijn")."""
    before_comma, comma, _ = name.partition(",")
    if comma and before_comma:
        return before_comma.strip()
    words = [word for word in name.split() if not is_abbreviation(word)] or [name]
    for index in range(1, len(words)):
        if words[index].lower() in SURNAME_PARTICLES:
            return " ".join(words[index:])
    return words[-1]


def is_abbreviation(word: str) -> bool:
    return len(word) == 1 or word.endswith(".")
