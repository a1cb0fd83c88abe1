import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class ArticleTag(Base):
    """One member's application of a topic to an article."""

    __tablename__ = "article_tags"
    __table_args__ = (
        UniqueConstraint("article_id", "topic_id", "member_id"),
        Index(None, "member_id", "created_at"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    article_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("articles.id", ondelete="CASCADE"))
    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id", ondelete="CASCADE"))
    # Null for an accepted tag whose member deleted their account.
    member_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL")
    )
    created_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
