"""Builds small RSS documents."""

from xml.sax.saxutils import escape

from changeover.core.text import build_slug
from changeover.ingest.parsing.documents import parse_document

FEED_URL = "https://news.example/tennis/feed"


def build_item(title="Rain delays the final", link=None, date="27 Jan 2027 10:00 GMT", extra=""):
    link = f"https://news.example/{build_slug(title)}" if link is None else link
    return (
        f"<item><title>{escape(title)}</title><link>{escape(link)}</link>"
        f"<pubDate>{date}</pubDate>{extra}</item>"
    )


def build_description(html):
    return f"<description>{escape(html)}</description>"


def build_feed(*elements):
    return (
        '<?xml version="1.0" encoding="UTF-8"?>'
        '<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"'
        ' xmlns:content="http://purl.org/rss/1.0/modules/content/"'
        ' xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">'
        f"<channel><title>Court News</title>{''.join(elements)}</channel></rss>"
    ).encode()


def parse_body(body, content_type="application/xml"):
    return parse_document(body, content_type, FEED_URL, "Baseline Daily")


def parse_item(**fields):
    (entry,) = parse_body(build_feed(build_item(**fields))).entries
    return entry
