"""Collects everything that is stored about a member."""

from datetime import datetime

from changeover.accounts.blocks import load_blocked_members
from changeover.core.dependencies import get_current_time
from changeover.core.schemas import ResponseSchema
from changeover.feedback import member_data as feedback_data
from changeover.feedback.schemas import FeedbackSchema
from changeover.media import member_data as media_data
from changeover.media.schemas import ExportedMediaSchema
from changeover.members.models import Member
from changeover.members.schemas import AccountSchema, MemberSummarySchema
from changeover.moderation import member_data as moderation_data
from changeover.moderation.schemas import ReportsExportSchema
from changeover.notifications import member_data as notifications_data
from changeover.posts import member_data as posts_data
from changeover.posts.export_schemas import PostsExportSchema
from changeover.preferences.schemas import UserPrefsSchema
from changeover.preferences.service import build_preferences_response, load_preferences
from changeover.purchases import member_data as purchases_data
from changeover.reputation import member_data as reputation_data
from changeover.reputation.schemas import ReputationExportSchema
from changeover.tags import member_data as tags_data
from changeover.tags.schemas import TagsExportSchema


class AccountExportSchema(ResponseSchema):
    exported_at: datetime
    account: AccountSchema
    preferences: UserPrefsSchema
    blocked_members: list[MemberSummarySchema]
    community: PostsExportSchema
    tagging: TagsExportSchema
    moderation: ReportsExportSchema
    reputation: ReputationExportSchema
    media: list[ExportedMediaSchema]
    feedback: list[FeedbackSchema]
    devices: list[notifications_data.ExportedDeviceSchema]
    purchases: list[purchases_data.ExportedPurchaseSchema]


def build_account_export(member: Member) -> AccountExportSchema:
    return AccountExportSchema(
        exported_at=get_current_time(),
        account=member,
        preferences=build_preferences_response(load_preferences(member.id)),
        blocked_members=load_blocked_members(member.id),
        community=posts_data.export_member_data(member.id),
        tagging=tags_data.export_member_data(member.id),
        moderation=moderation_data.export_member_data(member.id),
        reputation=reputation_data.export_member_data(member.id),
        media=media_data.export_member_data(member.id),
        feedback=feedback_data.export_member_data(member.id),
        devices=notifications_data.export_member_data(member.id),
        purchases=purchases_data.export_member_data(member.id),
    )
