import uuid

from sqlalchemy import ColumnElement, select

from changeover.core.database import db
from changeover.core.errors import NotFoundError
from changeover.scores.enums import MatchEventType
from changeover.scores.models import Match, Tournament
from changeover.scores.reads.queries import select_matches
from changeover.scores.reads.schemas import DrawRoundSchema, DrawSchema
from changeover.scores.rules.bracket import Bracket
from changeover.scores.rules.rounds import SLOT_COUNTS_BY_ROUND
from changeover.scores.serializers import serialize_match
from changeover.scores.writes.columns import read_match_state


def build_knockout_condition(tournament_id: uuid.UUID) -> ColumnElement[bool]:
    return (Match.tournament_id == tournament_id) & Match.round.in_(SLOT_COUNTS_BY_ROUND)


def list_draw_event_types(tournament_id: uuid.UUID) -> list[MatchEventType]:
    query = select(Match.event_type).where(build_knockout_condition(tournament_id)).distinct()
    return sorted(db.session.scalars(query), key=list(MatchEventType).index)


def get_draw(tournament_id: uuid.UUID, event_type: MatchEventType) -> DrawSchema:
    if db.session.get(Tournament, tournament_id) is None:
        raise NotFoundError("We couldn’t find that tournament.")
    query = select_matches(build_knockout_condition(tournament_id), Match.event_type == event_type)
    matches = db.session.scalars(query.order_by(Match.pairing_key)).all()
    bracket = Bracket({match.id: read_match_state(match) for match in matches})
    records = {match.id: serialize_match(match) for match in matches}
    rounds = [
        DrawRoundSchema(
            round=match_round,
            slots=[records[item] if item else None for item in bracket.list_slots(match_round)],
        )
        for match_round in bracket.list_rounds()
    ]
    return DrawSchema(event_type=event_type, rounds=rounds, is_provisional=bracket.is_provisional)
