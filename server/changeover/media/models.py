import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base
from changeover.core.media_urls import build_media_url


class MediaStatus(enum.StrEnum):
    # No record uses it yet. Only its uploader can download it.
    UNATTACHED = "unattached"
    PUBLIC = "public"
    # Only its uploader and moderators can download it.
    RESTRICTED = "restricted"


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (Index(None, "status", "created_at"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # Null for a signed-out reader's upload, and for a post image that outlives its author.
    uploader_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UNATTACHED)
    created_at: Mapped[datetime]

    @property
    def url(self) -> str:
        return build_media_url(self.id)
