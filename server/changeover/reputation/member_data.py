import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.members.models import Member
from changeover.reputation.badges import list_badges
from changeover.reputation.models import ReputationEvent
from changeover.reputation.schemas import ReputationExportSchema


def export_member_data(member_id: uuid.UUID) -> ReputationExportSchema:
    events = db.session.scalars(
        select(ReputationEvent).filter_by(member_id=member_id).order_by(ReputationEvent.created_at)
    ).all()
    badges = list_badges(db.session.get_one(Member, member_id))
    earned_badges = [badge for badge in badges if badge.earned_at]
    return ReputationExportSchema(events=events, badges=earned_badges)
