"""Creates, closes and discards reports."""

import uuid
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, func, select, update

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError, ForbiddenError
from changeover.core.rate_limits import RateLimit, consume_rate_limit
from changeover.members.models import Member
from changeover.moderation import targets
from changeover.moderation.models import Report, ReportStatus
from changeover.moderation.schemas import CreateReportRequest
from changeover.moderation.targets import Target, TargetNotFoundError
from changeover.posts.lifecycle import hide_content
from changeover.posts.locks import lock_community_writes
from changeover.posts.models import Content, ContentStatus
from changeover.posts.signals import content_deleted

AUTO_HIDE_REPORT_COUNT = 3
REPORT_RATE_LIMIT = RateLimit(
    "report", 30, timedelta(days=1), "You’ve reached the daily report limit."
)
IS_OPEN = Report.status == ReportStatus.OPEN


def create_report(reporter: Member, request: CreateReportRequest) -> Report:
    lock_community_writes(reporter)
    consume_rate_limit(REPORT_RATE_LIMIT, reporter.rate_limit_key)
    target = targets.lock_target(request)
    check_reporter(reporter, target)
    if isinstance(target, Content) and target.status is not ContentStatus.VISIBLE:
        raise TargetNotFoundError(request.target_type)
    report = Report(
        target_type=request.target_type,
        target_id=target.id,
        reporter_id=reporter.id,
        reason=request.reason,
        text_snapshot=targets.build_text_snapshot(target).model_dump(),
        created_at=get_current_time(),
    )
    db.session.add(report)
    if isinstance(target, Content) and count_open_reporters(target) >= AUTO_HIDE_REPORT_COUNT:
        hide_content(target)
    return report


def check_reporter(reporter: Member, target: Target) -> None:
    owner_id = target.id if isinstance(target, Member) else target.author_id
    if owner_id == reporter.id:
        raise ForbiddenError("You can’t report yourself.")
    has_reported = exists().where(has_target(target), Report.reporter_id == reporter.id)
    if db.session.scalar(select(has_reported)):
        raise ConflictError("You’ve already reported this.")


def has_target(target: Target) -> ColumnElement[bool]:
    target_type, target_id = targets.get_target_key(target)
    return (Report.target_type == target_type) & (Report.target_id == target_id)


def has_open_report(target: Target) -> bool:
    return db.session.scalars(select(exists().where(has_target(target), IS_OPEN))).one()


def count_open_reporters(target: Target) -> int:
    """Omit deleted accounts, because one email address can register and report repeatedly."""
    query = select(func.count(Report.reporter_id)).where(has_target(target), IS_OPEN)
    return db.session.scalars(query).one()


def close_reports(target: Target, status: ReportStatus) -> None:
    db.session.execute(update(Report).where(has_target(target), IS_OPEN).values(status=status))


@content_deleted.connect
def delete_reports(model: type[Target], ids: Collection[uuid.UUID]) -> None:
    """A deleted target leaves the queue, and no snapshot keeps its text."""
    target_type = targets.TARGET_TYPES_BY_MODEL[model]
    db.session.execute(
        delete(Report).where(Report.target_type == target_type, Report.target_id.in_(ids))
    )
