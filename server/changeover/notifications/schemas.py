import base64
import re
import uuid

from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import Field, ValidationInfo, field_validator

from changeover.core.push import PushPlatform
from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.core.time_zones import TimeZoneName
from changeover.preferences.schemas import NotificationTogglesRequest, SlugList

MAX_TOKEN_LENGTH = 2048
TOKEN_PATTERNS = {
    PushPlatform.IOS: re.compile(r"[0-9a-fA-F]{64,200}"),
    PushPlatform.ANDROID: re.compile(r"https://[a-z0-9.-]+(:[0-9]{1,5})?/[!-~]+"),
}


class WebPushKeysRequest(RequestSchema):
    """Both are base64url: an uncompressed P-256 point and a 16-byte secret."""

    public_key: str = Field(pattern=r"^[A-Za-z0-9_-]{87}=?$")
    auth_secret: str = Field(pattern=r"^[A-Za-z0-9_-]{22}(==)?$")

    @field_validator("public_key")
    @classmethod
    def check_public_key(cls, public_key: str) -> str:
        point = base64.urlsafe_b64decode(f"{public_key}=")
        try:
            ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)
        except ValueError as error:
            raise ValueError("publicKey must be a point on curve P-256") from error
        return public_key


class DeletePushTokenRequest(RequestSchema):
    device_id: uuid.UUID


class RegisterPushTokenRequest(RequestSchema):
    """`followedPlayerIds` and `notify` apply while signed out; a member's come from `/prefs`."""

    device_id: uuid.UUID
    platform: PushPlatform
    token: str = Field(
        max_length=MAX_TOKEN_LENGTH, description="An APNs token in hex, or a Web Push endpoint."
    )
    web_push_keys: WebPushKeysRequest | None = None
    time_zone: TimeZoneName
    is_spoiler_free: bool
    followed_player_ids: SlugList
    notify: NotificationTogglesRequest

    @field_validator("token")
    @classmethod
    def normalize_token(cls, token: str, info: ValidationInfo) -> str:
        platform = info.data.get("platform")
        if platform and not TOKEN_PATTERNS[platform].fullmatch(token):
            pattern = TOKEN_PATTERNS[platform].pattern
            raise ValueError(f"token must match {pattern} for platform={platform}")
        return token.lower() if platform is PushPlatform.IOS else token


class VapidKeySchema(ResponseSchema):
    public_key: str
