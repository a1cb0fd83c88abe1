import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class ReputationReason(enum.StrEnum):
    POST = "post"
    COMMENT = "comment"
    TAG_ACCEPTED = "tag_accepted"
    UPVOTE_RECEIVED = "upvote_received"
    HIDDEN_PENALTY = "hidden_penalty"


class ReputationEvent(Base):
    """A row of the append-only ledger. A member's `points` sum to `Member.reputation`."""

    __tablename__ = "reputation_events"
    __table_args__ = (Index(None, "member_id", "reason"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    member_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    reason: Mapped[ReputationReason]
    # "post:{id}", "comment:{id}" or "tag:{id}".
    target: Mapped[str]
    # The number of occurrences of `reason`; negative for a reversal.
    quantity: Mapped[int]
    # The points that were applied after the floor at 0.
    points: Mapped[int]
    created_at: Mapped[datetime]


class MemberBadge(Base):
    __tablename__ = "member_badges"

    member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    badge_id: Mapped[str] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]
