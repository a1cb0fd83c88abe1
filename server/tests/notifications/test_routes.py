import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.core.push import DeviceToken, PushPlatform
from changeover.notifications.models import PushToken
from changeover.notifications.queueing import queue_match_notifications
from changeover.notifications.tokens import NEW_DEVICE_RATE_LIMIT, unlink_device
from tests.factories.members import create_auth_headers
from tests.factories.notifications import (
    build_match_event,
    build_registration,
    create_push_token,
    create_subscribed_member,
)
from tests.support.concurrency import run_concurrently
from tests.support.notifications import deliver_match_event, list_sent_tokens, run_delivery
from tests.support.rate_limits import exhaust_rate_limit
from tests.support.signing_keys import encode_public_key, generate_signing_key

ANDROID = {"platform": "android", "token": "https://push.example/1"}
KEYS = {"publicKey": encode_public_key(generate_signing_key()), "authSecret": "A" * 22}


def register_device(client, member=None, **overrides):
    registration = build_registration(**overrides)
    headers = create_auth_headers(member) if member else {}
    assert client.put("/push/token", json=registration, headers=headers).status_code == 204
    return registration


def test_android_push_uses_registered_endpoint_and_keys(client, push_sender):
    register_device(client, **ANDROID, webPushKeys=KEYS)

    deliver_match_event()

    [push] = push_sender.list_pushes()
    assert push.token == DeviceToken(PushPlatform.ANDROID, ANDROID["token"], *KEYS.values())


def test_sign_in_after_registration_sends_one_push(client, push_sender):
    registration = register_device(client)
    register_device(client, create_subscribed_member(), **registration)

    deliver_match_event()

    assert list_sent_tokens(push_sender) == [registration["token"]]


def test_sign_in_keeps_pending_push(client, push_sender):
    registration = register_device(client)
    queue_match_notifications(build_match_event())

    register_device(client, create_subscribed_member(), **registration)
    run_delivery()

    assert len(push_sender.list_pushes()) == 1


@pytest.mark.parametrize("unchanged_field", ["deviceId", "token"])
def test_new_token_or_reinstall_replaces_registration(client, push_sender, unchanged_field):
    previous = register_device(client)
    current = register_device(client, **{unchanged_field: previous[unchanged_field]})

    deliver_match_event()

    assert list_sent_tokens(push_sender) == [current["token"]]


def test_concurrent_registrations_of_one_token_store_one_row(app):
    run_concurrently(app, [lambda: register_device(app.test_client(), token="ab" * 32)] * 3)

    assert db.session.scalars(select(PushToken.token)).all() == ["ab" * 32]


def test_new_devices_are_limited_per_client(client):
    exhaust_rate_limit(NEW_DEVICE_RATE_LIMIT, "127.0.0.1")

    assert client.put("/push/token", json=build_registration()).status_code == 429


def test_renewal_is_not_rate_limited(client):
    registration = build_registration(deviceId=create_push_token().device_id)
    exhaust_rate_limit(NEW_DEVICE_RATE_LIMIT, "127.0.0.1")

    assert client.put("/push/token", json=registration).status_code == 204


def test_unlinked_device_gets_no_push(client, push_sender):
    member = create_subscribed_member()
    registration = register_device(client, member)

    unlink_device(registration["deviceId"], member.id)
    deliver_match_event(is_prominent=True)

    assert push_sender.list_pushes() == []


def test_sign_out_drops_pending_push(client, push_sender):
    member = create_subscribed_member()
    registration = register_device(client, member)
    queue_match_notifications(build_match_event())

    unlink_device(registration["deviceId"], member.id)
    run_delivery()

    assert push_sender.list_pushes() == []


def test_deletion_removes_only_its_device(client):
    deleted, kept = register_device(client), register_device(client)

    response = client.post("/push/token/delete", json={"deviceId": deleted["deviceId"]})

    assert response.status_code == 204
    assert db.session.scalars(select(PushToken.token)).all() == [kept["token"]]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"deviceId": "1"}, "deviceId"),
        ({"platform": "web"}, "platform"),
        ({"token": "../" + "a" * 64}, "token"),
        ({"timeZone": "Europe/Unknown"}, "timeZone"),
        (ANDROID, "webPushKeys"),
        (ANDROID | {"token": "http://push.example/1", "webPushKeys": KEYS}, "token"),
        (ANDROID | {"webPushKeys": KEYS | {"publicKey": "B" * 87}}, "webPushKeys.publicKey"),
    ],
)
def test_invalid_registration_names_field(client, overrides, expected_field):
    response = client.put("/push/token", json=build_registration(**overrides))

    assert (response.status_code, response.json["field"]) == (422, expected_field)
