import json
from datetime import timedelta

import jwt
import pytest

from changeover.core.push import (
    DeviceToken,
    PushError,
    PushPlatform,
    RetryablePushError,
    UnregisteredTokenError,
)
from changeover.notifications.channels.apns import ApnsChannel, ApnsSettings
from tests.support.push_server import PushResponse
from tests.support.signing_keys import decode_jwt, write_key_file

TOKEN = DeviceToken(PushPlatform.IOS, "ab" * 32)


@pytest.fixture
def channel(push_server, transport, signing_key, clock, tmp_path):
    settings = ApnsSettings(
        key_file=write_key_file(signing_key, tmp_path),
        key_id="KEY1",
        team_id="TEAM1",
        bundle_id="com.example.changeover",
        url=f"https://{push_server.host}",
    )
    return ApnsChannel(settings, transport, clock)


def test_request_has_apns_path_and_headers(channel, push_server, payload):
    channel.send(TOKEN, payload)

    expected_headers = {
        ":method": "POST",
        ":path": f"/3/device/{TOKEN.value}",
        "apns-topic": "com.example.changeover",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "match1",
        "apns-expiration": str(int(payload.expires_at.timestamp())),
    }
    assert expected_headers.items() <= push_server.requests[0].headers.items()


def test_body_has_alert_and_deep_link(channel, push_server, payload):
    channel.send(TOKEN, payload)

    assert json.loads(push_server.requests[0].body) == {
        "aps": {"alert": {"title": payload.title, "body": payload.body}, "sound": "default"},
        "url": "changeover://match/1",
    }


def test_jwt_is_signed_with_team_key(channel, push_server, payload, signing_key):
    channel.send(TOKEN, payload)

    token = push_server.requests[0].headers["authorization"].removeprefix("bearer ")
    assert decode_jwt(token, signing_key)["iss"] == "TEAM1"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1"


@pytest.mark.parametrize(("elapsed_minutes", "expected_jwt_count"), [(20, 1), (59, 2)])
def test_jwt_is_replaced_between_20_and_60_minutes(
    channel, push_server, payload, clock, elapsed_minutes, expected_jwt_count
):
    channel.send(TOKEN, payload)
    clock.advance_time(timedelta(minutes=elapsed_minutes))
    channel.send(TOKEN, payload)

    authorizations = {request.headers["authorization"] for request in push_server.requests}
    assert len(authorizations) == expected_jwt_count


@pytest.mark.parametrize(
    ("status", "reason", "expected_class"),
    [
        (410, "Unregistered", UnregisteredTokenError),
        (429, "TooManyRequests", RetryablePushError),
        (400, "BadDeviceToken", PushError),
        (403, "Forbidden", PushError),
    ],
)
def test_refusal_is_classified(channel, push_server, payload, status, reason, expected_class):
    push_server.response = PushResponse(status, body=json.dumps({"reason": reason}).encode())

    with pytest.raises(PushError) as error:
        channel.send(TOKEN, payload)

    assert error.type is expected_class


def test_server_error_is_retried_after_15_minutes(channel, push_server, payload):
    push_server.response = PushResponse(503)

    with pytest.raises(RetryablePushError) as error:
        channel.send(TOKEN, payload)

    assert error.value.retry_after == timedelta(minutes=15)
