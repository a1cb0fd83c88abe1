"""Selects the digest's articles and videos."""

import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, Select, any_, distinct, func, select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article, ArticleKind, Cluster
from changeover.articles.schemas import ArticleSchema
from changeover.core.database import db
from changeover.feed.cards import FeedCriteria, build_card
from changeover.feed.entries import load_clusters
from changeover.feed.serialization import serialize_cards

ARTICLE_COUNT = 5
VIDEO_COUNT = 2
MAX_VIDEO_CANDIDATES = 500
# The most covered clusters usually have this share of the tenth largest one's size, despite blocks.
REFERENCE_CLUSTER_INDEX = 9
MIN_SIZE_PERCENT = 80

SOURCE_COUNT = func.count(distinct(Article.source_id))
NEWEST_TIME = func.max(Article.published_at)


def list_most_covered_articles(
    since: datetime, now: datetime, content_filter: ContentFilter
) -> list[ArticleSchema]:
    query = (
        select_cluster_ids(since, content_filter)
        .having(func.bool_or(Article.kind == ArticleKind.ARTICLE))
        .order_by(SOURCE_COUNT.desc(), build_follow_order(content_filter), NEWEST_TIME.desc())
        .limit(ARTICLE_COUNT)
    )
    cluster_ids = db.session.scalars(restrict_to_large_clusters(query, since)).all()
    if len(cluster_ids) < ARTICLE_COUNT:
        cluster_ids = db.session.scalars(query).all()
    return load_cards(cluster_ids, FeedCriteria(content_filter, now, ArticleKind.ARTICLE))


def restrict_to_large_clusters(query: Select[uuid.UUID], since: datetime) -> Select[uuid.UUID]:
    """Select a prefix of the result of `query`, reading the articles of only a few clusters.

    A cluster with `min_count` sources has at least as many articles, so none of those is omitted.
    """
    recent_clusters = select(Cluster.id).where(Cluster.updated_at >= since)
    min_count = (
        recent_clusters.with_only_columns(Cluster.article_count * MIN_SIZE_PERCENT // 100)
        .order_by(Cluster.article_count.desc())
        .offset(REFERENCE_CLUSTER_INDEX)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    large_clusters = recent_clusters.where(Cluster.article_count >= min_count)
    # With IN, the planner cannot estimate the row count and reads every article of the period.
    is_large = Article.cluster_id == any_(func.array(large_clusters.scalar_subquery()))
    return query.where(is_large).having(min_count <= SOURCE_COUNT)


def list_top_videos(
    since: datetime, now: datetime, content_filter: ContentFilter
) -> list[ArticleSchema]:
    is_video = Article.kind == ArticleKind.VIDEO
    oldest_candidate_time = (
        select(Article.published_at)
        .where(is_video, Article.published_at >= since, content_filter.build_unblocked_condition())
        .order_by(Article.published_at.desc())
        .offset(MAX_VIDEO_CANDIDATES - 1)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    query = (
        select_cluster_ids(since, content_filter)
        .where(is_video, Article.published_at >= func.coalesce(oldest_candidate_time, since))
        .order_by(build_follow_order(content_filter), SOURCE_COUNT.desc(), NEWEST_TIME.desc())
        .limit(VIDEO_COUNT)
    )
    cluster_ids = db.session.scalars(query).all()
    return load_cards(cluster_ids, FeedCriteria(content_filter, now, ArticleKind.VIDEO))


def select_cluster_ids(since: datetime, content_filter: ContentFilter) -> Select[uuid.UUID]:
    return (
        select(Article.cluster_id)
        .where(Article.published_at >= since, content_filter.build_unblocked_condition())
        .group_by(Article.cluster_id)
    )


def build_follow_order(content_filter: ContentFilter) -> ColumnElement[bool]:
    """Order the clusters that have a followed topic first."""
    return func.bool_or(Article.topic_ids.overlap(list(content_filter.followed_topic_ids))).desc()


def load_cards(cluster_ids: Sequence[uuid.UUID], criteria: FeedCriteria) -> list[ArticleSchema]:
    clusters = load_clusters(Cluster.id.in_(cluster_ids))
    cards = [build_card(clusters.get(cluster_id, []), criteria) for cluster_id in cluster_ids]
    return serialize_cards([card for card in cards if card is not None])
