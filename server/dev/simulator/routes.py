import uuid
from datetime import timedelta

from apiflask import APIBlueprint

from changeover.scores.operator_api.schemas import MatchChangesRequest
from changeover.scores.schemas import MatchSchema
from dev.services.state import get_services_state
from dev.simulator.schemas import (
    CustomMatchRequest,
    MatchAgeRequest,
    MatchWinnerRequest,
    SimulatorSchema,
)

blueprint = APIBlueprint("simulator", __name__, url_prefix="/dev")


@blueprint.post("/simulator/pause")
@blueprint.output(SimulatorSchema)
def pause_play() -> SimulatorSchema:
    get_services_state().controls.pause_play()
    return SimulatorSchema(is_paused=True)


@blueprint.post("/simulator/resume")
@blueprint.output(SimulatorSchema)
def resume_play() -> SimulatorSchema:
    get_services_state().controls.resume_play()
    return SimulatorSchema(is_paused=False)


@blueprint.post("/matches")
@blueprint.input(CustomMatchRequest, arg_name="body")
@blueprint.output(MatchSchema, status_code=201)
def create_match(body: CustomMatchRequest) -> MatchSchema:
    return get_services_state().controls.create_match(body)


@blueprint.patch("/matches/<uuid:match_id>")
@blueprint.input(MatchChangesRequest, arg_name="body")
@blueprint.output(MatchSchema)
def update_match(match_id: uuid.UUID, body: MatchChangesRequest) -> MatchSchema:
    changes = body.model_dump(mode="json", by_alias=True, exclude_unset=True)
    return get_services_state().controls.update_match(match_id, changes)


@blueprint.post("/matches/<uuid:match_id>/start")
@blueprint.output(MatchSchema)
def start_match(match_id: uuid.UUID) -> MatchSchema:
    return get_services_state().controls.start_match(match_id)


@blueprint.post("/matches/<uuid:match_id>/finish")
@blueprint.input(MatchWinnerRequest, arg_name="body")
@blueprint.output(MatchSchema)
def finish_match(match_id: uuid.UUID, body: MatchWinnerRequest) -> MatchSchema:
    return get_services_state().controls.finish_match(match_id, body.winner)


@blueprint.post("/matches/<uuid:match_id>/age")
@blueprint.input(MatchAgeRequest, arg_name="body")
@blueprint.output(MatchSchema)
def age_match(match_id: uuid.UUID, body: MatchAgeRequest) -> MatchSchema:
    return get_services_state().controls.age_match(match_id, timedelta(seconds=body.seconds))


@blueprint.delete("/matches/<uuid:match_id>")
@blueprint.output({}, status_code=204)
def delete_match(match_id: uuid.UUID) -> str:
    get_services_state().controls.delete_match(match_id)
    return ""
