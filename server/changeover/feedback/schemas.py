import uuid
from datetime import datetime

from pydantic import Field

from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.media.schemas import MediaUrl


class FeedbackRequest(RequestSchema):
    id: uuid.UUID
    message: str = Field(min_length=10, max_length=2000)
    screenshot_url: MediaUrl | None = None
    app_version: str = Field(min_length=1, max_length=64)


class FeedbackSchema(ResponseSchema):
    id: uuid.UUID
    member_id: uuid.UUID | None
    message: str
    screenshot_url: str | None
    app_version: str
    created_at: datetime
