from pydantic import EmailStr, Field

from changeover.core.push import PushPlatform
from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.members.models import MemberRole
from dev.smtp import SignInCodeSchema

MAX_AGE_DAYS = 3650


class SignInCodeListSchema(ResponseSchema):
    items: list[SignInCodeSchema]


class LoginSchema(ResponseSchema):
    email: str
    display_name: str
    role: MemberRole


class LoginListSchema(ResponseSchema):
    items: list[LoginSchema]


class DevSessionRequest(RequestSchema):
    email: EmailStr
    role: MemberRole | None = None


class RecordedPushSchema(ResponseSchema):
    token: str
    platform: PushPlatform
    title: str
    body: str
    url: str


class RecordedPushListSchema(ResponseSchema):
    items: list[RecordedPushSchema]


class PostAgeRequest(RequestSchema):
    days: int = Field(ge=0, le=MAX_AGE_DAYS)
