"""Every community write takes its locks in this order, which rules out deadlocks:

1. the community lock: shared, or exclusive for an account deletion;
2. the id of the post or comment that it creates;
3. the key of a daily limit;
4. one post row, which also guards that post's comments, votes and reports, or one article row;
5. member rows, in id order;
6. media rows.
"""

import uuid

from sqlalchemy import exists, func, select

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.errors import UnauthorizedError
from changeover.members.models import Member
from changeover.posts.errors import CommentNotFoundError, PostNotFoundError
from changeover.posts.models import Comment, Post

COMMUNITY_LOCK_KEY = "community"


def acquire_shared_community_lock(member: Member) -> None:
    """Wait for any account deletion in progress, which can be that of `member`."""
    lock_id = func.hashtextextended(COMMUNITY_LOCK_KEY, 0)
    db.session.execute(select(func.pg_advisory_xact_lock_shared(lock_id)))
    if not db.session.scalar(select(exists().where(Member.id == member.id))):
        raise UnauthorizedError("Sign in to continue.")


def acquire_exclusive_community_lock() -> None:
    """For an account deletion, which changes a set of posts and members that it cannot predict."""
    acquire_transaction_lock(COMMUNITY_LOCK_KEY)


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
