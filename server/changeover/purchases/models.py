import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base
from changeover.core.receipts import PurchaseStatus, PurchaseStore


class Purchase(Base):
    """One store transaction. The receipt itself is not stored."""

    __tablename__ = "purchases"

    store: Mapped[PurchaseStore] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    # The last member to verify the purchase.
    member_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[PurchaseStatus]
    verified_at: Mapped[datetime]
