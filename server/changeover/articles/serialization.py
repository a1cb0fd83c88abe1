"""Builds the API representation of articles."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Text, Uuid, any_, bindparam, cast, distinct, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Bundle, aliased

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article
from changeover.articles.schemas import ArticleSchema
from changeover.core.database import db, format_uuid_array
from changeover.sources.models import Source
from changeover.topics.models import Topic

SiblingArticle = aliased(Article, name="sibling_articles")

SURFACE_QUERY = (
    select(Topic.surface)
    .where(Topic.id == any_(Article.topic_ids), Topic.surface.is_not(None))
    .order_by(func.array_position(Article.topic_ids, Topic.id))
    .limit(1)
)
CLUSTER_COUNTS = (
    select(
        func.count().label("article_count"),
        func.count(distinct(SiblingArticle.source_id)).label("source_count"),
    )
    .where(SiblingArticle.cluster_id == Article.cluster_id)
    .where(ContentFilter().build_unblocked_condition(SiblingArticle))
    .lateral()
)
ARTICLE_QUERY = (
    select(
        *(column for column in Article.__table__.c if column.name in ArticleSchema.model_fields),
        Bundle("source", Source.id, Source.name, Source.logo_url),
        SURFACE_QUERY.label("surface"),
        CLUSTER_COUNTS,
    )
    .join_from(Article, Source)
    .join(CLUSTER_COUNTS, true())
    .where(Article.id == any_(cast(bindparam("article_ids", type_=Text), ARRAY(Uuid))))
)


def load_article_schemas(
    article_ids: Sequence[uuid.UUID], content_filter: ContentFilter
) -> list[ArticleSchema]:
    """Return the articles in the order of `article_ids`, in one query, omitting unknown ids.

    `content_filter` applies to the counts only: a blocked article is still returned.
    """
    parameters = content_filter.build_parameters() | {"article_ids": format_uuid_array(article_ids)}
    result = db.session.execute(ARTICLE_QUERY, parameters)
    # Pydantic reads a dict much faster than the attributes of a row.
    column_names = list(result.keys())
    records = (dict(zip(column_names, row, strict=True)) for row in result)
    schemas = {
        record["id"]: ArticleSchema.model_validate(record, by_alias=False, by_name=True)
        for record in records
    }
    return [schemas[article_id] for article_id in article_ids if article_id in schemas]
