import enum
import uuid
from datetime import datetime

from changeover.articles.models import ArticleKind
from changeover.articles.schemas import ArticleSchema
from changeover.core.pagination import PageQuery
from changeover.core.schemas import ResponseSchema, Slug
from changeover.topics.schemas import TopicSchema


class FeedSort(enum.StrEnum):
    TOP = "top"
    LATEST = "latest"


class FeedQuery(PageQuery):
    sort: FeedSort = FeedSort.TOP
    kind: ArticleKind | None = None
    topic_id: Slug | None = None
    source_id: Slug | None = None


class FeedPageSchema(ResponseSchema):
    items: list[ArticleSchema]
    next_cursor: str | None


class ArticleDetailSchema(ArticleSchema):
    topics: list[TopicSchema]


class ClusterSchema(ResponseSchema):
    """A cluster without the caller's blocked articles. If none remains, it has no lead."""

    id: uuid.UUID
    lead_article_id: uuid.UUID | None
    article_count: int
    source_count: int
    updated_at: datetime
    articles: list[ArticleSchema]
