from collections.abc import Collection, Iterator, Mapping
from typing import Protocol

from changeover.core.receipts import PurchaseStore, StoreNotConfiguredError, StoreTransaction

# The product's id in both stores.
AD_REMOVAL_PRODUCT_ID = "remove_ads"


class StoreClient(Protocol):
    def verify_receipt(self, receipt: str) -> StoreTransaction: ...

    def find_revoked_ids(self, transaction_ids: Collection[str]) -> Iterator[str]: ...


class StoreReceiptVerifier:
    """Passes each receipt to its store's client. An unconfigured store has none."""

    def __init__(self, clients: Mapping[PurchaseStore, StoreClient]) -> None:
        self._clients = clients

    def verify_receipt(self, store: PurchaseStore, receipt: str) -> StoreTransaction:
        return self._get_client(store).verify_receipt(receipt)

    def find_revoked_ids(
        self, store: PurchaseStore, transaction_ids: Collection[str]
    ) -> Iterator[str]:
        return self._get_client(store).find_revoked_ids(transaction_ids)

    def _get_client(self, store: PurchaseStore) -> StoreClient:
        if store not in self._clients:
            raise StoreNotConfiguredError(f"store={store} requires the {store.name}_* settings")
        return self._clients[store]
