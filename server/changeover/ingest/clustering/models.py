import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class ArticleFeatures(Base):
    """The clustering features of an article, extracted once at ingestion."""

    __tablename__ = "article_features"

    # Rows are inserted under the clustering lock and never updated, so they commit in this order.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    article_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("articles.id", ondelete="CASCADE"), unique=True
    )
    published_at: Mapped[datetime] = mapped_column(index=True)
    # A `Features` value. PostgreSQL never reads inside it.
    features_json: Mapped[str]
