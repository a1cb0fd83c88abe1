"""Parses the dates in feeds and HTTP headers.

feedparser reads most zone abbreviations as UTC and rejects a date without a zone, so its
parsed values are not used.
"""

import re
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from zoneinfo import ZoneInfo

from dateutil import parser

SECONDS_PER_HOUR = 3600
# An ambiguous abbreviation has its usual meaning in English-language news: BST is British, CST is
# American and IST is Indian.
ZONE_NAMES_BY_OFFSET_HOURS = {
    -10: ["HST"],
    -8: ["PST"],
    -7: ["MST", "PDT"],
    -6: ["CST", "MDT"],
    -5: ["CDT", "EST"],
    -4: ["EDT"],
    -3: ["ART", "BRT"],
    1: ["BST", "CET", "MEZ", "WAT", "WEST"],
    2: ["CEST", "EET", "MESZ", "SAST"],
    3: ["EAT", "EEST", "MSK"],
    4: ["GST"],
    5: ["PKT"],
    5.5: ["IST"],
    8: ["AWST", "HKT", "PHT", "SGT"],
    9: ["JST", "KST"],
    9.5: ["ACST"],
    10: ["AEST"],
    10.5: ["ACDT"],
    11: ["AEDT"],
    12: ["NZST"],
    13: ["NZDT"],
}
ZONE_OFFSET_SECONDS = {
    name: int(hours * SECONDS_PER_HOUR)
    for hours, names in ZONE_NAMES_BY_OFFSET_HOURS.items()
    for name in names
}
# The offset of these abbreviations depends on the date.
IANA_NAMES_BY_ZONE_NAME = {
    "ET": "America/New_York",
    "CT": "America/Chicago",
    "MT": "America/Denver",
    "PT": "America/Los_Angeles",
}
MAX_DATE_LENGTH = 100
# Fills the fields that a date omits. Without a year, the result precedes MIN_YEAR.
DEFAULT_DATE = datetime(1970, 1, 1, tzinfo=UTC)
# An earlier year is a placeholder, such as the Unix epoch.
MIN_YEAR = 1990

RFC_822_PATTERN = re.compile(r" \d\d [A-Z][a-z]{2} 2\d{3} \d\d:\d\d:\d\d (?:GMT|\+\d{4})")
RFC_3339_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:Z|[+-]\d\d:\d\d)")
WEEKDAY_PATTERN = re.compile(r"^[^\W\d]+\.?,")
# JavaScript and Go write the zone's name after the offset.
ZONE_SUFFIX_PATTERN = re.compile(r"(?<=[+-]\d{4}) (?:\(.*\)|[A-Z]+)$")
DOTTED_DATE_PATTERN = re.compile(r" ?\d\d?\.\d\d?\.\d{4}")
# dateutil reads "GMT+2" as POSIX does, with the sign inverted.
OFFSET_PREFIX_PATTERN = re.compile(r"(?:GMT|UTC) ?(?=[+-]\d)")


def parse_date(text: str) -> datetime | None:
    """Return the instant in UTC, or None if `text` is not a date. The default zone is UTC."""
    if not text or len(text) > MAX_DATE_LENGTH:
        return None
    text = OFFSET_PREFIX_PATTERN.sub("", WEEKDAY_PATTERN.sub("", text))
    try:
        date = parse_aware_datetime(text).astimezone(UTC)
    except (ValueError, ArithmeticError):
        return None
    return date if date.year >= MIN_YEAR else None


def parse_aware_datetime(text: str) -> datetime:
    # The standard library reads the most common forms much faster than dateutil.
    if RFC_822_PATTERN.fullmatch(text):
        return parsedate_to_datetime(text)
    if RFC_3339_PATTERN.fullmatch(text):
        return datetime.fromisoformat(text)
    return parser.parse(
        ZONE_SUFFIX_PATTERN.sub("", text),
        default=DEFAULT_DATE,
        dayfirst=DOTTED_DATE_PATTERN.match(text) is not None,
        tzinfos=resolve_zone,
    )


def resolve_zone(zone_name: str | None, offset_seconds: int | None) -> int | ZoneInfo:
    if offset_seconds is not None:
        return offset_seconds
    if zone_name in IANA_NAMES_BY_ZONE_NAME:
        return ZoneInfo(IANA_NAMES_BY_ZONE_NAME[zone_name])
    return ZONE_OFFSET_SECONDS.get(zone_name or "", 0)
