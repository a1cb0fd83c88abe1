"""Moves notification rows between pending and claimed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, select, update

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.dependencies import get_current_time
from changeover.core.push import DeviceToken, PushPayload
from changeover.notifications.daily_cap import HISTORY_DURATION, load_daily_cap
from changeover.notifications.messages import build_payload
from changeover.notifications.models import Notification, PushToken
from changeover.notifications.tokens import build_device_token

BATCH_SIZE = 100


@dataclass(frozen=True)
class Claim:
    notification_id: int
    push_service: str
    retry_count: int
    token: DeviceToken
    payload: PushPayload


def lock_next_batch() -> Sequence[Notification]:
    """Lock the oldest due rows of one push service, so that a slow one delays no other's rows."""
    # Claims are serial, so that two workers cannot both take a recipient's last daily slot.
    acquire_transaction_lock("notification-claims")
    due_rows = (
        select(Notification)
        .where(Notification.claimed_at.is_(None), Notification.due_at <= get_current_time())
        .order_by(Notification.due_at, Notification.id)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    oldest = db.session.scalar(due_rows.limit(1))
    if oldest is None:
        return []
    batch = due_rows.where(Notification.push_service == oldest.push_service).limit(BATCH_SIZE)
    return db.session.scalars(batch).all()


def claim_batch(notifications: Sequence[Notification]) -> list[Claim]:
    """Delete the rows that are expired, over the cap or without a recipient. Claim the others."""
    now = get_current_time()
    claims = build_claims([row for row in notifications if row.message.expires_at > now], now)
    claimed_ids = {claim.notification_id for claim in claims}
    dropped_ids = {notification.id for notification in notifications} - claimed_ids
    db.session.execute(
        update(Notification).where(Notification.id.in_(claimed_ids)).values(claimed_at=now)
    )
    db.session.execute(delete(Notification).where(Notification.id.in_(dropped_ids)))
    return claims


def build_claims(notifications: Sequence[Notification], now: datetime) -> list[Claim]:
    device_ids = [notification.device_id for notification in notifications]
    rows = db.session.scalars(select(PushToken).where(PushToken.device_id.in_(device_ids)))
    push_tokens = {push_token.device_id: push_token for push_token in rows}
    daily_cap = load_daily_cap(push_tokens.values(), now)
    claims = []
    for notification in notifications:
        message_id = notification.message_id
        push_token = push_tokens.get(notification.device_id)
        # A member's pending notification must not reach a phone that has since signed out.
        if push_token is None or notification.member_id not in (None, push_token.member_id):
            continue
        if daily_cap.is_message_allowed(message_id, push_token):
            daily_cap.record_claim(message_id, push_token.device_id, push_token.member_id, now)
            claims.append(build_claim(notification, push_token))
    return claims


def build_claim(notification: Notification, push_token: PushToken) -> Claim:
    return Claim(
        notification_id=notification.id,
        push_service=notification.push_service,
        retry_count=notification.retry_count,
        token=build_device_token(push_token),
        payload=build_payload(notification.message, is_spoiler_free=push_token.is_spoiler_free),
    )


def release_claims(claims: Sequence[Claim], due_at: datetime) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.id.in_([claim.notification_id for claim in claims]))
        .values(claimed_at=None, due_at=due_at, retry_count=Notification.retry_count + 1)
    )


def postpone_push_service(push_service: str, due_at: datetime) -> None:
    pending_ids = (
        select(Notification.id)
        .where(
            Notification.claimed_at.is_(None),
            Notification.due_at < due_at,
            Notification.push_service == push_service,
        )
        .with_for_update(skip_locked=True)
    )
    db.session.execute(
        update(Notification).where(Notification.id.in_(pending_ids)).values(due_at=due_at),
        execution_options={"synchronize_session": False},
    )


def delete_old_notifications() -> None:
    """Delete the claimed rows that the daily cap no longer counts."""
    cutoff_time = get_current_time() - HISTORY_DURATION
    db.session.execute(delete(Notification).where(Notification.claimed_at < cutoff_time))
