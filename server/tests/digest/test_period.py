import pytest


@pytest.mark.parametrize(
    ("since", "expected"),
    [
        (None, "2027-01-26T12:00:00Z"),
        ("2027-01-25T10:00:00+02:00", "2027-01-25T08:00:00Z"),
        ("2027-01-27T11:00:00Z", "2027-01-27T00:00:00Z"),
        ("9999-12-31T23:59:59-23:00", "2027-01-27T00:00:00Z"),
        ("0001-01-01T00:00:00+23:00", "2027-01-20T12:00:00Z"),
    ],
)
def test_period_is_clamped_between_12_hours_and_7_days(client, since, expected):
    assert client.get("/digest", query_string={"since": since}).json["since"] == expected


@pytest.mark.parametrize("since", ["yesterday", "2027-01-25T10:00:00"])
def test_invalid_since_is_rejected(client, since):
    response = client.get("/digest", query_string={"since": since})

    assert (response.status_code, response.json["field"]) == (422, "since")
