import uuid

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.receipts import PurchaseStatus, PurchaseStore
from changeover.purchases.models import Purchase


def create_purchase(member, **overrides):
    defaults = {
        "store": PurchaseStore.APP_STORE,
        "transaction_id": uuid.uuid4().hex,
        "status": PurchaseStatus.ACTIVE,
        "verified_at": get_current_time(),
    }
    purchase = Purchase(member_id=member.id, **defaults | overrides)
    db.session.add(purchase)
    db.session.flush()
    return purchase
