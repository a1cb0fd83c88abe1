"""Lists comments."""

import uuid

from sqlalchemy import Select, select
from sqlalchemy.orm import selectinload

from changeover.core.pagination import Page, PageQuery
from changeover.members.models import Member
from changeover.posts.keyset import load_content_page
from changeover.posts.models import Comment
from changeover.posts.request_schemas import CommentListQuery, CommentSort
from changeover.posts.visibility import (
    get_readable_post,
    is_comment_readable,
    is_post_readable,
    is_unblocked,
    is_visible_or_own,
)


def select_comments() -> Select[Comment]:
    return select(Comment).options(selectinload(Comment.author))


def list_post_comments(
    post_id: uuid.UUID, viewer: Member | None, query: CommentListQuery
) -> Page[Comment]:
    post = get_readable_post(post_id, viewer)
    statement = select_comments().where(Comment.post_id == post.id, is_comment_readable(viewer))
    return load_content_page(Comment, statement, query, descending=query.sort is CommentSort.NEWEST)


def list_member_comments(
    member_id: uuid.UUID, viewer: Member | None, query: PageQuery
) -> Page[Comment]:
    """Members also get their own comments on posts that they cannot open, to delete them."""
    statement = select_comments().where(
        Comment.author_id == member_id,
        is_visible_or_own(Comment, viewer),
        is_unblocked(member_id, viewer),
    )
    if viewer is None or viewer.id != member_id:
        statement = statement.join(Comment.post).where(is_post_readable(viewer))
    return load_content_page(Comment, statement, query)
