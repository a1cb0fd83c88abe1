import uuid
from datetime import datetime

from changeover.articles.schemas import ArticleSchema
from changeover.core.schemas import ResponseSchema
from changeover.members.schemas import MemberSummarySchema
from changeover.posts.models import ContentStatus, PostType


class ContentSchema(ResponseSchema):
    id: uuid.UUID
    # Both are null after the author's account is deleted, and for a deleted item.
    author_id: uuid.UUID | None
    author: MemberSummarySchema | None
    body: str
    status: ContentStatus
    created_at: datetime
    edited_at: datetime | None
    is_own: bool
    # Null unless the viewer can edit the item now.
    editable_until: datetime | None


class PollOptionSchema(ResponseSchema):
    id: uuid.UUID
    text: str
    vote_count: int
    percentage: int


class PollSchema(ResponseSchema):
    options: list[PollOptionSchema]
    vote_count: int
    voted_option_id: uuid.UUID | None
    closes_at: datetime
    is_closed: bool


class PostSchema(ContentSchema):
    """A post as one viewer sees it. `linkedArticle` is null if the viewer's blocks exclude it."""

    type: PostType
    title: str
    image_urls: list[str]
    linked_article_id: uuid.UUID | None
    linked_article: ArticleSchema | None
    poll: PollSchema | None
    comment_count: int
    score: int
    has_upvoted: bool


class PostPageSchema(ResponseSchema):
    items: list[PostSchema]
    next_cursor: str | None


class UpvoteStateSchema(ResponseSchema):
    score: int
    has_upvoted: bool


class DiscussionSchema(ResponseSchema):
    """`postId` is null when no post discusses the cluster yet."""

    post_id: uuid.UUID | None
    comment_count: int


class CommentSchema(ContentSchema):
    post_id: uuid.UUID


class CommentPageSchema(ResponseSchema):
    items: list[CommentSchema]
    next_cursor: str | None


class MemberCommentSchema(CommentSchema):
    """`postTitle` is null when the viewer cannot open the post."""

    post_title: str | None


class MemberCommentPageSchema(ResponseSchema):
    items: list[MemberCommentSchema]
    next_cursor: str | None
