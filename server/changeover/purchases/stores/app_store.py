"""Verifies StoreKit 2 transactions."""

from collections.abc import Collection, Iterator, Mapping
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path

import httpx
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from cryptography import x509
from pydantic import FilePath, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from changeover.core.clock import Clock
from changeover.core.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    StoreTransaction,
    StoreUnavailableError,
)
from changeover.core.signing import SigningKeyFile, load_signing_key, sign_jwt
from changeover.purchases.stores import transport
from changeover.purchases.stores.verifier import AD_REMOVAL_PRODUCT_ID

# In the order of trial. App Review buys in the sandbox with the release app.
API_URLS = {
    Environment.PRODUCTION: "https://api.storekit.apple.com",
    Environment.SANDBOX: "https://api.storekit-sandbox.apple.com",
}
JWT_LIFETIME = timedelta(minutes=5)


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_", env_ignore_empty=True)

    bundle_id: str
    apple_id: int
    issuer_id: str
    key_id: str
    key_file: SigningKeyFile
    root_certificate_file: FilePath

    @field_validator("root_certificate_file")
    @classmethod
    def check_certificate(cls, path: Path) -> Path:
        try:
            x509.load_der_x509_certificate(path.read_bytes())
        except (OSError, ValueError) as error:
            raise ValueError(f"path={path} must be a readable certificate in DER format") from error
        return path


class TransactionInfoResponse(transport.StoreResponse):
    signed_transaction_info: str


class AppStoreClient:
    """A transaction id has the form `{environment}:{originalTransactionId}`."""

    def __init__(
        self,
        settings: AppStoreSettings,
        http_client: httpx.Client,
        clock: Clock,
        api_urls: Mapping[Environment, str] = API_URLS,
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._api_urls = api_urls
        self._key = load_signing_key(settings.key_file)
        self._verifiers = {
            environment: SignedDataVerifier(
                root_certificates=[settings.root_certificate_file.read_bytes()],
                # Online checks refuse an old receipt once its signing certificate has expired.
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.apple_id,
            )
            for environment in api_urls
        }

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        # A receipt that was signed before a refund stays valid, so the API decides the status.
        transaction = self._fetch_transaction(self._decode_transaction(receipt).id)
        if transaction is None:
            raise StoreUnavailableError("the API does not list the signed transaction yet")
        return transaction

    def find_revoked_ids(self, transaction_ids: Collection[str]) -> Iterator[str]:
        for transaction_id in transaction_ids:
            transaction = self._fetch_transaction(transaction_id)
            if transaction is not None and transaction.status is PurchaseStatus.REVOKED:
                yield transaction_id

    def _decode_transaction(self, signed_transaction: str) -> StoreTransaction:
        for environment, verifier in self._verifiers.items():
            try:
                payload = verifier.verify_and_decode_signed_transaction(signed_transaction)
            except VerificationException as error:
                if error.status is VerificationStatus.INVALID_ENVIRONMENT:
                    continue
                raise InvalidReceiptError(f"verification status={error.status.name}") from error
            if payload.productId != AD_REMOVAL_PRODUCT_ID:
                raise InvalidReceiptError(f"unexpected productId={payload.productId!r}")
            status = PurchaseStatus.REVOKED if payload.revocationDate else PurchaseStatus.ACTIVE
            return StoreTransaction(f"{environment.value}:{payload.originalTransactionId}", status)
        raise InvalidReceiptError("environment must be Production or Sandbox")

    def _fetch_transaction(self, transaction_id: str) -> StoreTransaction | None:
        """Call the API directly, because the library's client has a fixed timeout of 30 s."""
        environment, original_id = transaction_id.split(":")
        url = f"{self._api_urls[Environment(environment)]}/inApps/v1/transactions/{original_id}"
        response = transport.send_request(self._http_client, "GET", url, self._create_jwt())
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        transport.check_success(response)
        body = transport.parse_body(response, TransactionInfoResponse)
        try:
            return self._decode_transaction(body.signed_transaction_info)
        except InvalidReceiptError as error:
            raise StoreUnavailableError(f"the API's transaction is invalid: {error}") from error

    def _create_jwt(self) -> str:
        now = self._clock.get_time()
        claims = {
            "iss": self._settings.issuer_id,
            "bid": self._settings.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + JWT_LIFETIME,
        }
        return sign_jwt(claims, self._key, self._settings.key_id)
