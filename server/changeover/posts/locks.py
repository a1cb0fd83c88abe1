"""Every community write and account deletion takes its locks in this order, to avoid deadlocks:

1. the acting member's community lock;
2. the id of the post or comment that it creates;
3. one article row, then tag rows;
4. post rows, in id order; each also guards that post's comments, votes and reports;
5. member rows, in id order;
6. media rows.
"""

import uuid

from sqlalchemy import exists, select

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.errors import UnauthorizedError
from changeover.members.models import Member
from changeover.posts.errors import CommentNotFoundError, PostNotFoundError
from changeover.posts.models import Comment, Post


def lock_community_writes(member: Member) -> None:
    """Serialize the community writes of `member` and the deletion of that account."""
    acquire_transaction_lock(f"community:{member.id}")
    if not db.session.scalar(select(exists().where(Member.id == member.id))):
        raise UnauthorizedError("Sign in to continue.")


def lock_post(post_id: uuid.UUID) -> Post:
    post = db.session.get(Post, post_id, with_for_update=True, populate_existing=True)
    if post is None:
        raise PostNotFoundError
    return post


def lock_comment(comment_id: uuid.UUID) -> Comment:
    comment = db.session.get(Comment, comment_id)
    if comment is None:
        raise CommentNotFoundError
    lock_post(comment.post_id)
    db.session.refresh(comment)
    return comment
