"""Limits the notifications of a member, or of a signed-out phone, in one local day."""

import uuid
from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from changeover.core.database import db
from changeover.notifications.models import Notification, PushToken

MAX_DAILY_MESSAGE_COUNT = 10
# Longer than any local day, including one that a clock change extends.
HISTORY_DURATION = timedelta(hours=26)


class DailyCap:
    """Counts distinct messages, so one message to a member's two phones counts once."""

    def __init__(self, now: datetime) -> None:
        self._now = now
        # Device or member id -> message id -> claim time.
        self._claim_times: defaultdict[uuid.UUID, dict[int, datetime]] = defaultdict(dict)

    def record_claim(
        self,
        message_id: int,
        device_id: uuid.UUID,
        member_id: uuid.UUID | None,
        claimed_at: datetime,
    ) -> None:
        for recipient_id in filter(None, (device_id, member_id)):
            self._claim_times[recipient_id][message_id] = claimed_at

    def is_message_allowed(self, message_id: int, push_token: PushToken) -> bool:
        day_start = get_local_day_start(self._now, ZoneInfo(push_token.time_zone))
        message_ids = {
            claimed_message_id
            for recipient_id in filter(None, (push_token.device_id, push_token.member_id))
            for claimed_message_id, claimed_at in self._claim_times[recipient_id].items()
            if claimed_at >= day_start
        }
        return len(message_ids | {message_id}) <= MAX_DAILY_MESSAGE_COUNT


def get_local_day_start(now: datetime, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(now.astimezone(time_zone).date(), time.min, time_zone)


def load_daily_cap(push_tokens: Collection[PushToken], now: datetime) -> DailyCap:
    device_ids = [push_token.device_id for push_token in push_tokens]
    member_ids = [push_token.member_id for push_token in push_tokens if push_token.member_id]
    rows = db.session.execute(
        select(
            Notification.message_id,
            Notification.device_id,
            Notification.member_id,
            Notification.claimed_at,
        ).where(Notification.device_id.in_(device_ids) | Notification.member_id.in_(member_ids))
    )
    daily_cap = DailyCap(now)
    for message_id, device_id, member_id, claimed_at in rows:
        if claimed_at is not None:
            daily_cap.record_claim(message_id, device_id, member_id, claimed_at)
    return daily_cap
