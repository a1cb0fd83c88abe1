import enum
import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from changeover.core.database import Base
from changeover.core.push import PushPlatform


class NotificationKind(enum.StrEnum):
    START = "start"
    RESULT = "result"


class PushToken(Base):
    __tablename__ = "push_tokens"
    __table_args__ = (Index(None, "followed_topic_ids", postgresql_using="gin"),)

    # Authorizes changes to the row, so it is never returned or logged.
    device_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    member_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(unique=True)
    public_key: Mapped[str | None]
    auth_secret: Mapped[str | None]
    # "apns", or the host of a Web Push endpoint.
    push_service: Mapped[str]
    time_zone: Mapped[str]
    is_spoiler_free: Mapped[bool]
    # A signed-out reader's preferences. They are empty and false while `member_id` is set.
    followed_topic_ids: Mapped[list[str]]
    notify_prominent: Mapped[bool]
    notify_match_start: Mapped[bool]
    notify_match_result: Mapped[bool]
    updated_at: Mapped[datetime]


class NotificationMessage(Base):
    """The payload of a match's start or result. The row is permanent and prevents a repeat."""

    __tablename__ = "notification_messages"
    __table_args__ = (UniqueConstraint("match_id", "kind"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    match_id: Mapped[uuid.UUID]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    spoiler_free_title: Mapped[str]
    spoiler_free_body: Mapped[str]
    expires_at: Mapped[datetime]


class Notification(Base):
    """One message for one phone. It is pending until a worker sets `claimed_at`."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("device_id", "message_id"),
        Index(None, "due_at", "id", postgresql_where=text("claimed_at IS NULL")),
        Index(None, "member_id", postgresql_where=text("member_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    message_id: Mapped[int] = mapped_column(ForeignKey("notification_messages.id"))
    # Not foreign keys: a concurrent deletion would then fail the score write that inserts the row.
    device_id: Mapped[uuid.UUID]
    member_id: Mapped[uuid.UUID | None]
    push_service: Mapped[str]
    due_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]
    retry_count: Mapped[int] = mapped_column(default=0)

    message: Mapped[NotificationMessage] = relationship(lazy="selectin")
