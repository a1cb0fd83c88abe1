import logging
import uuid
from collections.abc import Sequence

from sqlalchemy import exists, select, update

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.dependencies import get_current_time, get_dependencies
from changeover.core.errors import InvalidInputError, ServiceUnavailableError
from changeover.core.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    PurchaseStore,
    StoreNotConfiguredError,
    StoreTransaction,
    StoreUnavailableError,
)
from changeover.members.service import lock_member
from changeover.purchases.models import Purchase

STORE_NAMES = {PurchaseStore.APP_STORE: "the App Store", PurchaseStore.GOOGLE_PLAY: "Google Play"}

logger = logging.getLogger(__name__)


def verify_receipt(store: PurchaseStore, receipt: str) -> StoreTransaction:
    store_name = STORE_NAMES[store]
    try:
        return get_dependencies().receipt_verifier.verify_receipt(store, receipt)
    except InvalidReceiptError as error:
        logger.info("refused a receipt of store=%s: %s", store, error)
        message = f"We couldn’t confirm this purchase with {store_name}."
        raise InvalidInputError(message, field="receipt") from error
    except StoreNotConfiguredError as error:
        logger.error("cannot verify a receipt: %s", error)
        message = f"Purchases through {store_name} aren’t set up on this server yet."
        raise ServiceUnavailableError(message) from error
    except StoreUnavailableError as error:
        logger.error("store=%s is unavailable: %s", store, error)
        message = f"We couldn’t reach {store_name}. Your purchase is safe. Try again in a moment."
        raise ServiceUnavailableError(message) from error


def record_purchase(
    store: PurchaseStore, transaction: StoreTransaction, member_id: uuid.UUID | None
) -> Purchase:
    """Store the verdict. A member takes over the purchase; a signed-out reader leaves its link."""
    if member_id is not None:
        lock_member(member_id)
    acquire_transaction_lock(f"purchase:{store}:{transaction.id}")
    purchase = db.session.get(Purchase, (store, transaction.id))
    if purchase is None:
        purchase = Purchase(store=store, transaction_id=transaction.id)
        db.session.add(purchase)
    if not is_revocation_final(purchase):
        purchase.status = transaction.status
    if member_id is not None:
        purchase.member_id = member_id
    purchase.verified_at = get_current_time()
    return purchase


def is_revocation_final(purchase: Purchase) -> bool:
    """Apple can reverse a refund. A purchase that Google voided stays revoked."""
    return purchase.store is PurchaseStore.GOOGLE_PLAY and purchase.status is PurchaseStatus.REVOKED


def is_ad_free(member_id: uuid.UUID) -> bool:
    has_active_purchase = exists().where(
        Purchase.member_id == member_id, Purchase.status == PurchaseStatus.ACTIVE
    )
    return db.session.execute(select(has_active_purchase)).scalar_one()


def list_active_transaction_ids(store: PurchaseStore) -> Sequence[str]:
    """Order by the last verification, so that an interrupted check covers the stalest ones."""
    return db.session.scalars(
        select(Purchase.transaction_id)
        .where(Purchase.store == store, Purchase.status == PurchaseStatus.ACTIVE)
        .order_by(Purchase.verified_at)
    ).all()


def revoke_purchase(store: PurchaseStore, transaction_id: str) -> None:
    db.session.execute(
        update(Purchase)
        .where(Purchase.store == store, Purchase.transaction_id == transaction_id)
        .values(status=PurchaseStatus.REVOKED, verified_at=get_current_time())
    )
