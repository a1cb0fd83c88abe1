"""The moderation queue and the Hidden list."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import Select, exists, select, tuple_
from sqlalchemy.orm import aliased

from changeover.core.database import db
from changeover.core.pagination import PageQuery, build_page
from changeover.moderation.models import Report, ReportStatus, TargetKey
from changeover.moderation.reports import IS_OPEN
from changeover.moderation.schemas import ModerationItemSchema, ModerationPageSchema
from changeover.moderation.serializers import serialize_item
from changeover.moderation.targets import Target, get_target_key, load_targets
from changeover.posts.comment_queries import select_comments
from changeover.posts.keyset import TimeCursor, limit_to_page
from changeover.posts.models import Comment, ContentModel, Post
from changeover.posts.post_queries import select_posts


def list_reported_items(query: PageQuery) -> ModerationPageSchema:
    """List each target that has open reports once, by its oldest open report."""
    columns = (Report.created_at, Report.id)
    statement = limit_to_page(select_oldest_open_reports(), columns, query, descending=False)
    page = build_page(
        db.session.scalars(statement).all(),
        query.limit,
        lambda report: TimeCursor(time=report.created_at, id=report.id),
    )
    targets_by_key = load_targets([report.target_id for report in page.items])
    keys = [report.target_key for report in page.items]
    # A key is missing if its member's account was deleted between the two queries.
    targets = [targets_by_key[key] for key in keys if key in targets_by_key]
    items = load_items(targets, [ReportStatus.OPEN])
    return ModerationPageSchema(items=items, next_cursor=page.next_cursor)


def list_hidden_items(query: PageQuery) -> ModerationPageSchema:
    contents: list[Post | Comment] = [
        *load_hidden_content(Post, select_posts(), query),
        *load_hidden_content(Comment, select_comments(), query),
    ]
    contents.sort(key=lambda content: (content.hidden_at, content.id), reverse=True)
    page = build_page(
        contents, query.limit, lambda content: TimeCursor(time=content.hidden_at, id=content.id)
    )
    items = load_items(page.items, [ReportStatus.OPEN, ReportStatus.ACTIONED])
    return ModerationPageSchema(items=items, next_cursor=page.next_cursor)


def select_oldest_open_reports() -> Select[Report]:
    older = aliased(Report)
    has_older_open_report = exists().where(
        older.target_id == Report.target_id,
        older.target_type == Report.target_type,
        older.status == ReportStatus.OPEN,
        tuple_(older.created_at, older.id) < tuple_(Report.created_at, Report.id),
    )
    return select(Report).where(IS_OPEN, ~has_older_open_report)


def load_hidden_content(
    model: type[ContentModel], statement: Select[ContentModel], query: PageQuery
) -> Sequence[ContentModel]:
    statement = statement.where(model.hidden_at.is_not(None))
    columns = (model.hidden_at, model.id)
    return db.session.scalars(limit_to_page(statement, columns, query, descending=True)).all()


def load_items(
    targets: Sequence[Target], report_statuses: list[ReportStatus]
) -> list[ModerationItemSchema]:
    target_ids = [target.id for target in targets]
    reports = db.session.scalars(
        select(Report)
        .where(Report.target_id.in_(target_ids), Report.status.in_(report_statuses))
        .order_by(Report.created_at, Report.id)
    )
    reports_by_key: defaultdict[TargetKey, list[Report]] = defaultdict(list)
    for report in reports:
        reports_by_key[report.target_key].append(report)
    return [serialize_item(target, reports_by_key[get_target_key(target)]) for target in targets]
