import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class ReportTargetType(enum.StrEnum):
    POST = "post"
    COMMENT = "comment"
    PROFILE = "profile"


class ReportStatus(enum.StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


TargetKey = tuple[ReportTargetType, uuid.UUID]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_id", "target_type", "reporter_id"),
        Index(None, "reporter_id", "created_at"),
        Index(None, "created_at", "id", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[uuid.UUID]
    # Null after the reporter's account is deleted, so that the item still gets its review.
    reporter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL")
    )
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    # The target's TextSnapshotSchema at `created_at`.
    text_snapshot: Mapped[dict[str, object]] = mapped_column(JSONB)
    created_at: Mapped[datetime]

    @property
    def target_key(self) -> TargetKey:
        return self.target_type, self.target_id
