import uuid

from changeover.core.database import db
from changeover.core.realtime.events import EventType
from changeover.core.schemas import ResponseSchema
from changeover.scores.models import Match
from changeover.scores.schemas import MatchSchema
from changeover.scores.serializers import serialize_match


class DeletedMatchSchema(ResponseSchema):
    id: uuid.UUID


def load_match_payload(_tournament_id: str, match_id: str) -> MatchSchema | None:
    match = db.session.get(Match, uuid.UUID(match_id))
    return serialize_match(match) if match else None


def build_deletion_payload(_tournament_id: str, match_id: str) -> DeletedMatchSchema:
    return DeletedMatchSchema(id=match_id)


MATCH_UPDATED = EventType("match.updated", "scores", load_match_payload)
MATCH_DELETED = EventType("match.deleted", "scores", build_deletion_payload)
EVENT_TYPES = [MATCH_UPDATED, MATCH_DELETED]
