import json

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from changeover.core.receipts import InvalidReceiptError, PurchaseStatus, StoreUnavailableError
from changeover.purchases.stores.google_play import (
    GooglePlayClient,
    GooglePlaySettings,
    compute_transaction_id,
)
from tests.support.signing_keys import encode_private_key

TOKEN = "purchase.token-1"
BASE_PATH = "/androidpublisher/v3/applications/com.example.changeover/purchases"
PURCHASE_ROUTE = ("GET", f"{BASE_PATH}/products/remove_ads/tokens/{TOKEN}")
ACKNOWLEDGE_ROUTE = ("POST", f"{PURCHASE_ROUTE[1]}:acknowledge")
OAUTH_ROUTE = ("POST", "/token")


@pytest.fixture(scope="module")
def private_key():
    return encode_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048))


@pytest.fixture
def store(store_server, http_client, private_key, tmp_path):
    service_account = {
        "client_email": "service@example.com",
        "private_key": private_key,
        "token_uri": f"{store_server.url}/token",
    }
    path = tmp_path / "service-account.json"
    path.write_text(json.dumps(service_account))
    store_server.responses[OAUTH_ROUTE] = (200, {"access_token": "access", "expires_in": 3600})
    store_server.responses[ACKNOWLEDGE_ROUTE] = (200, {})
    settings = GooglePlaySettings(package_name="com.example.changeover", service_account_file=path)
    return GooglePlayClient(settings, http_client, store_server.url)


def publish_purchase(store_server, **overrides):
    defaults = {"purchaseState": 0, "acknowledgementState": 0}
    store_server.responses[PURCHASE_ROUTE] = (200, defaults | overrides)


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [(0, PurchaseStatus.ACTIVE), (1, PurchaseStatus.REVOKED), (2, PurchaseStatus.PENDING)],
)
def test_purchase_state_selects_status(store, store_server, state, expected_status):
    publish_purchase(store_server, purchaseState=state)

    assert store.verify_receipt(TOKEN).status is expected_status


def test_api_request_has_oauth_access_token(store, store_server):
    publish_purchase(store_server)

    store.verify_receipt(TOKEN)

    assert store_server.authorizations[PURCHASE_ROUTE] == "Bearer access"


@pytest.mark.parametrize(
    ("overrides", "is_acknowledged"),
    [({}, True), ({"acknowledgementState": 1}, False), ({"purchaseState": 2}, False)],
)
def test_only_new_paid_purchase_is_acknowledged(store, store_server, overrides, is_acknowledged):
    publish_purchase(store_server, **overrides)

    store.verify_receipt(TOKEN)

    assert (ACKNOWLEDGE_ROUTE in store_server.authorizations) is is_acknowledged


@pytest.mark.parametrize(
    "response",
    [
        (400, {}),
        (410, {}),
        (404, {"error": {"errors": [{"reason": "purchaseTokenNotFound"}]}}),
        (200, {"purchaseState": 0, "productId": "other"}),
    ],
)
def test_forged_or_wrong_product_token_is_refused(store, store_server, response):
    store_server.responses[PURCHASE_ROUTE] = response

    with pytest.raises(InvalidReceiptError):
        store.verify_receipt(TOKEN)


@pytest.mark.parametrize("receipt", ["fake:active:1", f"{TOKEN}?a=1", f"x/../{TOKEN}", ".."])
def test_malformed_token_is_refused_without_api_request(store, store_server, receipt):
    with pytest.raises(InvalidReceiptError):
        store.verify_receipt(receipt)

    assert store_server.authorizations == {}


@pytest.mark.parametrize(
    ("route", "response"),
    [
        (OAUTH_ROUTE, (400, {"error": "invalid_grant"})),
        (PURCHASE_ROUTE, (401, {})),
        (PURCHASE_ROUTE, (404, {"error": {"errors": [{"reason": "applicationNotFound"}]}})),
        (PURCHASE_ROUTE, (503, {})),
        (PURCHASE_ROUTE, (200, {})),
        (ACKNOWLEDGE_ROUTE, (503, {})),
    ],
)
def test_api_failure_is_store_outage(store, store_server, route, response):
    publish_purchase(store_server)
    store_server.responses[route] = response

    with pytest.raises(StoreUnavailableError) as error:
        store.verify_receipt(TOKEN)

    assert TOKEN not in str(error.value)


def test_refund_check_reads_every_page(store, store_server):
    first_page = {
        "voidedPurchases": [{"purchaseToken": "unknown"}],
        "tokenPagination": {"nextPageToken": "2"},
    }
    last_page = {"voidedPurchases": [{"purchaseToken": TOKEN}]}
    store_server.responses["GET", f"{BASE_PATH}/voidedpurchases"] = (200, first_page)
    store_server.responses["GET", f"{BASE_PATH}/voidedpurchases?token=2"] = (200, last_page)
    voided_id = compute_transaction_id(TOKEN)

    revoked_ids = store.find_revoked_ids([compute_transaction_id("active"), voided_id])

    assert list(revoked_ids) == [voided_id]
