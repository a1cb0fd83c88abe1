import enum
import uuid
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from changeover.core.database import Base
from changeover.core.media_urls import build_media_url
from changeover.members.models import Member

EDIT_WINDOW = timedelta(hours=24)
POLL_DURATION = timedelta(days=7)


class PostType(enum.StrEnum):
    STORY = "story"
    POLL = "poll"


class ContentStatus(enum.StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    DELETED = "deleted"


class Content(Base):
    """A post or comment. Deletion keeps the row, so that a late retry cannot create it again."""

    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL")
    )
    body: Mapped[str]
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.VISIBLE)
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    # Set exactly while `status` is HIDDEN.
    hidden_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[Member | None]:
        return relationship(Member)

    @property
    def ledger_target(self) -> str:
        """Includes the type, because clients choose ids and can reuse one across both tables."""
        return f"{type(self).__name__.lower()}:{self.id}"

    @property
    def edit_deadline(self) -> datetime:
        return self.created_at + EDIT_WINDOW

    def is_authored_by(self, member: Member | None) -> bool:
        return member is not None and self.author_id == member.id


ContentModel = TypeVar("ContentModel", bound=Content)


class Post(Content):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "score", "created_at", "id"),
        Index(None, "author_id", "created_at", "id", postgresql_include=["status"]),
        Index(None, "hidden_at", "id", postgresql_where=text("hidden_at IS NOT NULL")),
        CheckConstraint("comment_count >= 0 AND score >= 0", name="counters_not_negative"),
    )

    type: Mapped[PostType]
    title: Mapped[str]
    image_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    linked_article_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("articles.id", ondelete="SET NULL"), index=True
    )
    # The number of visible comments.
    comment_count: Mapped[int] = mapped_column(default=0)
    # The number of upvotes.
    score: Mapped[int] = mapped_column(default=0)

    poll_options: Mapped[list["PollOption"]] = relationship(
        order_by="PollOption.sort_order", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def image_urls(self) -> list[str]:
        return [build_media_url(media_id) for media_id in self.image_ids]

    @property
    def poll_option_texts(self) -> list[str]:
        return [option.text for option in self.poll_options]

    @property
    def poll_vote_count(self) -> int:
        return sum(option.vote_count for option in self.poll_options)

    @property
    def poll_closes_at(self) -> datetime:
        return self.created_at + POLL_DURATION

    def is_poll_closed(self, now: datetime) -> bool:
        return now >= self.poll_closes_at


class Comment(Content):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id"),
        Index(None, "author_id", "created_at", "id", postgresql_include=["status"]),
        Index(None, "hidden_at", "id", postgresql_where=text("hidden_at IS NOT NULL")),
    )

    post_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))

    post: Mapped[Post] = relationship()


class PollOption(Base):
    __tablename__ = "poll_options"
    __table_args__ = (CheckConstraint("vote_count >= 0", name="vote_count_not_negative"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    post_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    sort_order: Mapped[int]
    text: Mapped[str]
    vote_count: Mapped[int] = mapped_column(default=0)


class PollVote(Base):
    __tablename__ = "poll_votes"
    __table_args__ = (UniqueConstraint("member_id", "post_id"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    post_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    # Null after the voter's account is deleted, so that a closed poll keeps its totals.
    member_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL")
    )
    option_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("poll_options.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]


class Upvote(Base):
    __tablename__ = "upvotes"

    member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    post_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
