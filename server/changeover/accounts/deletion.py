"""Deletes an account within the caller's transaction."""

from changeover.auth.codes import delete_code
from changeover.core.database import acquire_transaction_lock, db
from changeover.feedback import member_data as feedback_data
from changeover.media import member_data as media_data
from changeover.members.models import Member
from changeover.members.service import lock_member
from changeover.moderation import member_data as moderation_data
from changeover.notifications import member_data as notifications_data
from changeover.posts import member_data as posts_data
from changeover.posts.locks import lock_community_writes
from changeover.tags import member_data as tags_data


def delete_member(member: Member, *, erase_content: bool) -> None:
    """Run each feature's own rules. Foreign keys then delete or unlink the remaining rows."""
    # Two members can share rows, such as blocks and reports, so deletions run one at a time.
    acquire_transaction_lock("account_deletion")
    # The order of these calls is the lock order of `posts.locks`.
    lock_community_writes(member)
    tags_data.delete_member_data(member.id)
    posts_data.delete_member_data(member.id, erase_content=erase_content)
    lock_member(member.id)
    delete_code(member.email)
    moderation_data.delete_member_data(member.id)
    notifications_data.delete_member_data(member.id)
    feedback_data.delete_member_data(member.id)
    media_data.delete_member_data(member)
    db.session.delete(member)
