"""Text normalization for matching, searching and ids."""

import re

from anyascii import anyascii

from changeover.core.schemas import MAX_SLUG_LENGTH

WORD_PATTERN = re.compile(r"[a-z0-9]+")


def normalize_text(text: str) -> str:
    """Return lowercase ASCII words joined by spaces: "Świątek's" becomes "swiatek s"."""
    ascii_text = text if text.isascii() else anyascii(text)
    return " ".join(WORD_PATTERN.findall(ascii_text.lower()))


def build_slug(name: str) -> str:
    return normalize_text(name).replace(" ", "-")[:MAX_SLUG_LENGTH].rstrip("-")
