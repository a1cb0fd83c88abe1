import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class Preferences(Base):
    """A member has no row until the first write."""

    __tablename__ = "preferences"
    # Finds a player's followers.
    __table_args__ = (Index(None, "followed_topic_ids", postgresql_using="gin"),)

    member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    followed_topic_ids: Mapped[list[str]] = mapped_column(default=list)
    blocked_topic_ids: Mapped[list[str]] = mapped_column(default=list)
    blocked_source_ids: Mapped[list[str]] = mapped_column(default=list)
    notify_prominent: Mapped[bool] = mapped_column(default=False)
    notify_match_start: Mapped[bool] = mapped_column(default=False)
    notify_match_result: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
