import uuid

from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base


class DeduplicationKey(Base):
    """Marks an entry as seen. The row outlives its article, so a pruned entry cannot return."""

    __tablename__ = "deduplication_keys"

    # A 128-bit hash. PostgreSQL stores and indexes a UUID in 16 bytes.
    key: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # Not a foreign key: the article may have been pruned, or never stored as a duplicate.
    article_id: Mapped[uuid.UUID]
