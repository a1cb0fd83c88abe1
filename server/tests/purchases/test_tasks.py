from changeover.core.database import db
from changeover.core.dependencies import get_dependencies
from changeover.core.receipts import PurchaseStore
from changeover.purchases.service import is_ad_free
from changeover.purchases.stores.verifier import StoreReceiptVerifier
from changeover.purchases.tasks import revoke_refunded_purchases
from tests.factories.members import create_member
from tests.factories.purchases import create_purchase
from tests.support.dependencies import replace_dependencies


class RevokingStoreClient:
    def find_revoked_ids(self, transaction_ids):
        yield from transaction_ids


def run_refund_check():
    db.session.commit()
    revoke_refunded_purchases.delay()


def test_refund_check_revokes_only_refunded_purchase(app):
    refunded, kept = create_purchase(create_member()), create_purchase(create_member())
    get_dependencies().receipt_verifier.revoked_ids.add(refunded.transaction_id)

    run_refund_check()

    assert (is_ad_free(refunded.member_id), is_ad_free(kept.member_id)) == (False, True)


def test_outage_of_one_store_does_not_stop_check_of_other(app):
    verifier = StoreReceiptVerifier({PurchaseStore.GOOGLE_PLAY: RevokingStoreClient()})
    replace_dependencies(app, receipt_verifier=verifier)
    unchecked = create_purchase(create_member(), store=PurchaseStore.APP_STORE)
    refunded = create_purchase(create_member(), store=PurchaseStore.GOOGLE_PLAY)

    run_refund_check()

    assert (is_ad_free(unchecked.member_id), is_ad_free(refunded.member_id)) == (True, False)
