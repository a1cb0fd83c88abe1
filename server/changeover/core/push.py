"""The interface to each phone's push channel."""

import enum
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Protocol


class PushPlatform(enum.StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class DeviceToken:
    """`value` is an APNs token in hex, or a Web Push endpoint. Only Web Push has the two keys."""

    platform: PushPlatform
    value: str = field(repr=False)
    public_key: str | None = field(default=None, repr=False)
    auth_secret: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    # The deep link that a tap opens.
    url: str
    # A notification replaces an earlier one with the same value. At most 32 base64url characters.
    collapse_id: str
    expires_at: datetime


class PushError(Exception):
    """A send failed. The message never contains the token."""


class UnregisteredTokenError(PushError):
    """The push service no longer knows the token."""


class RetryablePushError(PushError):
    """The push service did not accept the notification, so a retry cannot duplicate it."""

    def __init__(self, message: str, retry_after: timedelta = timedelta(0)) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class PushConnectionError(RetryablePushError):
    """No connection to the push service could be opened."""


class PushTimeoutError(PushError):
    """The request was sent and got no response, so the notification may have been accepted."""


class PushSender(Protocol):
    def send(self, token: DeviceToken, payload: PushPayload) -> None:
        """Send one notification, or raise `PushError`. Several threads call this at once."""

    def validate_token(self, token: DeviceToken) -> None:
        """Raise `ApiError` if the platform is not configured or the endpoint is not allowed."""

    def get_vapid_public_key(self) -> str:
        """Return the base64url Web Push key, or raise `ApiError` if none is configured."""
