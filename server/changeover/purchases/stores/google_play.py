"""Verifies Google Play purchase tokens."""

import enum
import functools
import hashlib
import re
from collections.abc import Collection, Iterator
from http import HTTPStatus
from pathlib import Path
from urllib.parse import urlencode

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import FilePath, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from changeover.core.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    StoreTransaction,
    StoreUnavailableError,
)
from changeover.purchases.stores import transport
from changeover.purchases.stores.verifier import AD_REMOVAL_PRODUCT_ID

API_URL = "https://androidpublisher.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so other characters could give one purchase several ids.
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9._-]{0,999}")
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.GONE}
# A 404 with another reason means that the package name is wrong.
TOKEN_NOT_FOUND_REASON = "purchaseTokenNotFound"


class PurchaseState(enum.IntEnum):
    PURCHASED = 0
    CANCELLED = 1
    PENDING = 2


STATUSES_BY_STATE = {
    PurchaseState.PURCHASED: PurchaseStatus.ACTIVE,
    PurchaseState.CANCELLED: PurchaseStatus.REVOKED,
    PurchaseState.PENDING: PurchaseStatus.PENDING,
}


class ProductPurchase(transport.StoreResponse):
    purchase_state: PurchaseState
    acknowledgement_state: bool = False
    product_id: str = AD_REMOVAL_PRODUCT_ID


class VoidedPurchase(transport.StoreResponse):
    purchase_token: str


class TokenPagination(transport.StoreResponse):
    next_page_token: str | None = None


class VoidedPurchasePage(transport.StoreResponse):
    voided_purchases: tuple[VoidedPurchase, ...] = ()
    token_pagination: TokenPagination = TokenPagination()


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_", env_ignore_empty=True)

    package_name: str
    service_account_file: FilePath

    @field_validator("service_account_file")
    @classmethod
    def check_service_account(cls, path: Path) -> Path:
        try:
            load_credentials(path)
        except (OSError, ValueError) as error:
            raise ValueError(f"path={path} must be a readable service account JSON key") from error
        return path


class GooglePlayClient:
    def __init__(
        self, settings: GooglePlaySettings, http_client: httpx.Client, api_url: str = API_URL
    ) -> None:
        self._http_client = http_client
        self._credentials = load_credentials(settings.service_account_file)
        self._url = f"{api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases"

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        if not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError(f"purchase token must match {TOKEN_PATTERN.pattern}")
        path = f"/products/{AD_REMOVAL_PRODUCT_ID}/tokens/{receipt}"
        purchase = parse_product_purchase(self._send_request("GET", path))
        status = STATUSES_BY_STATE[purchase.purchase_state]
        if status is PurchaseStatus.ACTIVE and not purchase.acknowledgement_state:
            # Google refunds a purchase that is not acknowledged within three days.
            transport.check_success(self._send_request("POST", f"{path}:acknowledge"))
        return StoreTransaction(compute_transaction_id(receipt), status)

    def find_revoked_ids(self, transaction_ids: Collection[str]) -> Iterator[str]:
        known_ids = set(transaction_ids)
        for token in self._fetch_voided_tokens():
            if (transaction_id := compute_transaction_id(token)) in known_ids:
                yield transaction_id

    def _fetch_voided_tokens(self) -> Iterator[str]:
        """Yield the tokens that were voided in the last 30 days."""
        query = ""
        while True:
            response = self._send_request("GET", f"/voidedpurchases{query}")
            transport.check_success(response)
            page = transport.parse_body(response, VoidedPurchasePage)
            yield from (purchase.purchase_token for purchase in page.voided_purchases)
            if not page.token_pagination.next_page_token:
                return
            query = "?" + urlencode({"token": page.token_pagination.next_page_token})

    def _send_request(self, method: str, path: str) -> httpx.Response:
        url = f"{self._url}{path}"
        return transport.send_request(self._http_client, method, url, self._get_access_token())

    def _get_access_token(self) -> str:
        if not self._credentials.valid:
            request = functools.partial(Request(), timeout=transport.TIMEOUT_SECONDS)
            try:
                # google-auth does not annotate this method.
                self._credentials.refresh(request)  # type: ignore[no-untyped-call]
            except GoogleAuthError as error:
                raise StoreUnavailableError(f"OAuth token request failed: {error}") from error
        return str(self._credentials.token)


def load_credentials(path: Path) -> Credentials:
    # google-auth does not annotate this method.
    credentials: Credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        path, scopes=[OAUTH_SCOPE]
    )
    return credentials


def parse_product_purchase(response: httpx.Response) -> ProductPurchase:
    if response.status_code in INVALID_TOKEN_STATUSES or (
        response.status_code == HTTPStatus.NOT_FOUND and TOKEN_NOT_FOUND_REASON in response.text
    ):
        raise InvalidReceiptError(f"store answered status={response.status_code}")
    transport.check_success(response)
    purchase = transport.parse_body(response, ProductPurchase)
    if purchase.product_id != AD_REMOVAL_PRODUCT_ID:
        raise InvalidReceiptError(f"unexpected productId={purchase.product_id!r}")
    return purchase


def compute_transaction_id(purchase_token: str) -> str:
    """Hash the token, because it is also the receipt, and a promotion has no order id."""
    return hashlib.sha256(purchase_token.encode()).hexdigest()
