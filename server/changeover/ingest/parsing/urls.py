"""Resolves the URLs in a feed and normalizes them for deduplication."""

import re
from urllib.parse import quote, unquote_to_bytes, urljoin, urlsplit, urlunsplit

from changeover.sources.urls import is_http_url

DEFAULT_PORT_PATTERN = re.compile(r":(?:80|443)?$")
WWW_PREFIX_PATTERN = re.compile(r"^(?:www\.(?=\w))+")
TRACKING_PARAMETER_PATTERN = re.compile(
    r"(?:(?:at|mc|ns|utm)_\w+|cmp|cmpid|dclid|ex_cid|fbclid|gclid|guccounter|igshid|ito|msclkid"
    r"|ncid|ocid|ref_src|smid|xtor|yptr)(?:=.*)?"
    r"|(?:emc|from|partner|ref|\.?src|source)=(?:atom|feed|rss)",
    re.IGNORECASE,
)


def resolve_url(reference: str, base_url: str) -> str | None:
    """Return `reference` as an absolute http(s) URL, or None if it is not one."""
    url = reference.strip().replace(" ", "%20")
    if url and not url.startswith(("http://", "https://")):
        try:
            url = urljoin(base_url, url)
        except ValueError:
            return None
    return url if is_http_url(url) else None


def normalize_url(url: str) -> str:
    """Map the spellings of one http(s) URL to one string, which is compared and never opened.

    The scheme, `www.`, a default port, a trailing slash, percent-encoding, tracking parameters
    and the order of the other parameters are not significant.
    """
    parts = urlsplit(url)
    host = WWW_PREFIX_PATTERN.sub("", DEFAULT_PORT_PATTERN.sub("", parts.netloc.lower()))
    path = "/".join(map(normalize_encoding, parts.path.rstrip("/").split("/")))
    parameters = sorted(
        parameter
        for parameter in map(normalize_encoding, parts.query.split("&"))
        if parameter and not TRACKING_PARAMETER_PATTERN.fullmatch(parameter)
    )
    return urlunsplit(("https", host, path, "&".join(parameters), parts.fragment))


def normalize_encoding(component: str) -> str:
    return quote(unquote_to_bytes(component), safe="=")
