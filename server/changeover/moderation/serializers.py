import uuid
from collections import Counter

from changeover.members.models import Member
from changeover.moderation.models import Report
from changeover.moderation.schemas import ModerationItemSchema, ReportReasonSchema
from changeover.moderation.targets import Target, build_text_snapshot, get_target_key
from changeover.posts.models import Comment, Post

MAX_REASON_COUNT = 10


def serialize_item(target: Target, reports: list[Report]) -> ModerationItemSchema:
    """`reports` is ordered oldest first."""
    target_type, target_id = get_target_key(target)
    reason_counts = Counter(report.reason for report in reports).most_common(MAX_REASON_COUNT)
    return ModerationItemSchema(
        target_type=target_type,
        target_id=target_id,
        post_id=get_post_id(target),
        author=target if isinstance(target, Member) else target.author,
        current_text=build_text_snapshot(target),
        reported_texts=list_distinct_snapshots(reports),
        image_urls=list_image_urls(target),
        hidden_at=None if isinstance(target, Member) else target.hidden_at,
        reported_at=reports[0].created_at if reports else None,
        report_count=len(reports),
        reasons=[
            ReportReasonSchema(reason=reason, report_count=count) for reason, count in reason_counts
        ],
    )


def get_post_id(target: Target) -> uuid.UUID | None:
    if isinstance(target, Member):
        return None
    return target.post_id if isinstance(target, Comment) else target.id


def list_image_urls(target: Target) -> list[str]:
    if isinstance(target, Member) and target.avatar_url:
        return [target.avatar_url]
    return target.image_urls if isinstance(target, Post) else []


def list_distinct_snapshots(reports: list[Report]) -> list[dict[str, object]]:
    snapshots: list[dict[str, object]] = []
    for report in reports:
        if report.text_snapshot not in snapshots:
            snapshots.append(report.text_snapshot)
    return snapshots
