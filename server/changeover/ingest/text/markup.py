"""Extracts paragraphs and image attributes from an HTML fragment."""

import re
from html.parser import HTMLParser

# Bounds the parse time of an entry that holds a whole article.
MAX_HTML_LENGTH = 20_000

BLOCK_TAG_PATTERN = re.compile(r"p|div|br|hr|li|[ou]l|h[1-6]|t[dhr]|blockquote|figure|section")
IGNORED_TAGS = frozenset({"figcaption", "iframe", "script", "style", "svg", "video"})
CAPTION_TAGS = frozenset({"div", "p", "span"})
CAPTION_CLASS_PATTERN = re.compile(r"caption|credit")
CDATA_DELIMITER_PATTERN = re.compile(r"<!\[(?:CDATA\[|[^>]{0,40}>)?|\]\]>")
MARKUP_PATTERN = re.compile(r"</?[a-zA-Z][^<>]*>|<!|&#?\w+;")
BLANK_LINE_PATTERN = re.compile(r"\n[^\S\n]*\n")
# Control characters other than whitespace, zero-width spaces, direction overrides and surrogates.
UNPRINTABLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufeff]"
)


class FragmentParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text_chunks: list[str] = []
        self.images: list[dict[str, str]] = []
        self.ignored_tag: str | None = None

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = {name: value or "" for name, value in attrs}
        if tag == "img":
            self.images.append(attributes)
        elif self.ignored_tag is None and is_ignored_element(tag, attributes):
            self.ignored_tag = tag
        self.separate_paragraphs(tag)

    def handle_endtag(self, tag: str) -> None:
        if tag == self.ignored_tag:
            self.ignored_tag = None
        self.separate_paragraphs(tag)

    def handle_data(self, data: str) -> None:
        if self.ignored_tag is None:
            self.text_chunks.append(data)

    def separate_paragraphs(self, tag: str) -> None:
        if BLOCK_TAG_PATTERN.fullmatch(tag):
            self.text_chunks.append("\n\n")


def is_ignored_element(tag: str, attributes: dict[str, str]) -> bool:
    if tag in CAPTION_TAGS:
        return CAPTION_CLASS_PATTERN.search(attributes.get("class", "")) is not None
    return tag in IGNORED_TAGS


def parse_fragment(html: str) -> FragmentParser:
    parser = FragmentParser()
    # close() would emit a truncated tag as text; the newline flushes the final text instead.
    parser.feed(CDATA_DELIMITER_PATTERN.sub("", html[:MAX_HTML_LENGTH]) + "\n")
    return parser


def remove_markup(html: str) -> str:
    if not MARKUP_PATTERN.search(html):
        return html[:MAX_HTML_LENGTH]
    return "".join(parse_fragment(html).text_chunks)


def convert_to_single_line(text: str) -> str:
    """Collapse whitespace and remove the characters that cannot be stored or displayed."""
    return " ".join(UNPRINTABLE_PATTERN.sub("", text).split())


def extract_paragraphs(html: str) -> list[str]:
    # Some publishers escape their HTML twice.
    text = remove_markup(remove_markup(html))
    paragraphs = map(convert_to_single_line, BLANK_LINE_PATTERN.split(text))
    return [paragraph for paragraph in paragraphs if paragraph]


def extract_images(html: str) -> list[dict[str, str]]:
    """Return the attributes of each `img` element, in document order."""
    first_image_index = html.find("<img")
    return parse_fragment(html[first_image_index:]).images if first_image_index >= 0 else []
