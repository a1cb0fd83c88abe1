"""The Article and Full Coverage responses."""

import uuid

from sqlalchemy import select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Cluster
from changeover.articles.serialization import load_article_schemas
from changeover.articles.service import NOT_FOUND_MESSAGE, resolve_cluster
from changeover.core.database import db
from changeover.core.errors import NotFoundError
from changeover.feed.entries import load_clusters, select_best_entry
from changeover.feed.schemas import ArticleDetailSchema, ClusterSchema
from changeover.topics.models import Topic


def get_article_detail(article_id: uuid.UUID, content_filter: ContentFilter) -> ArticleDetailSchema:
    articles = load_article_schemas([article_id], content_filter)
    if not articles:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    article = articles[0]
    topics = db.session.scalars(select(Topic).where(Topic.id.in_(article.topic_ids)))
    ordered_topics = sorted(topics, key=lambda topic: article.topic_ids.index(topic.id))
    return ArticleDetailSchema(**dict(article), topics=ordered_topics)


def get_cluster_detail(cluster_id: uuid.UUID, content_filter: ContentFilter) -> ClusterSchema:
    cluster = resolve_cluster(cluster_id)
    entries = [
        entry
        for entry in load_clusters(Cluster.id == cluster.id).get(cluster.id, [])
        if content_filter.is_unblocked(entry.source_id, entry.topic_ids)
    ]
    return ClusterSchema(
        id=cluster.id,
        lead_article_id=select_best_entry(entries).id if entries else None,
        article_count=len(entries),
        source_count=len({entry.source_id for entry in entries}),
        updated_at=cluster.updated_at,
        articles=load_article_schemas([entry.id for entry in entries], content_filter),
    )
