"""The ledger. `apply_reputation_changes` is the only writer of `Member.reputation`."""

import uuid
from dataclasses import dataclass

from sqlalchemy import func, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.models import Member
from changeover.members.service import lock_members
from changeover.reputation.badges import grant_badges
from changeover.reputation.models import ReputationEvent, ReputationReason

POINTS_BY_REASON = {
    ReputationReason.POST: 5,
    ReputationReason.COMMENT: 2,
    ReputationReason.TAG_ACCEPTED: 3,
    ReputationReason.UPVOTE_RECEIVED: 1,
    ReputationReason.HIDDEN_PENALTY: -10,
}


@dataclass(frozen=True)
class ReputationChange:
    # None for the author of anonymized content; such a change is skipped.
    member_id: uuid.UUID | None
    reason: ReputationReason
    target: str
    # Negative to reverse earlier events.
    quantity: int = 1


def apply_reputation_changes(*changes: ReputationChange) -> None:
    """Pass all changes of a transaction in one call, so that members are locked in id order."""
    members = lock_members({change.member_id for change in changes if change.member_id})
    for change in changes:
        if change.member_id is not None and change.quantity != 0:
            append_event(members[change.member_id], change)


def append_event(member: Member, change: ReputationChange) -> None:
    points = max(calculate_points(change), -member.reputation)
    member.reputation += points
    db.session.add(
        ReputationEvent(
            member_id=member.id,
            reason=change.reason,
            target=change.target,
            quantity=change.quantity,
            points=points,
            created_at=get_current_time(),
        )
    )
    if points > 0:
        grant_badges(member)


def calculate_points(change: ReputationChange) -> int:
    """A refund returns what was deducted, which the floor can make less than the penalty."""
    if change.reason is ReputationReason.HIDDEN_PENALTY and change.quantity < 0:
        return -sum_applied_points(change)
    return POINTS_BY_REASON[change.reason] * change.quantity


def sum_applied_points(change: ReputationChange) -> int:
    query = select(func.sum(ReputationEvent.points)).where(
        ReputationEvent.member_id == change.member_id,
        ReputationEvent.reason == change.reason,
        ReputationEvent.target == change.target,
    )
    return db.session.scalar(query) or 0
