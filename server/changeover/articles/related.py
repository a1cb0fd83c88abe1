"""Finds the articles about a match."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import func, select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article
from changeover.articles.schemas import ArticleSchema
from changeover.articles.serialization import load_article_schemas
from changeover.core.database import db
from changeover.core.dependencies import get_current_time

RELATED_ARTICLE_COUNT = 10
MAX_TIME_FROM_MATCH = timedelta(days=3)


def list_related_articles(
    side_a_topic_ids: Collection[str],
    side_b_topic_ids: Collection[str],
    match_time: datetime,
    content_filter: ContentFilter,
) -> list[ArticleSchema]:
    """Return one unblocked article per cluster: those about both sides first, then the newest."""
    reference_time = min(match_time, get_current_time())
    has_side_a = Article.topic_ids.overlap(list(side_a_topic_ids))
    has_side_b = Article.topic_ids.overlap(list(side_b_topic_ids))
    order = [(has_side_a & has_side_b).desc(), Article.published_at.desc(), Article.id.desc()]
    candidates = (
        select(
            Article.id,
            func.rank().over(order_by=order).label("overall_rank"),
            func.rank().over(order_by=order, partition_by=Article.cluster_id).label("cluster_rank"),
        )
        .where(has_side_a | has_side_b, content_filter.build_unblocked_condition())
        .where(Article.published_at >= reference_time - MAX_TIME_FROM_MATCH)
        .where(Article.published_at <= reference_time + MAX_TIME_FROM_MATCH)
        .subquery()
    )
    article_ids = db.session.scalars(
        select(candidates.c.id)
        .where(candidates.c.cluster_rank == 1)
        .order_by(candidates.c.overall_rank)
        .limit(RELATED_ARTICLE_COUNT)
    ).all()
    return load_article_schemas(article_ids, content_filter)
