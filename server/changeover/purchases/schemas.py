from pydantic import Field

from changeover.core.receipts import PurchaseStatus, PurchaseStore
from changeover.core.schemas import RequestSchema, ResponseSchema

# An App Store transaction with its certificate chain has about 6,000 characters.
MAX_RECEIPT_LENGTH = 16_384


class VerifyPurchaseRequest(RequestSchema):
    """`receipt` is StoreKit's `jwsRepresentation` or Google Play's purchase token."""

    store: PurchaseStore
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class PurchaseVerificationSchema(ResponseSchema):
    """`status` describes this receipt. `adFree` also counts the member's other purchases."""

    status: PurchaseStatus
    ad_free: bool
