from datetime import UTC, datetime

import pytest

from changeover.ingest.errors import FeedError
from changeover.ingest.parsing.documents import MAX_ENTRY_COUNT
from tests.support.feed_documents import (
    build_description,
    build_feed,
    build_item,
    parse_body,
    parse_item,
)

ATOM_FEED = b"""<feed xmlns="http://www.w3.org/2005/Atom">
  <title>Court News</title><logo>/wide.png</logo><icon>/square.png</icon>
  <entry>
    <title type="html">Rain &amp;amp; wind | Court News</title><link href="/rain"/>
    <updated>2027-01-12T11:00:00+01:00</updated><summary>Play is suspended.</summary>
  </entry>
</feed>"""


def parse_between_valid_items(item):
    return parse_body(build_feed(build_item("First & best"), item, build_item("Świątek wins")))


def test_atom_entry_is_parsed():
    (entry,) = parse_body(ATOM_FEED).entries

    assert entry.title == "Rain & wind"
    assert entry.excerpt == "Play is suspended."
    assert entry.url == "https://news.example/rain"
    assert entry.published_at == datetime(2027, 1, 12, 10, tzinfo=UTC)


def test_square_icon_is_preferred_as_logo():
    assert parse_body(ATOM_FEED).logo_url == "https://news.example/square.png"


def test_charset_of_the_response_is_applied():
    body = f"<rss><channel>{build_item('Świątek wins')}</channel></rss>".encode("iso-8859-2")

    (entry,) = parse_body(body, "text/xml; charset=iso-8859-2").entries

    assert entry.title == "Świątek wins"


@pytest.mark.parametrize(
    "item",
    [
        build_item(title=""),
        build_item(link=""),
        build_item(link="javascript:alert(1)"),
        "<item><title>No link</title><guid>12345</guid></item>",
        "<item><title>Emoji &#xD83C;&#xDFBE;</title></item>",
        "<item><title><![CDATA[Unclosed</title></item>",
        "<item><!-- <title>Unclosed</title></item>",
        "<item><description><b>Unclosed",
    ],
)
def test_malformed_entry_is_skipped_alone(item):
    document = parse_between_valid_items(item)

    assert [entry.title for entry in document.entries] == ["First & best", "Świątek wins"]
    assert document.skipped_count == 1


def test_entry_with_unescaped_ampersand_is_kept():
    item = "<item><title>Q & A</title><link>https://news.example/?a=1&b=2</link></item>"

    entry = parse_between_valid_items(item).entries[1]

    assert (entry.title, entry.url) == ("Q & A", "https://news.example/?a=1&b=2")


def test_unusually_large_entry_is_kept_with_the_others():
    item = build_item("word " * 50_000, extra=build_description("<p>word</p>" * 50_000))

    assert len(parse_between_valid_items(item).entries) == 3


def test_feed_without_entries_is_valid():
    assert parse_body(build_feed()).entries == []


@pytest.mark.parametrize("body", [b"", b'{"items": []}', b"\x00\xff\xfe", b"<note>text</note>"])
def test_other_document_is_rejected(body):
    with pytest.raises(FeedError, match="response is not an RSS or Atom feed"):
        parse_body(body)


def test_body_is_never_read_as_a_file_path(tmp_path):
    feed_path = tmp_path / "feed.xml"
    feed_path.write_bytes(build_feed(build_item()))

    with pytest.raises(FeedError):
        parse_body(bytes(feed_path))


def test_excessive_entry_count_is_rejected():
    with pytest.raises(FeedError, match="max_entry_count"):
        parse_body(build_feed("<item/>" * (MAX_ENTRY_COUNT + 1)))


def test_large_entity_is_rejected():
    body = f'<!DOCTYPE rss [\n<!ENTITY a "{"x" * 100}">\n]><rss><channel>&a;</channel></rss>'

    with pytest.raises(FeedError, match="max_entity_bytes"):
        parse_body(body.encode())


def test_suffix_that_names_the_entry_source_is_removed():
    source_element = '<source url="https://wire.example">Tour Wire</source>'

    entry = parse_item(title="Rain delays the final - Tour Wire", extra=source_element)

    assert entry.title == "Rain delays the final"
