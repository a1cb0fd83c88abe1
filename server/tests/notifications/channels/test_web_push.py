import dataclasses
import json
import string
from datetime import timedelta

import http_ece
import pytest

from changeover.core.push import (
    DeviceToken,
    PushError,
    PushPlatform,
    RetryablePushError,
    UnregisteredTokenError,
)
from changeover.notifications.channels.web_push import WebPushChannel, WebPushSettings
from tests.support.push_server import PushResponse
from tests.support.signing_keys import (
    decode_jwt,
    encode_base64url,
    encode_public_key,
    generate_signing_key,
    write_key_file,
)

DEVICE_KEY = generate_signing_key()
AUTH_SECRET = b"0123456789abcdef"


@pytest.fixture
def channel(push_server, transport, signing_key, clock, tmp_path):
    settings = WebPushSettings(
        key_file=write_key_file(signing_key, tmp_path),
        allowed_hosts=f"{push_server.host},push.example",
    )
    return WebPushChannel(settings, "support@example.com", transport, clock)


@pytest.fixture
def token(push_server):
    endpoint = f"https://{push_server.host}/send/1"
    keys = encode_public_key(DEVICE_KEY), encode_base64url(AUTH_SECRET)
    return DeviceToken(PushPlatform.ANDROID, endpoint, *keys)


def test_device_key_decrypts_body(channel, push_server, token, payload):
    channel.send(token, payload)

    body = push_server.requests[0].body
    content = json.loads(http_ece.decrypt(body, private_key=DEVICE_KEY, auth_secret=AUTH_SECRET))
    assert content == {"title": payload.title, "body": payload.body, "url": payload.url}


def test_request_has_web_push_headers(channel, push_server, token, payload):
    channel.send(token, payload)

    expected_headers = {
        ":path": "/send/1",
        "content-encoding": "aes128gcm",
        "ttl": "1800",
        "topic": "match1",
        "urgency": "high",
    }
    assert expected_headers.items() <= push_server.requests[0].headers.items()


def test_vapid_jwt_is_signed_for_endpoint_origin(channel, push_server, token, payload, signing_key):
    channel.send(token, payload)

    authorization = push_server.requests[0].headers["authorization"]
    signed_claims, public_key = authorization.removeprefix("vapid t=").split(",k=")
    origin = f"https://{push_server.host}"
    claims = decode_jwt(signed_claims, signing_key, audience=origin)
    assert claims["sub"] == "mailto:support@example.com"
    assert public_key == encode_public_key(signing_key)


def test_endpoint_path_may_hold_any_punctuation(channel, push_server, token, payload):
    channel.send(dataclasses.replace(token, value=token.value + string.punctuation), payload)

    assert len(push_server.requests) == 1


@pytest.mark.parametrize(
    ("status", "expected_class"),
    [
        (404, UnregisteredTokenError),
        (410, UnregisteredTokenError),
        (429, RetryablePushError),
        (503, RetryablePushError),
        (403, PushError),
        (504, PushError),
    ],
)
def test_status_selects_error_class(channel, push_server, token, payload, status, expected_class):
    push_server.response = PushResponse(status)

    with pytest.raises(PushError, match=f"^status={status}$") as error:
        channel.send(token, payload)

    assert error.type is expected_class


@pytest.mark.parametrize(("header", "expected_seconds"), [("120", 120), ("x", 0), ("9" * 30, 0)])
def test_retry_after_is_parsed(channel, push_server, token, payload, header, expected_seconds):
    push_server.response = PushResponse(429, {"retry-after": header})

    with pytest.raises(RetryablePushError) as error:
        channel.send(token, payload)

    assert error.value.retry_after == timedelta(seconds=expected_seconds)


@pytest.mark.parametrize(
    ("endpoint", "is_allowed"),
    [
        ("https://push.example/1", True),
        ("http://push.example/1", False),
        ("https://other.example/1", False),
        ("https://push.example:8443/1", False),
        ("https://sub.push.example/1", False),
        ("https://push.example.other.example/1", False),
        ("https://push.example@other.example/1", False),
        ("https://push.example\\@other.example/1", False),
        ("https://other.example/https://push.example/1", False),
    ],
)
def test_endpoint_must_be_on_allowed_host(channel, endpoint, is_allowed):
    assert channel.is_token_allowed(DeviceToken(PushPlatform.ANDROID, endpoint)) is is_allowed
