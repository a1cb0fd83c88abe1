import uuid

from changeover.core.realtime.events import EventType, publish_events
from changeover.core.schemas import ResponseSchema
from changeover.posts.models import Comment


class CommentEventSchema(ResponseSchema):
    """Holds ids only: the app refetches, so hiding and member blocks apply."""

    post_id: uuid.UUID
    comment_id: uuid.UUID


def build_comment_event(post_id: str, comment_id: str) -> CommentEventSchema:
    return CommentEventSchema(post_id=post_id, comment_id=comment_id)


POST_COMMENT_EVENT = EventType("post.comment", "post", build_comment_event)
EVENT_TYPES = [POST_COMMENT_EVENT]


def publish_comment_change(*comments: Comment) -> None:
    publish_events(POST_COMMENT_EVENT, [(comment.post_id, comment.id) for comment in comments])
