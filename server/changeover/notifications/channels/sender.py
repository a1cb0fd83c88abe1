from collections.abc import Mapping
from typing import Protocol

from changeover.core.errors import InvalidInputError, ServiceUnavailableError
from changeover.core.push import DeviceToken, PushError, PushPayload, PushPlatform

PLATFORM_NAMES = {PushPlatform.IOS: "iPhone", PushPlatform.ANDROID: "Android"}
DISALLOWED_HOST_MESSAGE = "token must be an https endpoint on a host in WEB_PUSH_ALLOWED_HOSTS"


class PushChannel(Protocol):
    def is_token_allowed(self, token: DeviceToken) -> bool: ...

    def send(self, token: DeviceToken, payload: PushPayload) -> None: ...


class PlatformPushSender:
    """Passes each token to its platform's channel. An unconfigured platform has none."""

    def __init__(
        self, channels: Mapping[PushPlatform, PushChannel], vapid_public_key: str | None = None
    ) -> None:
        self._channels = channels
        self._vapid_public_key = vapid_public_key

    def send(self, token: DeviceToken, payload: PushPayload) -> None:
        channel = self._channels.get(token.platform)
        if channel is None:
            raise PushError(f"no channel is configured for platform={token.platform}")
        # The allowed hosts may have changed since the token was registered.
        if not channel.is_token_allowed(token):
            raise PushError(DISALLOWED_HOST_MESSAGE)
        channel.send(token, payload)

    def validate_token(self, token: DeviceToken) -> None:
        channel = self._channels.get(token.platform)
        if channel is None:
            raise build_unconfigured_error(token.platform)
        if not channel.is_token_allowed(token):
            raise InvalidInputError(DISALLOWED_HOST_MESSAGE, field="token")

    def get_vapid_public_key(self) -> str:
        if self._vapid_public_key is None:
            raise build_unconfigured_error(PushPlatform.ANDROID)
        return self._vapid_public_key


def build_unconfigured_error(platform: PushPlatform) -> ServiceUnavailableError:
    return ServiceUnavailableError(
        f"Notifications for {PLATFORM_NAMES[platform]} aren’t set up on this server yet."
    )
