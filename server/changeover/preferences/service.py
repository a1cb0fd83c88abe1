import uuid
from collections.abc import Collection
from datetime import UTC, datetime

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError
from changeover.members.service import lock_member
from changeover.preferences.models import Preferences
from changeover.preferences.schemas import (
    NotificationTogglesSchema,
    PreferencesRequest,
    UserPrefsSchema,
)
from changeover.purchases.service import is_ad_free

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def load_preferences(member_id: uuid.UUID) -> Preferences:
    """Return the stored row, or unsaved defaults that are older than any edit."""
    return db.session.get(Preferences, member_id) or Preferences(
        member_id=member_id,
        followed_topic_ids=[],
        blocked_topic_ids=[],
        blocked_source_ids=[],
        notify_prominent=False,
        notify_match_start=False,
        notify_match_result=False,
        updated_at=UNIX_EPOCH,
    )


def save_preferences(member_id: uuid.UUID, request: PreferencesRequest) -> Preferences:
    """Apply `request` unless the stored preferences are newer, and return the result."""
    lock_member(member_id)
    preferences = load_preferences(member_id)
    if request.expected_updated_at not in (None, preferences.updated_at):
        raise ConflictError(
            f"expectedUpdatedAt differs from updatedAt={preferences.updated_at.isoformat()}",
            field="expectedUpdatedAt",
        )
    if request.updated_at < preferences.updated_at:
        return preferences

    preferences.blocked_topic_ids = list_unique_ids(request.blocked_topic_ids)
    preferences.blocked_source_ids = list_unique_ids(request.blocked_source_ids)
    preferences.followed_topic_ids = list_unique_ids(
        request.followed_topic_ids, excluded_ids=request.blocked_topic_ids
    )
    preferences.notify_prominent = request.notify.prominent
    preferences.notify_match_start = request.notify.match_start
    preferences.notify_match_result = request.notify.match_result
    preferences.updated_at = cap_timestamp(request.updated_at, get_current_time())
    db.session.add(preferences)
    return preferences


def cap_timestamp(timestamp: datetime, now: datetime) -> datetime:
    """Cap `timestamp` at `now`, because a future one would win over every edit until then.

    The result has JavaScript's precision, so that it does not look older after a round trip.
    """
    capped = min(timestamp, now).astimezone(UTC)
    return capped.replace(microsecond=capped.microsecond // 1000 * 1000)


def list_unique_ids(ids: list[str], excluded_ids: Collection[str] = ()) -> list[str]:
    return [item_id for item_id in dict.fromkeys(ids) if item_id not in excluded_ids]


def build_preferences_response(preferences: Preferences) -> UserPrefsSchema:
    return UserPrefsSchema(
        user_id=preferences.member_id,
        followed_topic_ids=preferences.followed_topic_ids,
        blocked_topic_ids=preferences.blocked_topic_ids,
        blocked_source_ids=preferences.blocked_source_ids,
        notify=NotificationTogglesSchema(
            prominent=preferences.notify_prominent,
            match_start=preferences.notify_match_start,
            match_result=preferences.notify_match_result,
        ),
        ad_free=is_ad_free(preferences.member_id),
        updated_at=preferences.updated_at,
    )
