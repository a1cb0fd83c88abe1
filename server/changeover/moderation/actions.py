"""A moderator's decisions on posts, comments and profiles."""

import uuid
from datetime import UTC, datetime, timedelta

from changeover.core.dependencies import get_current_time
from changeover.core.errors import ForbiddenError, InvalidInputError
from changeover.media.avatars import set_avatar
from changeover.members.display_names import assign_generated_name
from changeover.members.models import Member
from changeover.members.service import lock_member
from changeover.moderation.models import ReportStatus
from changeover.moderation.reports import close_reports, has_open_report
from changeover.moderation.schemas import TargetRequest
from changeover.moderation.targets import lock_content, lock_target
from changeover.posts.lifecycle import hide_content, restore_content
from changeover.posts.locks import lock_community_writes
from changeover.posts.models import Content

MAX_SUSPENSION_YEARS = 10


def hide_item(moderator: Member, request: TargetRequest) -> None:
    lock_community_writes(moderator)
    content = lock_content(request)
    hide_content(content)
    close_reports(content, ReportStatus.ACTIONED)


def restore_item(moderator: Member, request: TargetRequest) -> None:
    lock_community_writes(moderator)
    content = lock_content(request)
    restore_content(content)
    close_reports(content, ReportStatus.DISMISSED)


def dismiss_reports(moderator: Member, request: TargetRequest) -> None:
    lock_community_writes(moderator)
    target = lock_target(request)
    # An item that a moderator hid has no open reports, so only an auto-hidden one is restored.
    if isinstance(target, Content) and has_open_report(target):
        restore_content(target)
    close_reports(target, ReportStatus.DISMISSED)


def reset_name(moderator: Member, member_id: uuid.UUID) -> Member:
    lock_community_writes(moderator)
    member = lock_member(member_id)
    assign_generated_name(member)
    close_reports(member, ReportStatus.ACTIONED)
    return member


def reset_avatar(moderator: Member, member_id: uuid.UUID) -> Member:
    lock_community_writes(moderator)
    member = lock_member(member_id)
    set_avatar(member, None)
    close_reports(member, ReportStatus.ACTIONED)
    return member


def suspend_member(moderator: Member, member_id: uuid.UUID, end_time: datetime) -> Member:
    now = get_current_time()
    if not now < end_time <= now + timedelta(days=366 * MAX_SUSPENSION_YEARS):
        message = f"Choose a date in the next {MAX_SUSPENSION_YEARS} years."
        raise InvalidInputError(message, field="until")
    lock_community_writes(moderator)
    member = lock_member(member_id)
    if member.is_moderator:
        raise ForbiddenError("Moderators can’t be suspended.")
    member.suspended_until = end_time.astimezone(UTC)
    close_reports(member, ReportStatus.ACTIONED)
    return member


def lift_suspension(moderator: Member, member_id: uuid.UUID) -> Member:
    lock_community_writes(moderator)
    member = lock_member(member_id)
    member.suspended_until = None
    return member
