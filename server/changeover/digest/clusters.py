"""Selects the digest's articles and videos."""

import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, Select, distinct, func, select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article, ArticleKind, Cluster
from changeover.articles.schemas import ArticleSchema
from changeover.core.database import db
from changeover.feed.cards import FeedCriteria, build_card
from changeover.feed.entries import load_clusters
from changeover.feed.serialization import serialize_cards

ARTICLE_COUNT = 5
VIDEO_COUNT = 2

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
    return load_cards(query, FeedCriteria(content_filter, now, ArticleKind.ARTICLE))


def list_top_videos(
    since: datetime, now: datetime, content_filter: ContentFilter
) -> list[ArticleSchema]:
    query = (
        select_cluster_ids(since, content_filter)
        .where(Article.kind == ArticleKind.VIDEO)
        .order_by(build_follow_order(content_filter), SOURCE_COUNT.desc(), NEWEST_TIME.desc())
        .limit(VIDEO_COUNT)
    )
    return load_cards(query, FeedCriteria(content_filter, now, ArticleKind.VIDEO))


def select_cluster_ids(since: datetime, content_filter: ContentFilter) -> Select[uuid.UUID]:
    return (
        select(Article.cluster_id)
        .where(Article.published_at >= since, content_filter.build_unblocked_condition())
        .group_by(Article.cluster_id)
    )


def build_follow_order(content_filter: ContentFilter) -> ColumnElement[bool]:
    """Order the clusters that have a followed topic first."""
    return func.bool_or(Article.topic_ids.overlap(list(content_filter.followed_topic_ids))).desc()


def load_cards(query: Select[uuid.UUID], criteria: FeedCriteria) -> list[ArticleSchema]:
    cluster_ids = db.session.scalars(query).all()
    clusters = load_clusters(Cluster.id.in_(cluster_ids))
    cards = [build_card(clusters.get(cluster_id, []), criteria) for cluster_id in cluster_ids]
    return serialize_cards([card for card in cards if card is not None])
