from datetime import UTC, datetime

import pytest

from changeover.ingest.parsing.dates import parse_date


@pytest.mark.parametrize(
    "text",
    [
        "Tue, 12 Jan 2027 10:00:00 GMT",
        "Tue, 12 Jan 2027 21:00:00 AEDT",
        "Tue, 12 Jan 2027 20:00:00 AEST",
        "Tue, 12 Jan 2027 12:00:00 CEST",
        "Tue, 12 Jan 2027 11:00:00 BST",
        "Tue, 12 Jan 2027 05:00:00 EST",
        "Tue, 12 Jan 2027 15:30:00 +0530",
        "Tue, 12 Jan 2027 12:00:00 GMT+2",
        "Di, 12 Jan 2027 10:00:00",
        "January 12, 2027 9:00 PM AEDT",
        "Tue Jan 12 2027 11:00:00 GMT+0100 (Central European Standard Time)",
        "2027-01-12 11:00:00 +0100 CET",
        "Tue, 12 Jan 2027 05:00:00 ET",
        "12.01.2027 11:00 CET",
        "2027-01-12T10:00:00Z",
        "2027-01-12T11:00:00+01:00",
    ],
)
def test_date_is_converted_to_utc(text):
    assert parse_date(text) == datetime(2027, 1, 12, 10, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "yesterday",
        "10:00",
        "31 Feb 2027 10:00:00 GMT",
        "Thu, 01 Jan 1970 00:00:00 GMT",
        "0001-01-01T00:00:00+10:00",
        "12 Jan 2027 10:00:00 +9900",
        "Tue, 12 Jan 2027 10:00:00 +9900",
        "Tue, 12 Xyz 2027 10:00:00 GMT",
        "9" * 50,
    ],
)
def test_invalid_or_placeholder_date_is_rejected(text):
    assert parse_date(text) is None
