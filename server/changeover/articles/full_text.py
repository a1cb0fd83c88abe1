"""Full-text expressions. Documents and queries pass through the same normalization in SQL."""

from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func, literal, literal_column
from sqlalchemy.dialects.postgresql import TSQUERY

# No stemming and no stop words: both would break prefix matching and mangle names.
SEARCH_CONFIGURATION = literal_column("'simple'", Text)
COMBINING_MARK_PATTERN = "[\u0300-\u036f]"
PUNCTUATION_PATTERN = "[^[:alnum:] ]"
# Letters that Unicode does not decompose into a base letter and a combining mark.
LETTER_REPLACEMENTS = {"ł": "l", "ø": "o", "đ": "dj", "ß": "ss", "æ": "ae", "\u0131": "i"}


def normalize_search_text(text: ColumnElement[str]) -> ColumnElement[str]:
    """Lowercase `text`, remove its accents and replace its punctuation with spaces."""
    text = func.lower(func.normalize(text, literal_column("NFKD")))
    for letter, replacement in LETTER_REPLACEMENTS.items():
        text = func.replace(text, letter, replacement)
    text = func.regexp_replace(text, COMBINING_MARK_PATTERN, "", "g")
    return func.regexp_replace(text, PUNCTUATION_PATTERN, " ", "g")


def build_search_vector(text: ColumnElement[str]) -> ColumnElement[Any]:
    return func.to_tsvector(SEARCH_CONFIGURATION, normalize_search_text(text))


def build_prefix_query(text: str) -> ColumnElement[str]:
    """Require every word of `text`, the last as a prefix. With no word, the query is NULL."""
    words = func.plainto_tsquery(SEARCH_CONFIGURATION, normalize_search_text(literal(text)))
    return cast(func.nullif(cast(words, Text), "").concat(":*"), TSQUERY)
