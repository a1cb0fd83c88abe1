import pytest

from changeover.core.push import DeviceToken, PushError, PushPlatform
from changeover.notifications.channels.sender import PlatformPushSender
from tests.factories.notifications import build_registration
from tests.support.dependencies import replace_dependencies

TOKEN = DeviceToken(PushPlatform.IOS, "ab" * 32)


class StubChannel:
    def __init__(self, *, is_allowed=True):
        self.is_allowed = is_allowed
        self.sent_tokens = []

    def is_token_allowed(self, token):
        return self.is_allowed

    def send(self, token, payload):
        self.sent_tokens.append(token)


def test_token_is_sent_through_its_platform_channel(payload):
    ios, android = StubChannel(), StubChannel()

    PlatformPushSender({PushPlatform.IOS: ios, PushPlatform.ANDROID: android}).send(TOKEN, payload)

    assert (ios.sent_tokens, android.sent_tokens) == ([TOKEN], [])


def test_token_that_is_no_longer_allowed_is_not_sent(payload):
    channel = StubChannel(is_allowed=False)

    with pytest.raises(PushError, match="WEB_PUSH_ALLOWED_HOSTS"):
        PlatformPushSender({PushPlatform.IOS: channel}).send(TOKEN, payload)

    assert channel.sent_tokens == []


def test_disallowed_token_is_refused_at_registration(app, client):
    sender = PlatformPushSender({PushPlatform.IOS: StubChannel(is_allowed=False)})
    replace_dependencies(app, push_sender=sender)

    response = client.put("/push/token", json=build_registration())

    assert (response.status_code, response.json["field"]) == (422, "token")


def test_registration_for_unconfigured_platform_returns_503(app, client):
    replace_dependencies(app, push_sender=PlatformPushSender({}))

    response = client.put("/push/token", json=build_registration())

    assert response.status_code == 503
    assert response.json["message"] == "Notifications for iPhone aren’t set up on this server yet."


@pytest.mark.parametrize(("public_key", "expected_status"), [("key", 200), (None, 503)])
def test_vapid_key_is_served_only_if_configured(app, client, public_key, expected_status):
    replace_dependencies(app, push_sender=PlatformPushSender({}, public_key))

    response = client.get("/push/vapid-key")

    assert (response.status_code, response.json.get("publicKey")) == (expected_status, public_key)
