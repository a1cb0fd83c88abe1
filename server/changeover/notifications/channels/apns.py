"""The Apple Push Notification service."""

import json
import threading
from datetime import timedelta
from http import HTTPStatus

import httpx
from cachetools import TTLCache, cached
from pydantic import HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

from changeover.core.clock import Clock
from changeover.core.push import (
    DeviceToken,
    PushError,
    PushPayload,
    RetryablePushError,
    UnregisteredTokenError,
)
from changeover.core.signing import SigningKeyFile, load_signing_key, sign_jwt
from changeover.notifications.channels.transport import PushTransport

# Apple refuses a JWT that is older than 60 minutes, or replaced within 20.
JWT_REUSE_SECONDS = 40 * 60
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
MAX_LOGGED_BODY_LENGTH = 100


class ApnsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APNS_", env_ignore_empty=True)

    key_file: SigningKeyFile
    key_id: str
    team_id: str
    bundle_id: str
    url: HttpUrl = HttpUrl("https://api.push.apple.com")


class ApnsChannel:
    def __init__(self, settings: ApnsSettings, transport: PushTransport, clock: Clock) -> None:
        self._settings = settings
        self._transport = transport
        self._clock = clock
        self._key = load_signing_key(settings.key_file)
        self._get_jwt = cached(
            TTLCache(1, JWT_REUSE_SECONDS, timer=lambda: clock.get_time().timestamp()),
            condition=threading.Condition(),
        )(self._create_jwt)

    def is_token_allowed(self, token: DeviceToken) -> bool:
        """An APNs token cannot select the host."""
        return True

    def send(self, token: DeviceToken, payload: PushPayload) -> None:
        headers = {
            "authorization": f"bearer {self._get_jwt()}",
            "apns-topic": self._settings.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-collapse-id": payload.collapse_id,
            "apns-expiration": str(int(payload.expires_at.timestamp())),
        }
        alert = {"title": payload.title, "body": payload.body}
        body = json.dumps({"aps": {"alert": alert, "sound": "default"}, "url": payload.url})
        url = f"{self._settings.url}3/device/{token.value}"
        check_response(self._transport.post(url, headers, body.encode()))

    def _create_jwt(self) -> str:
        claims = {"iss": self._settings.team_id, "iat": self._clock.get_time()}
        return sign_jwt(claims, self._key, self._settings.key_id)


def check_response(response: httpx.Response) -> None:
    if response.is_success:
        return
    if response.status_code == HTTPStatus.GONE:
        raise UnregisteredTokenError(f"status={response.status_code}")
    # The body names the reason, such as BadDeviceToken.
    message = f"status={response.status_code} body={response.text[:MAX_LOGGED_BODY_LENGTH]!r}"
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RetryablePushError(message)
    if response.is_server_error:
        raise RetryablePushError(message, SERVER_ERROR_RETRY_DELAY)
    raise PushError(message)
