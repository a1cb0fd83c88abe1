"""Reads and edits profiles."""

from changeover.accounts.blocks import is_member_blocked
from changeover.accounts.schemas import (
    MemberActivitySchema,
    MemberProfileSchema,
    OwnProfileSchema,
    ProfileUpdateRequest,
)
from changeover.core.access import AccessLevel, check_member_permissions
from changeover.core.dependencies import get_current_time
from changeover.media.avatars import set_avatar
from changeover.members.display_names import rename_member
from changeover.members.models import Member
from changeover.members.schemas import AccountSchema, MemberSummarySchema
from changeover.members.service import lock_member
from changeover.posts.member_data import count_comments, count_posts
from changeover.reputation.badges import list_badges


def build_own_profile(member: Member) -> OwnProfileSchema:
    account = AccountSchema.model_validate(member)
    return OwnProfileSchema(**dict(account), **dict(load_activity(member)))


def build_member_profile(member: Member, viewer: Member | None) -> MemberProfileSchema:
    return MemberProfileSchema(
        **dict(MemberSummarySchema.model_validate(member)),
        **dict(load_activity(member)),
        created_at=member.created_at,
        is_blocked=viewer is not None and is_member_blocked(viewer.id, member.id),
        suspended_until=member.suspended_until if viewer and viewer.is_moderator else None,
    )


def load_activity(member: Member) -> MemberActivitySchema:
    return MemberActivitySchema(
        post_count=count_posts(member.id),
        comment_count=count_comments(member.id),
        badges=list_badges(member),
    )


def update_profile(member: Member, request: ProfileUpdateRequest) -> None:
    lock_member(member.id)
    has_avatar_change = "avatar_url" in request.model_fields_set
    # Other members see the name and the avatar, so a suspension covers both.
    if request.display_name is not None or has_avatar_change:
        check_member_permissions(member, AccessLevel.ACTIVE_MEMBER)
    if has_avatar_change:
        set_avatar(member, request.avatar_url)
    if request.display_name is not None:
        rename_member(member, request.display_name)
    if request.accept_rules and member.rules_accepted_at is None:
        member.rules_accepted_at = get_current_time()
