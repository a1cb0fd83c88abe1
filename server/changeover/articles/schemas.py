import uuid
from datetime import datetime

from changeover.articles.models import ArticleKind
from changeover.core.schemas import ResponseSchema
from changeover.topics.models import Surface


class SourceSummarySchema(ResponseSchema):
    id: str
    name: str
    logo_url: str | None


class ArticleSchema(ResponseSchema):
    """An article. Both counts cover the articles of its cluster that the caller has not blocked."""

    id: uuid.UUID
    source_id: str
    source: SourceSummarySchema
    cluster_id: uuid.UUID
    kind: ArticleKind
    title: str
    excerpt: str
    url: str
    image_url: str | None
    video_url: str | None
    duration_sec: int | None
    topic_ids: list[str]
    # The surface of the article's tournament topic. It selects the fallback artwork.
    surface: Surface | None
    published_at: datetime
    article_count: int
    source_count: int
