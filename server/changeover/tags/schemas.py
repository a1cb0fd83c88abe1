import uuid
from datetime import datetime

from changeover.core.schemas import RequestSchema, ResponseSchema, Slug
from changeover.topics.schemas import TopicSchema


class ApplyTagRequest(RequestSchema):
    article_id: uuid.UUID
    topic_id: Slug


class ArticleTagSchema(ResponseSchema):
    """A topic that members applied to an article, with its progress toward acceptance."""

    topic: TopicSchema
    member_count: int
    is_accepted: bool
    has_applied: bool


class ArticleTagListSchema(ResponseSchema):
    """`topicIds` holds the article's current topics, which cannot be tagged."""

    items: list[ArticleTagSchema]
    required_member_count: int
    topic_ids: list[str]


class ExportedTagSchema(ResponseSchema):
    article_id: uuid.UUID
    topic_id: str
    created_at: datetime
    accepted_at: datetime | None


class TagsExportSchema(ResponseSchema):
    tags: list[ExportedTagSchema]
