import uuid

from changeover.core.schemas import ResponseSchema
from changeover.members.models import MemberRole


class MemberSummarySchema(ResponseSchema):
    """What anyone may see of a member."""

    id: uuid.UUID
    display_name: str
    avatar_url: str | None
    reputation: int
    role: MemberRole
