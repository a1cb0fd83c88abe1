import uuid

from apiflask import APIBlueprint

from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.scores.operator_api import batches, matches, tournaments
from changeover.scores.operator_api.schemas import (
    MatchBatchRequest,
    MatchBatchSchema,
    MatchRequest,
    MatchResultRequest,
    MatchUpdateRequest,
    TournamentRequest,
)
from changeover.scores.schemas import MatchSchema, TournamentSchema
from changeover.scores.serializers import serialize_match
from changeover.scores.tournament_status import serialize_tournament

blueprint = APIBlueprint("operator", __name__, url_prefix="/operator")


@blueprint.post("/tournaments")
@require_access(AccessLevel.OPERATOR)
@blueprint.input(TournamentRequest, arg_name="body")
@blueprint.output(TournamentSchema, status_code=201)
def create_tournament(body: TournamentRequest) -> TournamentSchema:
    """Create an edition of a tournament, and its topic if there is none."""
    tournament = tournaments.create_tournament(body)
    db.session.commit()
    return serialize_tournament(tournament)


@blueprint.put("/tournaments/<uuid:tournament_id>")
@require_access(AccessLevel.OPERATOR)
@blueprint.input(TournamentRequest, arg_name="body")
@blueprint.output(TournamentSchema)
def update_tournament(tournament_id: uuid.UUID, body: TournamentRequest) -> TournamentSchema:
    """Replace the details of a tournament."""
    tournament = tournaments.update_tournament(tournament_id, body)
    db.session.commit()
    return serialize_tournament(tournament)


@blueprint.post("/matches")
@require_access(AccessLevel.OPERATOR)
@blueprint.input(MatchRequest, arg_name="body")
@blueprint.output(MatchSchema, status_code=201)
def create_match(body: MatchRequest) -> MatchSchema:
    """Create a match in any status, and a topic for each unknown player."""
    match = batches.create_match(body)
    db.session.commit()
    return serialize_match(match)


@blueprint.post("/matches/batch")
@require_access(AccessLevel.OPERATOR)
@blueprint.input(MatchBatchRequest, arg_name="body")
@blueprint.output(MatchBatchSchema)
def upsert_matches(body: MatchBatchRequest) -> MatchBatchSchema:
    """Create or update many matches. A rejected row does not affect the others."""
    items = batches.upsert_matches(body)
    db.session.commit()
    return MatchBatchSchema(items=items)


@blueprint.patch("/matches/<uuid:match_id>")
@require_access(AccessLevel.OPERATOR)
@blueprint.input(MatchUpdateRequest, arg_name="body")
@blueprint.output(MatchSchema)
def update_match(match_id: uuid.UUID, body: MatchUpdateRequest) -> MatchSchema:
    """Update a match. A stale version or a status change outside the state machine gets 409."""
    match = matches.update_match(match_id, body)
    db.session.commit()
    return serialize_match(match)


@blueprint.post("/matches/<uuid:match_id>/result")
@require_access(AccessLevel.OPERATOR)
@blueprint.input(MatchResultRequest, arg_name="body")
@blueprint.output(MatchSchema)
def record_match_result(match_id: uuid.UUID, body: MatchResultRequest) -> MatchSchema:
    """End a scheduled, live or suspended match, without a start notification."""
    match = matches.record_result(match_id, body)
    db.session.commit()
    return serialize_match(match)


@blueprint.delete("/matches/<uuid:match_id>")
@require_access(AccessLevel.OPERATOR)
@blueprint.output({}, status_code=204)
def delete_match(match_id: uuid.UUID) -> str:
    """Delete a scheduled match."""
    matches.delete_match(match_id)
    db.session.commit()
    return ""
