from datetime import timedelta

from apiflask import APIBlueprint

from changeover.auth.sessions import get_optional_member_id
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.rate_limits import RateLimit, consume_rate_limit, get_client_address
from changeover.core.receipts import PurchaseStatus
from changeover.purchases import service
from changeover.purchases.schemas import PurchaseVerificationSchema, VerifyPurchaseRequest

# The route needs no account, and each call uses the store's API quota.
VERIFICATION_RATE_LIMIT = RateLimit(
    "purchase_verification", 60, timedelta(minutes=1), "Too many purchase checks."
)

blueprint = APIBlueprint("purchases", __name__)


@blueprint.post("/purchases/verify")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(VerifyPurchaseRequest, location="json", arg_name="body")
@blueprint.output(PurchaseVerificationSchema)
def verify_purchase(body: VerifyPurchaseRequest) -> PurchaseVerificationSchema:
    """Verify or restore ad removal. An invalid receipt gets 422, and a store outage 503."""
    member_id = get_optional_member_id()
    consume_rate_limit(VERIFICATION_RATE_LIMIT, get_client_address())
    # Also returns the connection to the pool, which a slow store would otherwise exhaust.
    db.session.commit()
    transaction = service.verify_receipt(body.store, body.receipt)
    purchase = service.record_purchase(body.store, transaction, member_id)
    is_ad_free = (
        service.is_ad_free(member_id) if member_id else purchase.status is PurchaseStatus.ACTIVE
    )
    db.session.commit()
    return PurchaseVerificationSchema(status=purchase.status, ad_free=is_ad_free)
