from datetime import datetime

from changeover.core.schemas import ResponseSchema
from changeover.reputation.badge_catalog import BadgeRule
from changeover.reputation.models import ReputationReason


class BadgeSchema(ResponseSchema):
    """A badge for one member. `progress` equals `threshold` once `earnedAt` is set."""

    id: str
    name: str
    description: str
    rule: BadgeRule
    threshold: int
    progress: int
    earned_at: datetime | None


class ReputationEventSchema(ResponseSchema):
    reason: ReputationReason
    target: str
    points: int
    created_at: datetime


class ReputationExportSchema(ResponseSchema):
    events: list[ReputationEventSchema]
    badges: list[BadgeSchema]
