"""The community section of an account export."""

import uuid
from datetime import datetime

from changeover.core.schemas import ResponseSchema
from changeover.posts.models import ContentStatus, PostType


class ExportedContentSchema(ResponseSchema):
    id: uuid.UUID
    body: str
    status: ContentStatus
    created_at: datetime
    edited_at: datetime | None


class ExportedPostSchema(ExportedContentSchema):
    type: PostType
    title: str
    image_urls: list[str]
    poll_option_texts: list[str]
    linked_article_id: uuid.UUID | None


class ExportedCommentSchema(ExportedContentSchema):
    post_id: uuid.UUID


class ExportedPollVoteSchema(ResponseSchema):
    post_id: uuid.UUID
    option_id: uuid.UUID
    created_at: datetime


class ExportedUpvoteSchema(ResponseSchema):
    post_id: uuid.UUID
    created_at: datetime


class PostsExportSchema(ResponseSchema):
    posts: list[ExportedPostSchema]
    comments: list[ExportedCommentSchema]
    poll_votes: list[ExportedPollVoteSchema]
    upvotes: list[ExportedUpvoteSchema]
