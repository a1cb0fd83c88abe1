from datetime import timedelta

import pytest

from changeover.core.dependencies import get_current_time
from tests.factories.members import create_auth_headers, create_member
from tests.factories.purchases import create_purchase
from tests.support.concurrency import run_concurrently


@pytest.fixture
def headers(app):
    return create_auth_headers(create_member())


def put_preferences(client, headers, age=timedelta(), **overrides):
    defaults = {
        "followedTopicIds": [],
        "blockedTopicIds": [],
        "blockedSourceIds": [],
        "notify": {"prominent": False, "matchStart": False, "matchResult": False},
        "updatedAt": (get_current_time() - age).isoformat(timespec="milliseconds"),
    }
    return client.put("/prefs", json=defaults | overrides, headers=headers)


def get_preferences(client, headers):
    return client.get("/prefs", headers=headers).json


def test_new_member_has_defaults_older_than_any_edit(client, headers):
    preferences = get_preferences(client, headers)

    assert preferences["followedTopicIds"] == []
    assert preferences["updatedAt"] == "1970-01-01T00:00:00Z"


def test_second_phone_reads_written_preferences(client):
    member = create_member()
    body = {
        "followedTopicIds": ["wimbledon", "iga-swiatek"],
        "blockedTopicIds": ["betting"],
        "blockedSourceIds": ["tour-wire"],
        "notify": {"prominent": True, "matchStart": False, "matchResult": True},
        "updatedAt": "2027-01-27T11:00:00Z",
    }

    put_preferences(client, create_auth_headers(member), **body)

    expected = body | {"userId": str(member.id), "adFree": False}
    assert get_preferences(client, create_auth_headers(member)) == expected


def test_block_wins_over_follow(client, headers):
    put_preferences(client, headers, followedTopicIds=["clay", "grass"], blockedTopicIds=["clay"])

    assert get_preferences(client, headers)["followedTopicIds"] == ["grass"]


def test_duplicate_ids_are_stored_once(client, headers):
    response = put_preferences(client, headers, followedTopicIds=["clay", "grass", "clay"])

    assert response.json["followedTopicIds"] == ["clay", "grass"]


def test_write_based_on_current_document_is_stored(client, headers):
    base = put_preferences(client, headers, timedelta(hours=1)).json

    put_preferences(client, headers, followedTopicIds=["clay"], expectedUpdatedAt=base["updatedAt"])

    assert get_preferences(client, headers)["followedTopicIds"] == ["clay"]


def test_write_based_on_replaced_document_gets_409(client, headers):
    base = get_preferences(client, headers)
    put_preferences(client, headers, followedTopicIds=["clay"])

    response = put_preferences(client, headers, expectedUpdatedAt=base["updatedAt"])

    assert response.status_code == 409
    assert get_preferences(client, headers)["followedTopicIds"] == ["clay"]


def test_stale_write_gets_newer_preferences(client, headers):
    put_preferences(client, headers, followedTopicIds=["clay"])

    response = put_preferences(client, headers, timedelta(hours=1), followedTopicIds=["grass"])

    assert response.json["followedTopicIds"] == ["clay"]
    assert get_preferences(client, headers) == response.json


def test_read_and_retry_do_not_advance_updated_at(client, clock, headers):
    stored = put_preferences(client, headers).json
    clock.advance_time(timedelta(hours=1))

    response = put_preferences(client, headers, **get_preferences(client, headers))

    assert response.json == stored


@pytest.mark.parametrize("updated_at", ["2028-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"])
def test_future_timestamp_is_capped(client, headers, updated_at):
    response = put_preferences(client, headers, updatedAt=updated_at)

    assert response.json["updatedAt"] == "2027-01-27T12:00:00Z"


def test_edit_after_future_timestamp_is_saved(client, clock, headers):
    clock.advance_time(timedelta(microseconds=1500))
    put_preferences(client, headers, updatedAt="2028-01-01T00:00:00Z", followedTopicIds=["clay"])

    put_preferences(client, headers, followedTopicIds=["grass"])

    assert get_preferences(client, headers)["followedTopicIds"] == ["grass"]


def test_newest_of_concurrent_writes_wins(app, client, headers):
    def build_request(age_minutes):
        age, topic_ids = timedelta(minutes=age_minutes), [f"topic-{age_minutes}"]
        return lambda: put_preferences(app.test_client(), headers, age, followedTopicIds=topic_ids)

    responses = run_concurrently(app, [build_request(age_minutes) for age_minutes in range(6)])

    assert {response.status_code for response in responses} == {200}
    assert get_preferences(client, headers)["followedTopicIds"] == ["topic-0"]


def test_client_cannot_set_ad_free(client, headers):
    assert put_preferences(client, headers, adFree=True).json["adFree"] is False


def test_verified_purchase_sets_ad_free(client):
    member = create_member()
    create_purchase(member)

    assert get_preferences(client, create_auth_headers(member))["adFree"] is True


@pytest.mark.parametrize("field", ["followedTopicIds", "blockedTopicIds", "blockedSourceIds"])
@pytest.mark.parametrize(("id_count", "expected_status"), [(200, 200), (201, 422)])
def test_list_length_is_limited(client, headers, field, id_count, expected_status):
    ids = [f"id-{index}" for index in range(id_count)]

    assert put_preferences(client, headers, **{field: ids}).status_code == expected_status


@pytest.mark.parametrize(
    "overrides", [{"followedTopicIds": ["Not a slug"]}, {"updatedAt": "2027-01-27T12:00:00"}]
)
def test_malformed_value_is_refused(client, headers, overrides):
    assert put_preferences(client, headers, **overrides).status_code == 422


def test_signed_out_reader_gets_401(client):
    assert put_preferences(client, headers={}).status_code == 401
