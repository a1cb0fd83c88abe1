"""Loads and saves the state of clusters."""

import uuid
from collections.abc import Collection, Mapping

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    any_,
    case,
    cast,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert

from changeover.articles.models import Article, Cluster
from changeover.core.database import build_uuid_array, db
from changeover.core.dependencies import get_current_time
from changeover.ingest.clustering.assignment import ClusterMember, ClusterState
from changeover.ingest.clustering.documents import load_documents
from changeover.ingest.clustering.index import Document
from changeover.ingest.clustering.lead import select_lead
from changeover.ingest.clustering.models import ArticleFeatures

INSERTED_COLUMNS = ("id", "lead_article_id", "article_count", "updated_at")
UPDATED_COLUMNS = ("lead_article_id", "article_count", "updated_at", "transaction_id")


MembersByCluster = dict[uuid.UUID, list[ClusterMember]]


class ClusterLoader:
    """Loads a cluster's members a second time only if another transaction has changed it."""

    def __init__(self, known_documents: Mapping[uuid.UUID, Document]) -> None:
        self.known_documents = known_documents
        self.transaction_ids: dict[uuid.UUID, int] = {}
        self.members: MembersByCluster = {}

    def load_clusters_of_articles(self, article_ids: Collection[uuid.UUID]) -> list[ClusterState]:
        query = (
            select(Cluster.id, Cluster.transaction_id)
            .join(Article)
            .where(build_id_condition(Article.id, article_ids))
            .distinct()
        )
        transaction_ids = dict(db.session.execute(query).all())
        changed_ids = dict(transaction_ids.items() - self.transaction_ids.items()).keys()
        self.transaction_ids = transaction_ids
        self.members |= load_members(changed_ids, self.known_documents)
        return build_states(
            {cluster_id: self.members[cluster_id] for cluster_id in transaction_ids}
        )


def load_clusters(cluster_ids: Collection[uuid.UUID]) -> list[ClusterState]:
    return build_states(load_members(cluster_ids, known_documents={}))


def load_members(
    cluster_ids: Collection[uuid.UUID], known_documents: Mapping[uuid.UUID, Document]
) -> MembersByCluster:
    """Order members oldest first. An article is not a member until its features are stored."""
    rows = db.session.execute(
        select(Article.id, Article.cluster_id, Article.image_url.is_not(None))
        .where(build_id_condition(Article.cluster_id, cluster_ids))
        .order_by(Article.published_at)
    ).all()
    loaded_documents = {}
    if missing_ids := [article_id for article_id, *_ in rows if article_id not in known_documents]:
        is_missing = build_id_condition(ArticleFeatures.article_id, missing_ids)
        loaded_documents = {item.article_id: item for item in load_documents(is_missing)}
    members: MembersByCluster = {cluster_id: [] for cluster_id in cluster_ids}
    for article_id, cluster_id, has_image in rows:
        if document := known_documents.get(article_id) or loaded_documents.get(article_id):
            members[cluster_id].append(ClusterMember(document, has_image))
    return members


def build_id_condition(
    column: SQLColumnExpression[uuid.UUID], ids: Collection[uuid.UUID]
) -> ColumnElement[bool]:
    """The subquery hides the count of `ids`, which with stale statistics causes a table scan."""
    array = build_uuid_array(ids)
    return column == any_(cast(select(array).scalar_subquery(), array.type))


def build_states(members_by_cluster: MembersByCluster) -> list[ClusterState]:
    return [
        ClusterState(cluster_id, is_stored=True, members=members.copy())
        for cluster_id, members in members_by_cluster.items()
        if members
    ]


def save_clusters(clusters: Collection[ClusterState]) -> None:
    if not clusters:
        return
    lead_ids = (select_lead(cluster.members).document.article_id for cluster in clusters)
    rows = select(
        func.unnest(build_uuid_array(cluster.id for cluster in clusters)),
        func.unnest(build_uuid_array(lead_ids)),
        func.unnest(cast([len(cluster.members) for cluster in clusters], ARRAY(Integer))),
        literal(get_current_time()),
    )
    statement = insert(Cluster).from_select(INSERTED_COLUMNS, rows)
    new_values = {name: statement.excluded[name] for name in UPDATED_COLUMNS}
    db.session.execute(
        statement.on_conflict_do_update(index_elements=[Cluster.id], set_=new_values)
    )
    survivor_ids = {
        merged_id: cluster.id for cluster in clusters for merged_id in cluster.merged_ids
    }
    if survivor_ids:
        save_merges(survivor_ids)


def save_merges(survivor_ids: Mapping[uuid.UUID, uuid.UUID]) -> None:
    """Clusters merged earlier are redirected too, so any id resolves in one step."""
    db.session.execute(
        update(Article)
        .where(Article.cluster_id.in_(survivor_ids))
        .values(cluster_id=case(survivor_ids, value=Article.cluster_id))
    )
    merged_id = func.coalesce(Cluster.merged_into_id, Cluster.id)
    db.session.execute(
        update(Cluster)
        .where(Cluster.id.in_(survivor_ids) | Cluster.merged_into_id.in_(survivor_ids))
        .values(
            merged_into_id=case(survivor_ids, value=merged_id),
            lead_article_id=None,
            article_count=0,
            updated_at=get_current_time(),
        )
    )
