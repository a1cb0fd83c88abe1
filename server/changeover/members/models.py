import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class MemberRole(enum.StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class Member(Base):
    __tablename__ = "members"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    avatar_url: Mapped[str | None]
    reputation: Mapped[int] = mapped_column(default=0)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    created_at: Mapped[datetime]
    rules_accepted_at: Mapped[datetime | None]
    suspended_until: Mapped[datetime | None]

    @property
    def is_moderator(self) -> bool:
        return self.role is MemberRole.MODERATOR


class MemberBlock(Base):
    __tablename__ = "member_blocks"

    member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
