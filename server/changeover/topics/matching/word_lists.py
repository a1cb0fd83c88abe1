"""The word lists of topic matching. Each data file describes its use."""

from pathlib import Path

from changeover.core.text import normalize_text

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_word_list(path: Path) -> frozenset[str]:
    """Return the normalized entries, which commas or newlines separate. "#" starts a comment."""
    lines = path.read_text(encoding="utf-8").splitlines()
    entries = (entry for line in lines for entry in line.partition("#")[0].split(","))
    return frozenset(map(normalize_text, entries)) - {""}


AMBIGUOUS_SURNAMES = read_word_list(DATA_DIRECTORY / "ambiguous_surnames.txt")
EXCLUDED_PHRASES = read_word_list(DATA_DIRECTORY / "excluded_phrases.txt")
GIVEN_NAMES = read_word_list(DATA_DIRECTORY / "given_names.txt")
NAME_SUFFIXES = read_word_list(DATA_DIRECTORY / "name_suffixes.txt")
TOURNAMENT_WORDS = read_word_list(DATA_DIRECTORY / "tournament_words.txt")
WORDS_AFTER_PLAYER = read_word_list(DATA_DIRECTORY / "words_after_player.txt")
WORDS_BEFORE_PLAYER = read_word_list(DATA_DIRECTORY / "words_before_player.txt")
