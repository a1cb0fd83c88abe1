import uuid
from datetime import datetime

from pydantic import Field

from changeover.core.schemas import ResponseSchema
from changeover.members.models import MemberRole


class MemberSummarySchema(ResponseSchema):
    """What anyone may see of a member."""

    id: uuid.UUID
    display_name: str
    avatar_url: str | None
    reputation: int
    role: MemberRole


class AccountSchema(MemberSummarySchema):
    """What only the member may see."""

    email: str
    created_at: datetime
    has_generated_name: bool = Field(description="True until the member chooses a display name.")
    rules_accepted_at: datetime | None
    suspended_until: datetime | None
