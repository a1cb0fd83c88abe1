import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from changeover.core.database import Base
from changeover.sources.models import Source


class ArticleKind(enum.StrEnum):
    ARTICLE = "article"
    VIDEO = "video"


class Cluster(Base):
    __tablename__ = "clusters"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    lead_article_id: Mapped[uuid.UUID | None]
    article_count: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]
    # A merged cluster keeps its row, so that its id still resolves.
    merged_into_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("clusters.id", ondelete="CASCADE"), index=True
    )


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    source_id: Mapped[str] = mapped_column(ForeignKey("sources.id"))
    cluster_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("clusters.id"), index=True)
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

    source: Mapped[Source] = relationship()
