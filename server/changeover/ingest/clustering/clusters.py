"""Loads and saves the state of clusters."""

import uuid
from collections.abc import Collection

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from changeover.articles.models import Article, Cluster
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.ingest.clustering.assignment import ClusterMember, ClusterState
from changeover.ingest.clustering.documents import DOCUMENT_COLUMNS, parse_document
from changeover.ingest.clustering.lead import select_lead
from changeover.ingest.clustering.models import ArticleFeatures

UPDATED_COLUMNS = ("lead_article_id", "article_count", "updated_at", "transaction_id")


def load_clusters(cluster_ids: Collection[uuid.UUID]) -> list[ClusterState]:
    return load_matching_clusters(Article.cluster_id.in_(cluster_ids))


def load_clusters_of_articles(article_ids: Collection[uuid.UUID]) -> list[ClusterState]:
    cluster_ids = select(Article.cluster_id).where(Article.id.in_(article_ids))
    return load_matching_clusters(Article.cluster_id.in_(cluster_ids))


def load_matching_clusters(condition: ColumnElement[bool]) -> list[ClusterState]:
    statement = (
        select(Article.cluster_id, Article.image_url.is_not(None), *DOCUMENT_COLUMNS)
        .join_from(Article, ArticleFeatures)
        .where(condition)
        .order_by(ArticleFeatures.published_at)
    )
    members_by_cluster_id: dict[uuid.UUID, list[ClusterMember]] = {}
    for cluster_id, has_image, article_id, published_at, features in db.session.execute(statement):
        member = ClusterMember(parse_document(article_id, published_at, features), has_image)
        members_by_cluster_id.setdefault(cluster_id, []).append(member)
    return [
        ClusterState(cluster_id, is_stored=True, members=members)
        for cluster_id, members in members_by_cluster_id.items()
    ]


def save_clusters(clusters: Collection[ClusterState]) -> None:
    if not clusters:
        return
    now = get_current_time()
    rows = [
        {
            "id": cluster.id,
            "lead_article_id": select_lead(cluster.members).document.article_id,
            "article_count": len(cluster.members),
            "updated_at": now,
        }
        for cluster in clusters
    ]
    statement = insert(Cluster)
    new_values = {name: statement.excluded[name] for name in UPDATED_COLUMNS}
    upsert = statement.on_conflict_do_update(index_elements=[Cluster.id], set_=new_values)
    # Without RETURNING, SQLAlchemy sends one upsert per row.
    db.session.execute(upsert.returning(Cluster.id), rows)
    for cluster in clusters:
        if cluster.merged_ids:
            save_merge(cluster)


def save_merge(survivor: ClusterState) -> None:
    """Clusters merged earlier are redirected too, so any id resolves in one step."""
    merged_ids = survivor.merged_ids
    db.session.execute(
        update(Article).where(Article.cluster_id.in_(merged_ids)).values(cluster_id=survivor.id)
    )
    db.session.execute(
        update(Cluster)
        .where(Cluster.id.in_(merged_ids) | Cluster.merged_into_id.in_(merged_ids))
        .values(
            merged_into_id=survivor.id,
            lead_article_id=None,
            article_count=0,
            updated_at=get_current_time(),
        )
    )
