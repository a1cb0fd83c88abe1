import uuid
from datetime import datetime

from pydantic import AwareDatetime, Field

from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.members.schemas import MemberSummarySchema
from changeover.moderation.models import ReportStatus, ReportTargetType


class TargetRequest(RequestSchema):
    """A post, a comment or a profile. A profile's `targetId` is its member's id."""

    target_type: ReportTargetType
    target_id: uuid.UUID


class CreateReportRequest(TargetRequest):
    reason: str = Field(min_length=1, max_length=300)


class SuspendMemberRequest(RequestSchema):
    until: AwareDatetime


class ReportSchema(ResponseSchema):
    id: uuid.UUID
    target_type: ReportTargetType
    target_id: uuid.UUID
    reason: str
    status: ReportStatus
    created_at: datetime


class ReportsExportSchema(ResponseSchema):
    reports: list[ReportSchema]


class ModeratedMemberSchema(MemberSummarySchema):
    """`suspendedUntil` can be in the past, for a suspension that has ended."""

    suspended_until: datetime | None


class ReportReasonSchema(ResponseSchema):
    reason: str
    report_count: int


class TextSnapshotSchema(ResponseSchema):
    """A comment has only a body. A profile has only a title, which is its display name."""

    title: str
    body: str
    poll_options: list[str]


class ModerationItemSchema(ResponseSchema):
    """`reportedTexts` holds each distinct version that was reported, oldest first."""

    target_type: ReportTargetType
    target_id: uuid.UUID
    # The post itself, or a comment's post.
    post_id: uuid.UUID | None
    author: ModeratedMemberSchema | None
    current_text: TextSnapshotSchema
    reported_texts: list[TextSnapshotSchema]
    image_urls: list[str]
    hidden_at: datetime | None
    reported_at: datetime | None
    report_count: int
    reasons: list[ReportReasonSchema]


class ModerationPageSchema(ResponseSchema):
    items: list[ModerationItemSchema]
    next_cursor: str | None
