import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class AuthSession(Base):
    """One signed-in phone. Its id is the token's subject, so deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    member_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The newest code of one email address."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    remaining_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
