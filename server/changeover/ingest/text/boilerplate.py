"""Removes the footers, link prompts and publisher names that feeds add to every entry."""

import re
from collections.abc import Iterable

from changeover.core.text import normalize_text

BOILERPLATE_FORMS = (
    r"The (?:post|article) (?:(?!The post ).)+ (?:appeared first|first appeared) on\b.*",
    # A WordPress footer that was itself truncated.
    r"(?<=… )The(?: p(?:o|os|ost(?: .*)?)?)?$",
    r"This (?:article|post|story) (?:was )?(?:originally|first) (?:appeared|published) .*",
    r"Continue [Rr]eading\b.*",
    r"Read (?:[Mm]ore|(?:the )?[Ff]ull (?i:article|story))(?:\W*$|:.*| (?:at|on|here)\b.*)",
    r"#[^\W\d]\w*(?: #\w+)+$",
    r"View this post on Instagram ?",
    r"A post shared by [^()]{0,80}(?:\(@[\w.]+\) ?|$)",
)
BOILERPLATE_PATTERNS = [re.compile(form) for form in BOILERPLATE_FORMS]
TRUNCATION_MARKER_PATTERN = re.compile(r" ?\[(?:…|\.\.\.)\]| …")
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.!?…]) ")
PROMOTION_PREFIXES = ("follow us", "sign up for", "sign up to", "subscribe ")
PROMOTION_PHRASES = ("click here", "http://", "https://")
SEPARATOR_CHARACTERS = " |•·–—-"

TITLE_SEPARATOR_PATTERN = re.compile(r" [|•·–—-] ")
# "BBC Sport" and "bbc.co.uk" both name the source "BBC Tennis".
GENERIC_NAME_WORDS = frozenset(
    {"co", "com", "magazine", "net", "news", "org", "sport", "sports", "the", "uk", "www"}
)


def remove_boilerplate(paragraph: str, title: str) -> str:
    text = TRUNCATION_MARKER_PATTERN.sub("…", paragraph)
    for pattern in BOILERPLATE_PATTERNS:
        text = pattern.sub("", text)
    sentences = SENTENCE_BOUNDARY_PATTERN.split(remove_truncated_footer(text, title))
    text = " ".join(sentence for sentence in sentences if not is_promotion(sentence))
    return text.lstrip(SEPARATOR_CHARACTERS).rstrip(SEPARATOR_CHARACTERS + "[(")


def remove_truncated_footer(text: str, title: str) -> str:
    """Remove a WordPress footer that ends before the words "appeared first on"."""
    body, separator, footer = text.rpartition("The post ")
    is_footer = separator and f"{title} appeared first on".startswith(footer.rstrip(" .…"))
    return body if is_footer else text


def is_promotion(sentence: str) -> bool:
    text = sentence.lower()
    return text.startswith(PROMOTION_PREFIXES) or any(
        phrase in text for phrase in PROMOTION_PHRASES
    )


def remove_publisher_suffix(title: str, publisher_names: Iterable[str]) -> str:
    """Remove each trailing segment of `title` that is one of `publisher_names`."""
    suffixes = TITLE_SEPARATOR_PATTERN.split(title)[1:]
    if not suffixes:
        return title
    publisher_keys = {
        build_publisher_key(segment)
        for name in publisher_names
        for segment in TITLE_SEPARATOR_PATTERN.split(name)
    }
    while suffixes and build_publisher_key(suffixes[-1]) in publisher_keys:
        title = title.removesuffix(suffixes.pop()).rstrip(SEPARATOR_CHARACTERS)
    return title


def build_publisher_key(name: str) -> str:
    words = [word for word in normalize_text(name).split() if word not in GENERIC_NAME_WORDS]
    return "".join(words).replace("tennis", "") or name.lower()
