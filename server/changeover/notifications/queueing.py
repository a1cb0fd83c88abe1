"""Turns a match's start or result into pending notifications."""

import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, Subquery, literal, select, union_all, update
from sqlalchemy.dialects.postgresql import insert

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.notifications.messages import MatchEvent, format_body, format_title
from changeover.notifications.models import (
    Notification,
    NotificationKind,
    NotificationMessage,
    PushToken,
)
from changeover.preferences.models import Preferences


def queue_match_notifications(event: MatchEvent) -> None:
    """Write rows in the caller's transaction. A repeated or expired event queues nothing.

    Workers poll for these rows, so the caller never waits for the broker.
    """
    now = get_current_time()
    if event.kind is NotificationKind.RESULT:
        expire_start_message(event.match_id, now)
    if event.expires_at <= now:
        return
    message_id = insert_message(event)
    if message_id is None:
        return
    recipients = select_recipients(event)
    db.session.execute(
        insert(Notification).from_select(
            [*recipients.columns.keys(), "message_id", "due_at"],
            select(recipients, literal(message_id), literal(now)),
        )
    )


def expire_start_message(match_id: uuid.UUID, now: datetime) -> None:
    """A start that is sent after the result would replace it on the phone."""
    db.session.execute(
        update(NotificationMessage)
        .filter_by(match_id=match_id, kind=NotificationKind.START)
        .where(NotificationMessage.expires_at > now)
        .values(expires_at=now)
    )


def insert_message(event: MatchEvent) -> int | None:
    """Return None if the match already has a message of this kind."""
    return db.session.scalar(
        insert(NotificationMessage)
        .values(
            match_id=event.match_id,
            kind=event.kind,
            title=format_title(event, is_spoiler_free=False),
            body=format_body(event, is_spoiler_free=False),
            spoiler_free_title=format_title(event, is_spoiler_free=True),
            spoiler_free_body=format_body(event, is_spoiler_free=True),
            expires_at=event.expires_at,
        )
        .on_conflict_do_nothing()
        .returning(NotificationMessage.id)
    )


def select_recipients(event: MatchEvent) -> Subquery:
    devices = select(PushToken.device_id, PushToken.member_id, PushToken.push_service)
    member_devices = devices.join(Preferences, Preferences.member_id == PushToken.member_id)
    return union_all(
        devices.where(PushToken.member_id.is_(None), build_subscription_filter(PushToken, event)),
        member_devices.where(build_subscription_filter(Preferences, event)),
    ).subquery()


def build_subscription_filter(
    model: type[PushToken] | type[Preferences], event: MatchEvent
) -> ColumnElement[bool]:
    is_start = event.kind is NotificationKind.START
    toggle = model.notify_match_start if is_start else model.notify_match_result
    is_follower: ColumnElement[bool] = toggle & model.followed_topic_ids.overlap(event.player_ids)
    return is_follower | model.notify_prominent if event.is_prominent else is_follower
