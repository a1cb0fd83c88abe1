import enum
import unicodedata
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, validates

from changeover.core.database import Base
from changeover.core.media_urls import build_media_url


def build_display_name_key(display_name: str) -> str:
    """Fold case in Python, because PostgreSQL's lower() depends on the database's locale."""
    return unicodedata.normalize("NFKC", display_name).casefold()


class MemberRole(enum.StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class Member(Base):
    __tablename__ = "members"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    display_name_key: Mapped[str] = mapped_column(unique=True)
    has_generated_name: Mapped[bool] = mapped_column(default=False)
    # The id of a media row. A foreign key would form a cycle with media.uploader_id.
    avatar_id: Mapped[uuid.UUID | None]
    reputation: Mapped[int] = mapped_column(default=0)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    created_at: Mapped[datetime]
    rules_accepted_at: Mapped[datetime | None]
    suspended_until: Mapped[datetime | None]

    @property
    def is_moderator(self) -> bool:
        return self.role is MemberRole.MODERATOR

    @property
    def avatar_url(self) -> str | None:
        return build_media_url(self.avatar_id) if self.avatar_id else None

    @property
    def rate_limit_key(self) -> str:
        """Not the id, which deleting the account and signing in again would change."""
        return self.email

    @validates("display_name")
    def update_display_name_key(self, _attribute: str, display_name: str) -> str:
        self.display_name_key = build_display_name_key(display_name)
        return display_name


class MemberBlock(Base):
    __tablename__ = "member_blocks"

    member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
