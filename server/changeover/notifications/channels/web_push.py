"""Web Push with VAPID, which Android phones receive through UnifiedPush."""

import base64
import json
import re
import threading
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import urlsplit

import httpx
from cachetools import TTLCache, cached
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from pywebpush import WebPusher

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

JWT_LIFETIME = timedelta(hours=12)
JWT_REUSE_SECONDS = 60 * 60
CONTENT_ENCODING = "aes128gcm"
HOST_PATTERN = r"[a-z0-9.-]+(:[0-9]+)?"
RETRY_AFTER_PATTERN = re.compile(r"[0-9]{1,6}")
UNREGISTERED_STATUSES = {HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# Excludes 502 and 504, which a gateway can answer after it has forwarded the request.
RETRYABLE_STATUSES = {
    HTTPStatus.TOO_MANY_REQUESTS,
    HTTPStatus.INTERNAL_SERVER_ERROR,
    HTTPStatus.SERVICE_UNAVAILABLE,
}


class WebPushSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="WEB_PUSH_", env_ignore_empty=True)

    key_file: SigningKeyFile
    allowed_hosts: str = Field(
        default="fcm.googleapis.com,updates.push.services.mozilla.com,ntfy.sh",
        pattern=rf"^{HOST_PATTERN}(,{HOST_PATTERN})*$",
    )


class WebPushChannel:
    def __init__(
        self, settings: WebPushSettings, contact_email: str, transport: PushTransport, clock: Clock
    ) -> None:
        self._contact_email = contact_email
        self._transport = transport
        self._clock = clock
        self._key = load_signing_key(settings.key_file)
        hosts = settings.allowed_hosts.split(",")
        self._allowed_prefixes = tuple(f"https://{host}/" for host in hosts)
        self._get_authorization = cached(
            TTLCache(len(hosts), JWT_REUSE_SECONDS, timer=lambda: clock.get_time().timestamp()),
            condition=threading.Condition(),
        )(self._create_authorization)

    def get_public_key(self) -> str:
        point = self._key.public_key().public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
        return base64.urlsafe_b64encode(point).decode().rstrip("=")

    def is_token_allowed(self, token: DeviceToken) -> bool:
        return token.value.startswith(self._allowed_prefixes)

    def send(self, token: DeviceToken, payload: PushPayload) -> None:
        remaining_seconds = (payload.expires_at - self._clock.get_time()).total_seconds()
        headers = {
            "Authorization": self._get_authorization(urlsplit(token.value).netloc),
            "Content-Encoding": CONTENT_ENCODING,
            "Content-Type": "application/octet-stream",
            "TTL": str(max(0, int(remaining_seconds))),
            "Topic": payload.collapse_id,
            "Urgency": "high",
        }
        check_response(self._transport.post(token.value, headers, encrypt_payload(token, payload)))

    def _create_authorization(self, host: str) -> str:
        claims = {
            "aud": f"https://{host}",
            "sub": f"mailto:{self._contact_email}",
            "exp": self._clock.get_time() + JWT_LIFETIME,
        }
        return f"vapid t={sign_jwt(claims, self._key)},k={self.get_public_key()}"


def encrypt_payload(token: DeviceToken, payload: PushPayload) -> bytes:
    keys = {"p256dh": token.public_key, "auth": token.auth_secret}
    plaintext = json.dumps({"title": payload.title, "body": payload.body, "url": payload.url})
    pusher = WebPusher({"endpoint": token.value, "keys": keys})
    return bytes(pusher.encode(plaintext.encode(), CONTENT_ENCODING)["body"])


def check_response(response: httpx.Response) -> None:
    message = f"status={response.status_code}"
    if response.status_code in UNREGISTERED_STATUSES:
        raise UnregisteredTokenError(message)
    if response.status_code in RETRYABLE_STATUSES:
        match = RETRY_AFTER_PATTERN.fullmatch(response.headers.get("Retry-After", ""))
        raise RetryablePushError(message, timedelta(seconds=int(match[0]) if match else 0))
    if not response.is_success:
        raise PushError(message)
