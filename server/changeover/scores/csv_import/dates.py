"""Parses dates and times in any common spelling, and rejects an ambiguous one."""

import functools
import re
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from dateutil import parser

ISO_HINT = "write it as 2027-01-31 or 2027-01-31 19:30"
YEAR_PATTERN = re.compile(r"[0-9]{4}")
# A spreadsheet can save the date 20270131 as the number 20270131.0.
ZERO_FRACTION_PATTERN = re.compile(r"(?<=^[0-9]{8})[.,]0+$")
# dateutil reads "UTC+2" by the POSIX convention, as two hours behind UTC.
OFFSET_PREFIX_PATTERN = re.compile(r"(UTC|GMT)\s*(?=[+-])", re.IGNORECASE)
# They differ in year, month, day and hour, which shows whether the text states each of those.
FIRST_DEFAULT = datetime.combine(date(2000, 1, 1), time(0))
SECOND_DEFAULT = datetime.combine(date(2004, 3, 2), time(1))


@functools.lru_cache(maxsize=4096)
def parse_date_or_time(text: str) -> date | datetime:
    if not YEAR_PATTERN.search(text):
        raise ValueError(f"expected a date with a four-digit year; {ISO_HINT}")
    first = parse_with_default(text, FIRST_DEFAULT, is_day_first=False)
    second = parse_with_default(text, SECOND_DEFAULT, is_day_first=not YEAR_PATTERN.match(text))
    if first.date() != second.date():
        raise ValueError(f"the day and month are ambiguous or missing; {ISO_HINT}")
    return first if first.hour == second.hour else first.date()


def parse_date(text: str) -> date:
    value = parse_date_or_time(text)
    return value.date() if isinstance(value, datetime) else value


def parse_with_default(text: str, default: datetime, *, is_day_first: bool) -> datetime:
    text = OFFSET_PREFIX_PATTERN.sub("", ZERO_FRACTION_PATTERN.sub("", text))
    try:
        return parser.parse(text, default=default, dayfirst=is_day_first, tzinfos=get_utc_offset)
    except (parser.ParserError, OverflowError) as error:
        raise ValueError(f"expected a date; {ISO_HINT}") from error


def get_utc_offset(abbreviation: str | None, offset_seconds: int | None) -> int | None:
    if abbreviation and offset_seconds is None:
        raise ValueError(f"replace {abbreviation} with a UTC offset or a time_zone column")
    return offset_seconds


def add_time_zone(value: datetime, time_zone: str | None) -> datetime:
    if value.utcoffset() is not None:
        return value
    if time_zone is None:
        raise ValueError("a time of day needs a UTC offset, such as +11:00, or a time_zone column")
    return value.replace(tzinfo=ZoneInfo(time_zone))
