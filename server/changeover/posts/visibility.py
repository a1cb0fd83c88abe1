"""Decides which posts and comments a viewer can read. A signed-out viewer is None."""

import uuid

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, false, select, true

from changeover.core.database import db
from changeover.core.errors import ConflictError
from changeover.members.models import Member, MemberBlock
from changeover.posts.errors import PostNotFoundError
from changeover.posts.locks import lock_post
from changeover.posts.models import Comment, Content, ContentStatus, Post

# A deleted post stays as "[removed]" while it has comments.
IS_REMOVED_POST = (Post.status == ContentStatus.DELETED) & (Post.comment_count > 0)


def is_unblocked(
    author_id: SQLColumnExpression[uuid.UUID | None] | uuid.UUID, viewer: Member | None
) -> ColumnElement[bool]:
    """Pass a UUID as `author_id` in a query for one author.

    With the column, PostgreSQL estimates one result and sorts all of that author's rows.
    """
    if viewer is None:
        return true()
    return ~exists().where(
        MemberBlock.member_id == viewer.id, MemberBlock.blocked_member_id == author_id
    )


def is_visible_or_own(model: type[Content], viewer: Member | None) -> ColumnElement[bool]:
    is_own = false() if viewer is None else model.author_id == viewer.id
    is_hidden = model.status == ContentStatus.HIDDEN
    return (model.status == ContentStatus.VISIBLE) | (is_hidden & is_own)


def is_post_listed(viewer: Member | None) -> ColumnElement[bool]:
    """The Community feed omits a hidden post even for its author."""
    return ((Post.status == ContentStatus.VISIBLE) | IS_REMOVED_POST) & is_unblocked(
        Post.author_id, viewer
    )


def is_post_readable(viewer: Member | None) -> ColumnElement[bool]:
    return (is_visible_or_own(Post, viewer) | IS_REMOVED_POST) & is_unblocked(
        Post.author_id, viewer
    )


def is_comment_readable(viewer: Member | None) -> ColumnElement[bool]:
    """The caller also checks the comment's post."""
    return is_visible_or_own(Comment, viewer) & is_unblocked(Comment.author_id, viewer)


def get_readable_post(post_id: uuid.UUID, viewer: Member | None) -> Post:
    post = db.session.scalar(select(Post).where(Post.id == post_id, is_post_readable(viewer)))
    if post is None:
        raise PostNotFoundError
    return post


def lock_visible_post(post_id: uuid.UUID, member: Member) -> Post:
    """Lock a post on which `member` can comment or vote."""
    lock_post(post_id)
    post = get_readable_post(post_id, member)
    if post.status is not ContentStatus.VISIBLE:
        raise ConflictError("This post is closed to comments and votes.")
    return post
