import re
from collections.abc import Collection, Iterator

from changeover.core.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    PurchaseStore,
    StoreTransaction,
    StoreUnavailableError,
)

RECEIPT_PATTERN = re.compile(r"fake:(active|pending|revoked|unavailable):([\w-]{1,64})")


class FakeReceiptVerifier:
    """Verifies receipts of the form `fake:{active|pending|revoked|unavailable}:{transaction id}`.

    Adding a transaction id to `revoked_ids` simulates a refund.
    """

    def __init__(self) -> None:
        self.revoked_ids: set[str] = set()

    def verify_receipt(self, store: PurchaseStore, receipt: str) -> StoreTransaction:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError(f"receipt must match {RECEIPT_PATTERN.pattern}")
        status, transaction_id = match.groups()
        if status == "unavailable":
            raise StoreUnavailableError(f"simulated outage of store={store}")
        if transaction_id in self.revoked_ids:
            return StoreTransaction(transaction_id, PurchaseStatus.REVOKED)
        return StoreTransaction(transaction_id, PurchaseStatus(status))

    def find_revoked_ids(
        self, store: PurchaseStore, transaction_ids: Collection[str]
    ) -> Iterator[str]:
        yield from self.revoked_ids.intersection(transaction_ids)
