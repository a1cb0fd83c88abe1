"""Each phone's push registration."""

import uuid
from collections.abc import Collection
from datetime import timedelta
from urllib.parse import urlsplit

from sqlalchemy import delete, update

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.dependencies import get_current_time, get_dependencies
from changeover.core.errors import InvalidInputError
from changeover.core.push import DeviceToken, PushPlatform
from changeover.core.rate_limits import RateLimit, consume_rate_limit
from changeover.members.service import lock_member
from changeover.notifications.models import PushToken
from changeover.notifications.schemas import RegisterPushTokenRequest

APNS_SERVICE = "apns"
# The app registers at every launch, so an older row belongs to an abandoned installation.
MAX_TOKEN_AGE = timedelta(days=270)
# Registration needs no account, and each row adds a send to every later notification.
NEW_DEVICE_RATE_LIMIT = RateLimit(
    "push_devices_per_client", 100, timedelta(hours=1), "We can’t turn on notifications just now."
)


def register_push_token(
    request: RegisterPushTokenRequest, member_id: uuid.UUID | None, client_address: str
) -> None:
    """Replace the device's row, and a row that holds the same token from before a reinstall."""
    if request.platform is PushPlatform.ANDROID and request.web_push_keys is None:
        raise InvalidInputError("webPushKeys is required for platform=android", field="webPushKeys")
    push_token = build_push_token(request, member_id)
    get_dependencies().push_sender.validate_token(build_device_token(push_token))
    if member_id is not None:
        lock_member(member_id)
    lock_device(request.device_id)
    acquire_transaction_lock(f"push-token:{request.token}")
    replaced_ids = db.session.scalars(
        delete(PushToken)
        .where((PushToken.device_id == request.device_id) | (PushToken.token == request.token))
        .returning(PushToken.device_id)
    ).all()
    if not replaced_ids:
        consume_rate_limit(NEW_DEVICE_RATE_LIMIT, client_address)
    db.session.add(push_token)


def build_push_token(request: RegisterPushTokenRequest, member_id: uuid.UUID | None) -> PushToken:
    keys = request.web_push_keys
    is_ios = request.platform is PushPlatform.IOS
    is_signed_out = member_id is None
    return PushToken(
        device_id=request.device_id,
        member_id=member_id,
        platform=request.platform,
        token=request.token,
        public_key=keys.public_key if keys else None,
        auth_secret=keys.auth_secret if keys else None,
        push_service=APNS_SERVICE if is_ios else urlsplit(request.token).netloc,
        time_zone=request.time_zone,
        is_spoiler_free=request.is_spoiler_free,
        followed_topic_ids=request.followed_player_ids if is_signed_out else [],
        notify_prominent=is_signed_out and request.notify.prominent,
        notify_match_start=is_signed_out and request.notify.match_start,
        notify_match_result=is_signed_out and request.notify.match_result,
        updated_at=get_current_time(),
    )


def build_device_token(push_token: PushToken) -> DeviceToken:
    return DeviceToken(
        push_token.platform, push_token.token, push_token.public_key, push_token.auth_secret
    )


def unlink_device(device_id: uuid.UUID, member_id: uuid.UUID) -> None:
    """The phone receives nothing more until it registers a signed-out reader's preferences."""
    lock_device(device_id)
    db.session.execute(
        update(PushToken)
        .where(PushToken.device_id == device_id, PushToken.member_id == member_id)
        .values(member_id=None)
    )


def delete_push_token(device_id: uuid.UUID) -> None:
    lock_device(device_id)
    db.session.execute(delete(PushToken).where(PushToken.device_id == device_id))


def delete_unregistered_tokens(tokens: Collection[str]) -> None:
    db.session.execute(delete(PushToken).where(PushToken.token.in_(tokens)))


def delete_stale_tokens() -> None:
    cutoff_time = get_current_time() - MAX_TOKEN_AGE
    db.session.execute(delete(PushToken).where(PushToken.updated_at < cutoff_time))


def lock_device(device_id: uuid.UUID) -> None:
    acquire_transaction_lock(f"push-device:{device_id}")
