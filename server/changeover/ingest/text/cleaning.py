"""Builds the title and excerpt that are stored for an entry."""

from collections.abc import Iterable
from typing import NamedTuple

from changeover.ingest.text.boilerplate import remove_boilerplate, remove_publisher_suffix
from changeover.ingest.text.credits import remove_credits
from changeover.ingest.text.markup import extract_paragraphs

MAX_TITLE_LENGTH = 300
MAX_EXCERPT_LENGTH = 300
# Bounds the time of pattern matching. The rest of a paragraph cannot reach the excerpt.
MAX_PARAGRAPH_LENGTH = 1_000


class EntryText(NamedTuple):
    title: str
    excerpt: str


def clean_entry_text(title: str, summary: str, source_name: str, feed_title: str = "") -> EntryText:
    """Convert an entry's `title` and `summary`, each HTML or plain text, to display text."""
    plain_title = " ".join(extract_paragraphs(title))
    headline = remove_publisher_suffix(plain_title, [source_name, feed_title])
    paragraphs = (
        remove_boilerplate(remove_credits(paragraph[:MAX_PARAGRAPH_LENGTH]), headline)
        for paragraph in extract_paragraphs(summary)
    )
    excerpt = build_excerpt(text for text in paragraphs if text not in ("", headline, plain_title))
    return EntryText(truncate_text(headline, MAX_TITLE_LENGTH), excerpt)


def build_excerpt(paragraphs: Iterable[str]) -> str:
    excerpt = ""
    for paragraph in paragraphs:
        # A subheading or list item has no full stop and would run into the next sentence.
        needs_full_stop = excerpt[-1:].isalnum() and not paragraph[0].islower()
        excerpt += f". {paragraph}" if needs_full_stop else f" {paragraph}"
        if len(excerpt) > MAX_EXCERPT_LENGTH:
            break
    return truncate_text(excerpt.lstrip(), MAX_EXCERPT_LENGTH)


def truncate_text(text: str, max_length: int) -> str:
    """Cut `text` at a word boundary, so that it fits in `max_length` with an ellipsis."""
    if len(text) <= max_length:
        return text
    whole_words = text[:max_length].rsplit(" ", 1)[0]
    return whole_words[: max_length - 1].rstrip(" ,;:.…–—-") + "…"
