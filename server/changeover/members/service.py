import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import NotFoundError
from changeover.members.display_names import assign_generated_name
from changeover.members.models import Member

NOT_FOUND_MESSAGE = "This account no longer exists."


def load_member(member_id: uuid.UUID) -> Member:
    member = db.session.get(Member, member_id)
    if member is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return member


def lock_member(member_id: uuid.UUID) -> Member:
    return lock_members({member_id})[member_id]


def lock_members(member_ids: set[uuid.UUID]) -> dict[uuid.UUID, Member]:
    """Reload the rows and lock them until the transaction ends, in id order to avoid deadlocks."""
    members = db.session.scalars(
        select(Member)
        .where(Member.id.in_(member_ids))
        .order_by(Member.id)
        # FOR NO KEY UPDATE does not conflict with inserts of rows that reference the member.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    if len(members) < len(member_ids):
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return {member.id: member for member in members}


def find_member_by_email(email: str) -> Member | None:
    return db.session.scalar(select(Member).where(Member.email == email.lower()))


def register_member(email: str) -> Member:
    member = Member(email=email.lower(), created_at=get_current_time())
    assign_generated_name(member)
    db.session.add(member)
    db.session.flush()
    return member
