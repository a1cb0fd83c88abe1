"""Full-text expressions. Documents and queries pass through the same normalization in SQL."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, literal_column
from sqlalchemy.dialects.postgresql import TSQUERY

# No stemming and no stop words: both would break prefix matching and mangle names.
SEARCH_CONFIGURATION = literal_column("'simple'", Text)
TITLE_WEIGHT = "A"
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


def build_search_vector(
    title: ColumnElement[str], excerpt: ColumnElement[str]
) -> ColumnElement[str]:
    title_vector = func.to_tsvector(SEARCH_CONFIGURATION, normalize_search_text(title))
    excerpt_vector = func.to_tsvector(SEARCH_CONFIGURATION, normalize_search_text(excerpt))
    return func.setweight(title_vector, TITLE_WEIGHT).concat(excerpt_vector)


def extract_title_vector(search_vector: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.ts_filter(search_vector, f"{{{TITLE_WEIGHT}}}")


def build_prefix_query(text: ColumnElement[str]) -> ColumnElement[str]:
    """Require every word of `text`, the last as a prefix. With no word, the query is NULL."""
    words = func.plainto_tsquery(SEARCH_CONFIGURATION, normalize_search_text(text))
    return cast(func.nullif(cast(words, Text), "").concat(":*"), TSQUERY)
