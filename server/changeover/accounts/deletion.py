"""Deletes an account within the caller's transaction."""

import uuid

from changeover.auth.codes import delete_code
from changeover.core.database import db
from changeover.feedback import member_data as feedback_data
from changeover.media import member_data as media_data
from changeover.members.service import lock_member
from changeover.moderation import member_data as moderation_data
from changeover.notifications import member_data as notifications_data
from changeover.posts import member_data as posts_data
from changeover.posts.locks import acquire_exclusive_community_lock
from changeover.tags import member_data as tags_data


def delete_member(member_id: uuid.UUID, *, erase_content: bool) -> None:
    """Run each feature's own rules. Foreign keys then delete or unlink the remaining rows."""
    # Must precede every row lock, or the deletion can deadlock with a community write.
    acquire_exclusive_community_lock()
    member = lock_member(member_id)
    delete_code(member.email)
    moderation_data.delete_member_data(member_id)
    tags_data.delete_member_data(member_id)
    posts_data.delete_member_data(member_id, erase_content=erase_content)
    notifications_data.delete_member_data(member_id)
    feedback_data.delete_member_data(member_id)
    media_data.delete_member_data(member)
    db.session.delete(member)
