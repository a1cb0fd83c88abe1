"""Measures badge progress from the ledger and grants badges. A badge is never revoked."""

from collections import Counter
from dataclasses import asdict

from sqlalchemy import func, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.models import Member
from changeover.reputation.badge_catalog import BADGES, RULES_BY_REASON, BadgeRule
from changeover.reputation.models import MemberBadge, ReputationEvent
from changeover.reputation.schemas import BadgeSchema


def list_badges(member: Member) -> list[BadgeSchema]:
    """Return every badge, earned or in progress, in display order."""
    member_badges = db.session.scalars(select(MemberBadge).filter_by(member_id=member.id))
    earned_times = {row.badge_id: row.earned_at for row in member_badges}
    # Skipping completed rules bounds the ledger rows that are read for a prolific member.
    incomplete_rules = {badge.rule for badge in BADGES if badge.id not in earned_times}
    progress = measure_progress(member, incomplete_rules)
    return [
        BadgeSchema(
            **asdict(badge),
            progress=badge.threshold if badge.id in earned_times else progress[badge.rule],
            earned_at=earned_times.get(badge.id),
        )
        for badge in BADGES
    ]


def grant_badges(member: Member) -> None:
    db.session.add_all(
        MemberBadge(member_id=member.id, badge_id=badge.id, earned_at=get_current_time())
        for badge in list_badges(member)
        if badge.earned_at is None and badge.progress >= badge.threshold
    )


def measure_progress(member: Member, rules: set[BadgeRule]) -> Counter[BadgeRule]:
    reasons = [reason for reason, rule in RULES_BY_REASON.items() if rule in rules]
    totals = db.session.execute(
        select(ReputationEvent.reason, func.sum(ReputationEvent.quantity))
        .where(ReputationEvent.member_id == member.id, ReputationEvent.reason.in_(reasons))
        .group_by(ReputationEvent.reason)
    )
    progress = Counter({RULES_BY_REASON[reason]: total for reason, total in totals})
    progress[BadgeRule.REPUTATION] = member.reputation
    return progress
