import enum
import uuid
from datetime import datetime
from types import MappingProxyType

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, Text, column, func
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from changeover.articles.full_text import build_search_vector
from changeover.core.database import Base
from changeover.sources.models import Source

# Every search scans the whole pending list, 4 MB by default. A lower limit slows inserts.
SEARCH_PENDING_LIST_KB = 256


class ArticleKind(enum.StrEnum):
    ARTICLE = "article"
    VIDEO = "video"


class ChangeTrackingMixin:
    # The transaction that last wrote the row, by which web processes find what to reload.
    # SQLAlchemy sets it in every INSERT and UPDATE, but not in ON CONFLICT DO UPDATE.
    transaction_id: Mapped[int] = mapped_column(
        BigInteger, server_default=func.txid_current(), onupdate=func.txid_current(), index=True
    )


class Cluster(ChangeTrackingMixin, Base):
    __tablename__ = "clusters"
    __table_args__ = (Index(None, "article_count", "updated_at"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    lead_article_id: Mapped[uuid.UUID | None]
    article_count: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]
    # A merged cluster keeps its row, so that its id still resolves.
    merged_into_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("clusters.id", ondelete="CASCADE"), index=True
    )


class Article(ChangeTrackingMixin, Base):
    __tablename__ = "articles"
    # Ingest never reads the generated columns, so its INSERT need not return them.
    __mapper_args__ = MappingProxyType({"eager_defaults": False})
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "source_id", "published_at"),
        Index(None, "kind", "published_at"),
        Index(None, "topic_ids", postgresql_using="gin"),
        # One per kind, so that a search of the few videos reads no matching article.
        *(
            Index(
                f"ix_articles_search_vector_{kind}",
                "search_vector",
                postgresql_using="gin",
                postgresql_where=f"kind = '{kind}'",
                postgresql_with={"gin_pending_list_limit": SEARCH_PENDING_LIST_KB},
            )
            for kind in ArticleKind
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    source_id: Mapped[str] = mapped_column(ForeignKey("sources.id"))
    # Deferred, because ingest inserts an article before it takes the lock to save its cluster.
    cluster_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("clusters.id", deferrable=True, initially="DEFERRED"), index=True
    )
    kind: Mapped[ArticleKind]
    title: Mapped[str]
    excerpt: Mapped[str]
    url: Mapped[str]
    image_url: Mapped[str | None]
    video_url: Mapped[str | None]
    duration_sec: Mapped[int | None]
    topic_ids: Mapped[list[str]] = mapped_column(default=list)
    published_at: Mapped[datetime]
    ingested_at: Mapped[datetime]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            build_search_vector(column("title", Text), column("excerpt", Text)),
            persisted=True,
        ),
        deferred=True,
    )

    source: Mapped[Source] = relationship()
