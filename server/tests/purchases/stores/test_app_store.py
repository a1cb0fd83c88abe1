import time

import jwt
import pytest

from changeover.core.clock import SystemClock
from changeover.core.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    StoreTransaction,
    StoreUnavailableError,
)
from changeover.purchases.stores.app_store import API_URLS, AppStoreClient, AppStoreSettings
from tests.support.app_store_chain import CertificateChain
from tests.support.signing_keys import decode_jwt, generate_signing_key, write_key_file

BUNDLE_ID = "com.example.changeover"
CHAIN = CertificateChain()
API_KEY = generate_signing_key()
TRANSACTION_ROUTE = ("GET", "/Production/inApps/v1/transactions/100")


def build_claims(**overrides):
    defaults = {
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": "remove_ads",
        "transactionId": "100",
        "originalTransactionId": "100",
        "signedDate": int(time.time() * 1000),
    }
    return defaults | overrides


def publish_transaction(store_server, **overrides):
    """Make the API list a transaction, and return its receipt."""
    claims = build_claims(**overrides)
    receipt = CHAIN.sign_transaction(claims)
    path = f"/{claims['environment']}/inApps/v1/transactions/{claims['originalTransactionId']}"
    store_server.responses["GET", path] = (200, {"signedTransactionInfo": receipt})
    return receipt


@pytest.fixture
def store(store_server, http_client, tmp_path):
    root_certificate_file = tmp_path / "root.cer"
    root_certificate_file.write_bytes(CHAIN.certificates["root"])
    settings = AppStoreSettings(
        bundle_id=BUNDLE_ID,
        apple_id=1,
        issuer_id="issuer",
        key_id="KEY1",
        key_file=write_key_file(API_KEY, tmp_path),
        root_certificate_file=root_certificate_file,
    )
    api_urls = {environment: f"{store_server.url}/{environment.value}" for environment in API_URLS}
    return AppStoreClient(settings, http_client, SystemClock(), api_urls)


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_valid_receipt_is_active(store, store_server, environment):
    transaction = store.verify_receipt(publish_transaction(store_server, environment=environment))

    assert transaction == StoreTransaction(f"{environment}:100", PurchaseStatus.ACTIVE)


def test_restored_receipt_has_original_transaction_id(store, store_server):
    receipt = publish_transaction(store_server, transactionId="101")

    assert store.verify_receipt(receipt).id == "Production:100"


def test_api_request_is_signed_with_api_key(store, store_server):
    store.verify_receipt(publish_transaction(store_server))

    token = store_server.authorizations[TRANSACTION_ROUTE].removeprefix("Bearer ")
    claims = decode_jwt(token, API_KEY, audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer", BUNDLE_ID)


def test_receipt_signed_before_refund_is_revoked(store, store_server):
    receipt = publish_transaction(store_server)

    publish_transaction(store_server, revocationDate=1)

    assert store.verify_receipt(receipt).status is PurchaseStatus.REVOKED


INVALID_RECEIPTS = {
    "untrusted_root": CertificateChain().sign_transaction(build_claims()),
    "wrong_signing_key": CHAIN.sign_transaction(build_claims(), generate_signing_key()),
    "unsigned": jwt.encode(build_claims(), None, "none"),
    "xcode_environment": CHAIN.sign_transaction(build_claims(environment="Xcode")),
    "wrong_app": CHAIN.sign_transaction(build_claims(bundleId="com.example.other")),
    "wrong_product": CHAIN.sign_transaction(build_claims(productId="other")),
    "development_fake": "fake:active:100",
    "not_ascii": "🎾.🎾.🎾",
}


@pytest.mark.parametrize("receipt", INVALID_RECEIPTS.values(), ids=INVALID_RECEIPTS)
def test_invalid_receipt_is_refused_without_api_request(store, store_server, receipt):
    publish_transaction(store_server)

    with pytest.raises(InvalidReceiptError):
        store.verify_receipt(receipt)

    assert store_server.authorizations == {}


@pytest.mark.parametrize(
    "response", [(401, {}), (404, {}), (500, {}), (200, {}), (200, {"signedTransactionInfo": "x"})]
)
def test_api_failure_is_store_outage(store, store_server, response):
    store_server.responses[TRANSACTION_ROUTE] = response

    with pytest.raises(StoreUnavailableError):
        store.verify_receipt(CHAIN.sign_transaction(build_claims()))


def test_refund_check_finds_only_revoked_transactions(store, store_server):
    publish_transaction(store_server, originalTransactionId="1")
    publish_transaction(store_server, originalTransactionId="3", revocationDate=1)

    revoked_ids = store.find_revoked_ids(["Production:1", "Production:2", "Production:3"])

    assert list(revoked_ids) == ["Production:3"]
