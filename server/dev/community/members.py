"""Creates the fixture members, and uploads and reports on their behalf."""

from collections.abc import Sequence
from datetime import timedelta

from changeover.core.dependencies import get_current_time
from changeover.core.media_urls import build_media_url
from changeover.media.avatars import set_avatar
from changeover.media.images import convert_image
from changeover.media.service import store_media
from changeover.members.display_names import rename_member, reserve_display_name
from changeover.members.models import Member
from changeover.members.service import find_member_by_email, register_member
from changeover.moderation.reports import create_report
from changeover.moderation.schemas import CreateReportRequest
from changeover.moderation.targets import Target, get_target_key
from dev.assets import get_artwork_path
from dev.community.fixtures import MemberFixture, ReportFixture

# The key is the name in the fixtures, also after the member changes it.
MembersByName = dict[str, Member]


def seed_members(fixtures: Sequence[MemberFixture]) -> MembersByName:
    new_fixtures = [fixture for fixture in fixtures if not find_member_by_email(fixture.email)]
    members = {
        fixture.name: find_member_by_email(fixture.email) or create_member(fixture)
        for fixture in fixtures
    }
    for fixture in new_fixtures:
        create_reports(members[fixture.name], fixture.reports, members)
    return members


def create_member(fixture: MemberFixture) -> Member:
    member = register_member(fixture.email)
    # Another account can take the name after the fixture's account is deleted.
    if reserve_display_name(member, fixture.name):
        rename_member(member, fixture.name)
    member.role = fixture.role
    member.created_at = get_current_time() - timedelta(days=fixture.age_days)
    member.rules_accepted_at = member.created_at
    if fixture.avatar:
        set_avatar(member, upload_artwork(fixture.avatar, member))
    return member


def upload_artwork(artwork_name: str, uploader: Member) -> str:
    content = convert_image(get_artwork_path(artwork_name).read_bytes())
    return build_media_url(store_media(content, uploader.id).id)


def create_reports(
    target: Target, fixtures: Sequence[ReportFixture], members: MembersByName
) -> None:
    target_type, target_id = get_target_key(target)
    for fixture in fixtures:
        request = CreateReportRequest(
            target_type=target_type, target_id=target_id, reason=fixture.reason
        )
        create_report(members[fixture.reporter], request)
