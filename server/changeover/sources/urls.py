"""The rule for every URL that is stored or requested."""

import re
from urllib.parse import urlsplit

MAX_URL_LENGTH = 2_048
HOST_PATTERN = re.compile(r"[\w.:-]+")


def is_http_url(url: str) -> bool:
    """Accept an absolute http(s) URL. Credentials are refused, because the API publishes URLs."""
    if len(url) > MAX_URL_LENGTH or not url.isprintable() or " " in url:
        return False
    try:
        parts = urlsplit(url)
        port = parts.port
    except ValueError:
        return False
    return (
        parts.scheme in ("http", "https")
        and HOST_PATTERN.fullmatch(parts.hostname or "") is not None
        and port != 0
        and parts.username is None
    )
