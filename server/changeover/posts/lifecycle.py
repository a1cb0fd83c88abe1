"""Status changes of posts and comments, with their counters, images, events and reputation.

The caller holds the post's lock and has checked permissions.
"""

from collections.abc import Sequence

from sqlalchemy import delete

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.media.service import delete_media, publish_media, restrict_media
from changeover.posts.events import publish_comment_change
from changeover.posts.models import Comment, Content, ContentStatus, Post, Upvote
from changeover.posts.signals import content_deleted
from changeover.reputation.models import ReputationReason
from changeover.reputation.service import ReputationChange, apply_reputation_changes

REMOVED_TITLE = "[removed]"


def build_reputation_change(
    content: Content, reason: ReputationReason, quantity: int = 1
) -> ReputationChange:
    return ReputationChange(content.author_id, reason, content.ledger_target, quantity)


def add_post(post: Post) -> None:
    db.session.add(post)
    db.session.flush()
    apply_reputation_changes(build_reputation_change(post, ReputationReason.POST))


def add_comment(comment: Comment) -> None:
    db.session.add(comment)
    comment.post.comment_count += 1
    db.session.flush()
    apply_reputation_changes(build_reputation_change(comment, ReputationReason.COMMENT))
    publish_comment_change(comment)


def hide_content(content: Content) -> None:
    if content.status is not ContentStatus.VISIBLE:
        return
    apply_reputation_changes(build_reputation_change(content, ReputationReason.HIDDEN_PENALTY))
    set_status(content, ContentStatus.HIDDEN)
    if isinstance(content, Post):
        restrict_media(content.image_ids)
    elif isinstance(content, Comment):
        publish_comment_change(content)


def restore_content(content: Content) -> None:
    if content.status is not ContentStatus.HIDDEN:
        return
    apply_reputation_changes(build_reputation_change(content, ReputationReason.HIDDEN_PENALTY, -1))
    set_status(content, ContentStatus.VISIBLE)
    if isinstance(content, Post):
        publish_media(content.image_ids)
    elif isinstance(content, Comment):
        publish_comment_change(content)


def erase_posts(posts: Sequence[Post]) -> None:
    posts = [post for post in posts if post.status is not ContentStatus.DELETED]
    changes = [build_reputation_change(post, ReputationReason.POST, -1) for post in posts]
    changes += [
        build_reputation_change(post, ReputationReason.UPVOTE_RECEIVED, -post.score)
        for post in posts
    ]
    apply_reputation_changes(*changes)
    delete_media([media_id for post in posts for media_id in post.image_ids])
    post_ids = [post.id for post in posts]
    db.session.execute(delete(Upvote).where(Upvote.post_id.in_(post_ids)))
    for post in posts:
        post.title = REMOVED_TITLE
        post.image_ids = []
        post.linked_article_id = None
        post.poll_options = []
        post.score = 0
        mark_deleted(post)
    content_deleted.send(Post, ids=post_ids)


def erase_comments(comments: Sequence[Comment]) -> None:
    comments = [comment for comment in comments if comment.status is not ContentStatus.DELETED]
    apply_reputation_changes(
        *(build_reputation_change(comment, ReputationReason.COMMENT, -1) for comment in comments)
    )
    for comment in comments:
        mark_deleted(comment)
    publish_comment_change(*comments)
    content_deleted.send(Comment, ids=[comment.id for comment in comments])


def mark_deleted(content: Content) -> None:
    content.body = ""
    content.edited_at = None
    set_status(content, ContentStatus.DELETED)


def set_status(content: Content, status: ContentStatus) -> None:
    if isinstance(content, Comment):
        if status is ContentStatus.VISIBLE:
            content.post.comment_count += 1
        elif content.status is ContentStatus.VISIBLE:
            content.post.comment_count -= 1
    content.status = status
    content.hidden_at = get_current_time() if status is ContentStatus.HIDDEN else None
