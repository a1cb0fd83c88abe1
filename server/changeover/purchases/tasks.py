import logging
from datetime import timedelta

from celery import shared_task

from changeover.core.database import db
from changeover.core.dependencies import get_dependencies
from changeover.core.receipts import PurchaseStore, StoreUnavailableError
from changeover.purchases import service

REVOKE_TASK_NAME = "purchases.revoke_refunded_purchases"
TASK_INTERVALS = {REVOKE_TASK_NAME: timedelta(days=1)}

logger = logging.getLogger(__name__)


@shared_task(name=REVOKE_TASK_NAME)
def revoke_refunded_purchases() -> None:
    """Detect refunds of purchases whose phone no longer verifies them."""
    for store in PurchaseStore:
        try:
            revoke_store_purchases(store)
        except StoreUnavailableError as error:
            logger.error("refund check of store=%s stopped: %s", store, error)


def revoke_store_purchases(store: PurchaseStore) -> None:
    active_ids = service.list_active_transaction_ids(store)
    # No transaction stays open during the requests to the store.
    db.session.commit()
    if not active_ids:
        return
    for transaction_id in get_dependencies().receipt_verifier.find_revoked_ids(store, active_ids):
        service.revoke_purchase(store, transaction_id)
        db.session.commit()
