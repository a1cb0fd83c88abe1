import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.media.schemas import MediaUrl
from changeover.members.display_names import validate_display_name
from changeover.members.schemas import AccountSchema, MemberSummarySchema
from changeover.reputation.schemas import BadgeSchema

DisplayName = Annotated[
    str, Field(min_length=3, max_length=24), AfterValidator(validate_display_name)
]


class ProfileUpdateRequest(RequestSchema):
    """An omitted field keeps its value. A null `avatarUrl` removes the avatar."""

    display_name: DisplayName | None = None
    avatar_url: MediaUrl | None = None
    accept_rules: bool = False


class SignOutRequest(RequestSchema):
    device_id: uuid.UUID | None = Field(
        default=None, description="The phone's push registration, to unlink from the member."
    )


class AccountDeletionQuery(RequestSchema):
    erase_content: bool = Field(
        default=False, description="Also erase the member's posts, comments and their photos."
    )


class MemberActivitySchema(ResponseSchema):
    post_count: int
    comment_count: int
    badges: list[BadgeSchema]


class OwnProfileSchema(AccountSchema, MemberActivitySchema):
    """The signed-in member's account and activity."""


class MemberProfileSchema(MemberSummarySchema, MemberActivitySchema):
    """A member's public profile."""

    created_at: datetime
    is_blocked: bool = Field(description="Whether the viewer has blocked this member.")
    suspended_until: datetime | None = Field(description="Null unless the viewer is a moderator.")


class BlockedMemberListSchema(ResponseSchema):
    items: list[MemberSummarySchema]
