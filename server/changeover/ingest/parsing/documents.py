"""Parses an RSS or Atom document, so that a malformed entry affects no other entry."""

import io
import logging
import re
from dataclasses import dataclass
from xml.sax import SAXException

import feedparser
from feedparser import FeedParserDict

from changeover.ingest.errors import FeedError
from changeover.ingest.parsing.entries import FeedContext, FeedEntry, parse_entry
from changeover.ingest.parsing.urls import resolve_url

logger = logging.getLogger(__name__)

MAX_ENTRY_COUNT = 10_000
MAX_ENTITY_BYTES = 32

ENTRY_START_PATTERN = re.compile(rb"<(?:item|entry)[\s/>]")
ENTRY_BOUNDARY_PATTERN = re.compile(rb"(?=%b)" % ENTRY_START_PATTERN.pattern)
# The XML declaration and the root start tag, which give the encoding and the namespaces.
PROLOG_PATTERN = re.compile(rb".{0,4096}?<(?:rss|feed|rdf:RDF)\b[^>]{0,4096}>", re.DOTALL)
# feedparser expands entities without a limit on the result.
LARGE_ENTITY_PATTERN = re.compile(rb'<!ENTITY\s+\w+\s+"[^"]{%d}' % (MAX_ENTITY_BYTES + 1))


@dataclass(frozen=True)
class FeedDocument:
    logo_url: str | None
    entries: list[FeedEntry]
    skipped_count: int


def parse_document(body: bytes, content_type: str, feed_url: str, source_name: str) -> FeedDocument:
    """Raise FeedError if `body` is not a feed or exceeds a limit."""
    check_document_limits(body)
    raw_document = run_feedparser(body, content_type)
    if raw_document is None or isinstance(raw_document.get("bozo_exception"), SAXException):
        raw_document = parse_entries_separately(body, content_type)
    if raw_document is None or not raw_document.get("version"):
        description = "an HTML page, not" if b"<html" in body.lower() else "not"
        raise FeedError(
            f"response is {description} an RSS or Atom feed: content_type={content_type!r}"
        )

    context = FeedContext(feed_url, raw_document.feed.get("title") or "", source_name)
    entries = parse_valid_entries(raw_document.entries, context)
    return FeedDocument(
        logo_url=find_logo_url(raw_document.feed, feed_url),
        entries=entries,
        skipped_count=len(raw_document.entries) - len(entries),
    )


def check_document_limits(body: bytes) -> None:
    if sum(1 for _ in ENTRY_START_PATTERN.finditer(body)) > MAX_ENTRY_COUNT:
        raise FeedError(f"feed exceeds max_entry_count={MAX_ENTRY_COUNT}")
    if LARGE_ENTITY_PATTERN.search(body):
        raise FeedError(f"an XML entity exceeds max_entity_bytes={MAX_ENTITY_BYTES}")


def run_feedparser(body: bytes, content_type: str) -> FeedParserDict | None:
    try:
        # feedparser would treat a str or bytes argument as a URL or a file path.
        return feedparser.parse(
            io.BytesIO(body),
            response_headers={"content-type": content_type},
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    except Exception as error:
        # Its lenient parser raises assorted built-in errors, for example on "&#xD83D;".
        logger.warning("feedparser raised %s", type(error).__name__)
        return None


def parse_entries_separately(body: bytes, content_type: str) -> FeedParserDict | None:
    """Parse ill-formed XML, in which one unclosed element would consume the later entries."""
    header, *fragments = ENTRY_BOUNDARY_PATTERN.split(body)
    prolog = PROLOG_PATTERN.match(header)
    if prolog is None or (raw_document := run_feedparser(header, content_type)) is None:
        return None
    for fragment in fragments:
        result = run_feedparser(prolog[0] + fragment, content_type)
        # An empty entry is counted as skipped.
        raw_document.entries.extend(result.entries if result else [FeedParserDict()])
    return raw_document


def parse_valid_entries(raw_entries: list[FeedParserDict], context: FeedContext) -> list[FeedEntry]:
    entries = []
    for index, raw_entry in enumerate(raw_entries):
        try:
            entries.append(parse_entry(raw_entry, context))
        except Exception:
            # feedparser's values change type with the markup: an attribute makes a str a dict.
            logger.exception("skipped entry index=%d of feed_url=%s", index, context.feed_url)
    return [entry for entry in entries if entry is not None]


def find_logo_url(raw_feed: FeedParserDict, feed_url: str) -> str | None:
    """Prefer Atom's icon, because the app shows logos in a square."""
    image = raw_feed.get("image")
    image_reference = image.get("href") if isinstance(image, dict) else None
    for reference in (raw_feed.get("icon"), image_reference, raw_feed.get("logo")):
        if isinstance(reference, str) and (url := resolve_url(reference, feed_url)):
            return url
    return None
