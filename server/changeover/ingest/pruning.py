"""Deletes expired articles. Their deduplication keys remain."""

import uuid
from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, select

from changeover.articles.models import Article, Cluster
from changeover.core.config import get_settings
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.ingest.clustering.service import acquire_clustering_lock, refresh_clusters
from changeover.posts.models import Post
from changeover.tags.models import ArticleTag

BATCH_SIZE = 1_000


def prune_articles(batch_size: int = BATCH_SIZE) -> int:
    """Return the number of deleted articles. Commits each batch, so that polls can proceed."""
    cutoff = get_current_time() - timedelta(days=get_settings().article_retention_days)
    total_count = 0
    while True:
        deleted_count = delete_expired_articles(cutoff, batch_size)
        db.session.commit()
        if deleted_count == 0:
            return total_count
        total_count += deleted_count


def delete_expired_articles(cutoff: datetime, batch_size: int) -> int:
    acquire_clustering_lock()
    is_expired = build_expiry_condition(cutoff)
    article_ids = db.session.scalars(
        select(Article.id).where(is_expired).limit(batch_size).with_for_update(skip_locked=True)
    ).all()
    # The condition is repeated, because a post or tag can commit before the rows are locked.
    cluster_ids = db.session.scalars(
        delete(Article).where(Article.id.in_(article_ids), is_expired).returning(Article.cluster_id)
    ).all()
    refresh_clusters(set(cluster_ids) - delete_empty_clusters(cluster_ids))
    return len(cluster_ids)


def build_expiry_condition(cutoff: datetime) -> ColumnElement[bool]:
    return and_(
        # Implied by the next condition, but this column is the one that orders the table's index.
        Article.published_at < cutoff,
        Article.ingested_at < cutoff,
        ~exists().where(Post.linked_article_id == Article.id),
        ~exists().where(ArticleTag.article_id == Article.id),
    )


def delete_empty_clusters(cluster_ids: Collection[uuid.UUID]) -> set[uuid.UUID]:
    is_empty = ~exists().where(Article.cluster_id == Cluster.id)
    statement = delete(Cluster).where(Cluster.id.in_(cluster_ids), is_empty).returning(Cluster.id)
    return set(db.session.scalars(statement))
