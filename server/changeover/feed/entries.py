"""The fields of articles and clusters that ranking needs, small enough to keep in memory."""

import sys
import uuid
from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, select

from changeover.articles.models import Article, ArticleKind, Cluster
from changeover.core.database import db


@dataclass(frozen=True, slots=True)
class ArticleEntry:
    id: uuid.UUID
    transaction_id: int
    source_id: str
    kind: ArticleKind
    topic_ids: tuple[str, ...]
    published_at: datetime
    ingested_at: datetime
    is_lead: bool
    has_image: bool


ClusterEntries = list[ArticleEntry]

ENTRY_QUERY = (
    select(
        Article.id,
        Article.cluster_id,
        Article.transaction_id,
        Article.source_id,
        Article.kind,
        Article.topic_ids,
        Article.published_at,
        Article.ingested_at,
        Article.id.is_not_distinct_from(Cluster.lead_article_id).label("is_lead"),
        Article.image_url.is_not(None).label("has_image"),
    )
    .join_from(Article, Cluster)
    .order_by(Article.published_at.desc(), Article.id.desc())
)


def load_clusters(condition: ColumnElement[bool]) -> dict[uuid.UUID, ClusterEntries]:
    """Return the entries of each cluster that meets `condition`, newest first."""
    clusters = defaultdict(list)
    for row in db.session.execute(ENTRY_QUERY.where(condition)):
        entry = ArticleEntry(
            id=row.id,
            transaction_id=row.transaction_id,
            source_id=sys.intern(row.source_id),
            kind=row.kind,
            topic_ids=tuple(map(sys.intern, row.topic_ids)),
            published_at=row.published_at,
            ingested_at=row.ingested_at,
            is_lead=row.is_lead,
            has_image=row.has_image,
        )
        clusters[row.cluster_id].append(entry)
    return dict(clusters)


def select_best_entry(entries: ClusterEntries) -> ArticleEntry:
    """Prefer the cluster's lead, then an article with an image, then the newest."""
    return max(entries, key=lambda entry: (entry.is_lead, entry.has_image, entry.published_at))
