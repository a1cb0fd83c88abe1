from functools import partial

import pytest

from changeover.purchases.routes import VERIFICATION_RATE_LIMIT
from changeover.purchases.schemas import MAX_RECEIPT_LENGTH
from changeover.purchases.service import is_ad_free
from changeover.purchases.stores.verifier import StoreReceiptVerifier
from tests.factories.members import create_auth_headers, create_member
from tests.support.concurrency import run_concurrently
from tests.support.dependencies import replace_dependencies


def verify_purchase(client, member=None, receipt="fake:active:1", store="app_store"):
    headers = create_auth_headers(member) if member else {}
    body = {"store": store, "receipt": receipt}
    return client.post("/purchases/verify", json=body, headers=headers)


def test_purchase_needs_no_account(client):
    assert verify_purchase(client).json == {"status": "active", "adFree": True}


@pytest.mark.parametrize("status", ["active", "pending", "revoked"])
def test_only_active_purchase_upgrades_member(client, status):
    member = create_member()

    response = verify_purchase(client, member, f"fake:{status}:1")

    assert response.json == {"status": status, "adFree": status == "active"}
    assert is_ad_free(member.id) is (status == "active")


@pytest.mark.parametrize("length", [0, 10, MAX_RECEIPT_LENGTH + 1])
def test_invalid_receipt_returns_422(client, length):
    response = verify_purchase(client, receipt="a" * length)

    assert (response.status_code, response.json["field"]) == (422, "receipt")


def test_purchase_moves_to_last_verifying_member(client):
    members = [create_member(), create_member()]

    for member in members:
        verify_purchase(client, member)

    assert [is_ad_free(member.id) for member in members] == [False, True]


def test_concurrent_verifications_upgrade_one_member(app):
    members = [create_member() for _ in range(4)]

    responses = run_concurrently(
        app, [partial(verify_purchase, app.test_client(), member) for member in members]
    )

    assert {response.status_code for response in responses} == {200}
    assert sum(is_ad_free(member.id) for member in members) == 1


def test_signed_out_restore_keeps_member_link(client):
    member = create_member()
    verify_purchase(client, member)

    verify_purchase(client)

    assert is_ad_free(member.id)


def test_refund_revokes_ad_removal(client):
    member = create_member()
    verify_purchase(client, member)

    verify_purchase(client, receipt="fake:revoked:1")

    assert not is_ad_free(member.id)


@pytest.mark.parametrize(
    ("store", "expected_status"), [("app_store", "active"), ("google_play", "revoked")]
)
def test_only_app_store_reverses_refund(client, store, expected_status):
    verify_purchase(client, receipt="fake:revoked:1", store=store)

    assert verify_purchase(client, store=store).json["status"] == expected_status


def test_store_outage_returns_503_and_keeps_purchase(client):
    member = create_member()
    verify_purchase(client, member)

    response = verify_purchase(client, member, "fake:unavailable:1")

    assert response.status_code == 503
    assert is_ad_free(member.id)


def test_unconfigured_store_returns_503_with_cause(app, client):
    replace_dependencies(app, receipt_verifier=StoreReceiptVerifier({}))

    response = verify_purchase(client, store="google_play")

    expected_message = "Purchases through Google Play aren’t set up on this server yet."
    assert (response.status_code, response.json["message"]) == (503, expected_message)


def test_refused_receipts_count_toward_rate_limit(client):
    for _ in range(VERIFICATION_RATE_LIMIT.max_count):
        verify_purchase(client, receipt="forged")

    assert verify_purchase(client).status_code == 429
