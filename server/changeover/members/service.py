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
    """Reload the row and block its update or deletion until the transaction ends."""
    member = db.session.get(
        Member, member_id, populate_existing=True, with_for_update={"key_share": True}
    )
    if member is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return member


def find_member_by_email(email: str) -> Member | None:
    return db.session.scalar(select(Member).where(Member.email == email.lower()))


def register_member(email: str) -> Member:
    member = Member(email=email.lower(), created_at=get_current_time())
    assign_generated_name(member)
    db.session.add(member)
    db.session.flush()
    return member
