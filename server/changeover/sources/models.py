import enum
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class SourceKind(enum.StrEnum):
    WEB = "web"
    VIDEO = "video"


class Source(Base):
    __tablename__ = "sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    kind: Mapped[SourceKind]
    feed_url: Mapped[str] = mapped_column(unique=True)
    logo_url: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)


class PollState(Base):
    """The outcome of a source's polls. The first poll creates the row."""

    __tablename__ = "poll_states"

    source_id: Mapped[str] = mapped_column(
        ForeignKey("sources.id", ondelete="CASCADE"), primary_key=True
    )
    # The validators and SHA-256 digest of the last document whose entries were stored.
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]
    body_hash: Mapped[str | None]
    # Consecutive 304 responses.
    not_modified_count: Mapped[int] = mapped_column(default=0)
    # No request is sent before this time, which comes from a Retry-After header.
    retry_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
    # Consecutive failed polls.
    error_count: Mapped[int] = mapped_column(default=0)
