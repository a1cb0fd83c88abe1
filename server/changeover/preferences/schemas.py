import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from changeover.core.schemas import RequestSchema, ResponseSchema, Slug

MAX_ID_COUNT = 200

SlugList = Annotated[list[Slug], Field(max_length=MAX_ID_COUNT)]


class NotificationTogglesRequest(RequestSchema):
    prominent: bool
    match_start: bool
    match_result: bool


class PreferencesRequest(RequestSchema):
    followed_topic_ids: SlugList
    blocked_topic_ids: SlugList
    blocked_source_ids: SlugList
    notify: NotificationTogglesRequest
    updated_at: AwareDatetime
    expected_updated_at: AwareDatetime | None = Field(
        default=None, description="If the stored `updatedAt` differs, the response is 409."
    )


class NotificationTogglesSchema(ResponseSchema):
    prominent: bool
    match_start: bool
    match_result: bool


class UserPrefsSchema(ResponseSchema):
    user_id: uuid.UUID
    followed_topic_ids: list[str]
    blocked_topic_ids: list[str]
    blocked_source_ids: list[str]
    notify: NotificationTogglesSchema
    ad_free: bool
    updated_at: datetime = Field(description="The Unix epoch until the first write.")
