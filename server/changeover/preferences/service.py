import uuid
from collections.abc import Collection
from datetime import UTC, datetime

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.service import lock_member
from changeover.preferences.models import Preferences
from changeover.preferences.schemas import PreferencesRequest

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
    # A future timestamp would win over every edit until that time.
    preferences.updated_at = min(request.updated_at, get_current_time()).astimezone(UTC)
    db.session.add(preferences)
    return preferences


def list_unique_ids(ids: list[str], excluded_ids: Collection[str] = ()) -> list[str]:
    return [item_id for item_id in dict.fromkeys(ids) if item_id not in excluded_ids]
