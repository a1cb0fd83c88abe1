"""The interface to the stores that sell ad removal."""

import enum
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from typing import Protocol


class PurchaseStore(enum.StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class PurchaseStatus(enum.StrEnum):
    ACTIVE = "active"
    PENDING = "pending"
    REVOKED = "revoked"


@dataclass(frozen=True)
class StoreTransaction:
    # Equal for every receipt of one purchase.
    id: str
    status: PurchaseStatus


class InvalidReceiptError(Exception):
    """The store did not issue the receipt for this app's ad-removal product."""


class StoreUnavailableError(Exception):
    """The store gave no verdict, so the receipt may be valid."""


class StoreNotConfiguredError(StoreUnavailableError):
    """The server has no credentials for the store."""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, store: PurchaseStore, receipt: str) -> StoreTransaction:
        """Return the current state, or raise `InvalidReceiptError` or `StoreUnavailableError`."""

    def find_revoked_ids(
        self, store: PurchaseStore, transaction_ids: Collection[str]
    ) -> Iterator[str]:
        """Yield the revoked ones among `transaction_ids`, or raise `StoreUnavailableError`."""
