"""A member's blocks of other members."""

import uuid
from collections.abc import Sequence

from sqlalchemy import delete, func, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import InvalidInputError
from changeover.members.models import Member, MemberBlock
from changeover.members.service import lock_members

MAX_BLOCK_COUNT = 200


def load_blocked_members(member_id: uuid.UUID) -> Sequence[Member]:
    return db.session.scalars(
        select(Member)
        .join(MemberBlock, MemberBlock.blocked_member_id == Member.id)
        .where(MemberBlock.member_id == member_id)
        .order_by(MemberBlock.created_at.desc(), Member.id)
    ).all()


def is_member_blocked(member_id: uuid.UUID, blocked_member_id: uuid.UUID) -> bool:
    return db.session.get(MemberBlock, (member_id, blocked_member_id)) is not None


def create_block(member_id: uuid.UUID, blocked_member_id: uuid.UUID) -> None:
    if member_id == blocked_member_id:
        raise InvalidInputError("You can’t block yourself.")
    lock_members({member_id, blocked_member_id})
    if is_member_blocked(member_id, blocked_member_id):
        return
    if count_blocks(member_id) >= MAX_BLOCK_COUNT:
        raise InvalidInputError(
            f"You can block up to {MAX_BLOCK_COUNT} members. Unblock one first."
        )
    db.session.add(
        MemberBlock(
            member_id=member_id, blocked_member_id=blocked_member_id, created_at=get_current_time()
        )
    )


def count_blocks(member_id: uuid.UUID) -> int:
    query = select(func.count()).where(MemberBlock.member_id == member_id)
    return db.session.scalars(query).one()


def delete_block(member_id: uuid.UUID, blocked_member_id: uuid.UUID) -> None:
    db.session.execute(
        delete(MemberBlock).filter_by(member_id=member_id, blocked_member_id=blocked_member_id)
    )
