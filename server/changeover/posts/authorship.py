"""The checks that creating, editing and deleting share between posts and comments."""

import uuid
from datetime import datetime

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.errors import ConflictError, ForbiddenError
from changeover.members.models import Member
from changeover.posts.models import Content, ContentModel, ContentStatus


def reserve_content_id(
    model: type[ContentModel], content_id: uuid.UUID, author: Member
) -> ContentModel | None:
    """Lock `content_id` and return the item that an earlier attempt created with it, if any."""
    acquire_transaction_lock(f"content:{content_id}")
    content = db.session.get(model, content_id)
    if content is not None and not content.is_authored_by(author):
        raise ConflictError(f"id={content_id} is already in use", field="id")
    return content


def check_rules_accepted(member: Member) -> None:
    if member.rules_accepted_at is None:
        raise ForbiddenError("Accept the community rules first.", field="rulesAccepted")


def check_author(content: Content, member: Member) -> None:
    if not content.is_authored_by(member):
        raise ForbiddenError("Only the author can do that.")


def check_editable(content: Content, member: Member, now: datetime) -> None:
    check_author(content, member)
    if content.status is not ContentStatus.VISIBLE:
        raise ConflictError(f"You can’t edit this, because it has been {content.status}.")
    if now >= content.edit_deadline:
        raise ConflictError("You can only edit in the first 24 hours.")


def get_edit_deadline(content: Content, viewer: Member | None, now: datetime) -> datetime | None:
    """Return None if `viewer` cannot edit `content` at `now`."""
    is_open = content.status is ContentStatus.VISIBLE and now < content.edit_deadline
    return content.edit_deadline if is_open and content.is_authored_by(viewer) else None
