"""Finds the articles about a match."""

import uuid
from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import datetime, timedelta

from sqlalchemy import select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article
from changeover.articles.relevance import select_ids_by_relevance
from changeover.articles.schemas import ArticleSchema
from changeover.articles.serialization import load_article_schemas
from changeover.core.coalescing import coalesce_read
from changeover.core.database import db
from changeover.core.dependencies import get_current_time

RELATED_ARTICLE_COUNT = 10
# Enough for that many clusters of the largest stories.
MAX_CANDIDATE_COUNT = 300
MAX_TIME_FROM_MATCH = timedelta(days=3)


def list_related_articles(
    side_a_topic_ids: Collection[str],
    side_b_topic_ids: Collection[str],
    match_time: datetime,
    content_filter: ContentFilter,
) -> list[ArticleSchema]:
    """Return one unblocked article per cluster: those about both sides first, then the newest."""
    # Follows do not affect the selection, so readers with equal blocks share it.
    blocks = replace(content_filter, followed_topic_ids=frozenset())
    arguments = (tuple(side_a_topic_ids), tuple(side_b_topic_ids), match_time, blocks)
    article_ids = coalesce_read(("related", *arguments), lambda: load_related_ids(*arguments))
    return load_article_schemas(article_ids, content_filter)


def load_related_ids(
    side_a_topic_ids: Collection[str],
    side_b_topic_ids: Collection[str],
    match_time: datetime,
    content_filter: ContentFilter,
) -> Sequence[uuid.UUID]:
    reference_time = min(match_time, get_current_time())
    has_side_a = Article.topic_ids.overlap(list(side_a_topic_ids))
    has_side_b = Article.topic_ids.overlap(list(side_b_topic_ids))
    has_both_sides = (has_side_a & has_side_b).label("has_both_sides")
    candidates = (
        select(Article.id, Article.cluster_id, Article.published_at, has_both_sides)
        .where(Article.topic_ids.overlap([*side_a_topic_ids, *side_b_topic_ids]))
        .where(Article.published_at >= reference_time - MAX_TIME_FROM_MATCH)
        .where(Article.published_at <= reference_time + MAX_TIME_FROM_MATCH)
        .where(content_filter.build_unblocked_condition())
        .order_by(has_both_sides.desc(), Article.published_at.desc())
        .limit(MAX_CANDIDATE_COUNT)
        .subquery()
    )
    query = select_ids_by_relevance(candidates, candidates.c.has_both_sides)
    return db.session.scalars(query.limit(RELATED_ARTICLE_COUNT)).all()
