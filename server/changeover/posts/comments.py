"""Creates, edits and deletes comments."""

import uuid
from datetime import timedelta

from changeover.core.dependencies import get_current_time
from changeover.core.rate_limits import RateLimit, consume_rate_limit
from changeover.members.models import Member
from changeover.posts import authorship
from changeover.posts.events import publish_comment_change
from changeover.posts.lifecycle import add_comment, erase_comments
from changeover.posts.locks import lock_comment, lock_community_writes
from changeover.posts.models import Comment
from changeover.posts.request_schemas import CreateCommentRequest
from changeover.posts.visibility import lock_visible_post

COMMENT_RATE_LIMIT = RateLimit(
    "comment", 60, timedelta(days=1), "You’ve reached the daily comment limit."
)


def create_comment(author: Member, request: CreateCommentRequest) -> Comment:
    lock_community_writes(author)
    if existing_comment := authorship.reserve_content_id(Comment, request.id, author):
        return existing_comment
    authorship.check_rules_accepted(author)
    consume_rate_limit(COMMENT_RATE_LIMIT, author.rate_limit_key)
    post = lock_visible_post(request.post_id, author)
    comment = Comment(
        id=request.id,
        post=post,
        author_id=author.id,
        body=request.body,
        created_at=get_current_time(),
    )
    add_comment(comment)
    return comment


def edit_comment(member: Member, comment_id: uuid.UUID, body: str) -> Comment:
    lock_community_writes(member)
    comment = lock_comment(comment_id)
    authorship.check_editable(comment, member, get_current_time())
    if comment.body != body:
        comment.body = body
        comment.edited_at = get_current_time()
        publish_comment_change(comment)
    return comment


def delete_comment(member: Member, comment_id: uuid.UUID) -> None:
    lock_community_writes(member)
    comment = lock_comment(comment_id)
    authorship.check_author(comment, member)
    erase_comments([comment])
