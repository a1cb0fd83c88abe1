"""Converts one feedparser entry to a typed record."""

from dataclasses import dataclass
from datetime import datetime

from feedparser import FeedParserDict

from changeover.ingest.parsing import media
from changeover.ingest.parsing.dates import parse_date
from changeover.ingest.parsing.urls import normalize_url, resolve_url
from changeover.ingest.text.cleaning import clean_entry_text


@dataclass(frozen=True)
class FeedContext:
    feed_url: str
    feed_title: str
    source_name: str


@dataclass(frozen=True)
class FeedEntry:
    url: str
    normalized_url: str
    title: str
    excerpt: str
    published_at: datetime | None
    image_url: str | None
    video_url: str | None
    duration_sec: int | None


def parse_entry(raw_entry: FeedParserDict, context: FeedContext) -> FeedEntry | None:
    """Return None for an entry without a title or an http(s) link."""
    url = resolve_link(raw_entry, context.feed_url)
    text = clean_entry_text(
        raw_entry.get("title") or "",
        raw_entry.get("summary") or "",
        context.source_name,
        # An aggregator's feed names the publisher of each entry.
        raw_entry.get("source", {}).get("title") or context.feed_title,
    )
    if url is None or not text.title:
        return None

    elements = [*raw_entry.get("enclosures", []), *raw_entry.get("media_content", [])]
    attachments = media.parse_attachments(elements, url)
    videos = [attachment for attachment in attachments if attachment.medium == "video"]
    video_url = media.select_video_url(url, videos)
    itunes_duration = raw_entry.get("itunes_duration") or ""
    return FeedEntry(
        url=url,
        normalized_url=normalize_url(url),
        title=text.title,
        excerpt=text.excerpt,
        published_at=parse_publication_date(raw_entry),
        image_url=find_image_url(raw_entry, attachments, url),
        video_url=video_url,
        duration_sec=media.select_duration(videos, itunes_duration) if video_url else None,
    )


def resolve_link(raw_entry: FeedParserDict, feed_url: str) -> str | None:
    link = raw_entry.get("link") or ""
    # feedparser substitutes the GUID for a missing link. A GUID is never a relative URL.
    is_guid = raw_entry.get("guidislink") and link == raw_entry.get("id")
    return resolve_url(link, base_url="" if is_guid else feed_url)


def parse_publication_date(raw_entry: FeedParserDict) -> datetime | None:
    for field_name in ("published", "updated"):
        if field_name in raw_entry and (date := parse_date(raw_entry[field_name])):
            return date
    return None


def find_image_url(
    raw_entry: FeedParserDict, attachments: list[media.Attachment], base_url: str
) -> str | None:
    thumbnails = media.parse_attachments(raw_entry.get("media_thumbnail", []), base_url)
    if image_url := media.select_image_url(attachments, thumbnails):
        return image_url
    bodies = [content["value"] for content in raw_entry.get("content", [])]
    return media.find_inline_image_url([raw_entry.get("summary") or "", *bodies], base_url)
