"""The purchases in a member's data export."""

import uuid
from datetime import datetime

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.receipts import PurchaseStatus, PurchaseStore
from changeover.core.schemas import ResponseSchema
from changeover.purchases.models import Purchase


class ExportedPurchaseSchema(ResponseSchema):
    store: PurchaseStore
    status: PurchaseStatus
    verified_at: datetime


def export_member_data(member_id: uuid.UUID) -> list[ExportedPurchaseSchema]:
    purchases = db.session.scalars(
        select(Purchase).where(Purchase.member_id == member_id).order_by(Purchase.verified_at)
    )
    return [ExportedPurchaseSchema.model_validate(purchase) for purchase in purchases]
