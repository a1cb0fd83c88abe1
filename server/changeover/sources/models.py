import enum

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
