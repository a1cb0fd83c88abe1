"""Converts request bodies to the values that the write path takes."""

from dataclasses import replace
from typing import cast

from changeover.scores.enums import MatchEventType, StartTimeType
from changeover.scores.operator_api.schemas import MatchFieldsRequest, MatchRequest, SideRequest
from changeover.scores.rules.match_state import MatchChanges
from changeover.scores.rules.score import GamePoints, Score, SetScore
from changeover.scores.writes.match_input import MatchInput
from changeover.scores.writes.players import SideReference, build_player_reference
from changeover.scores.writes.upsert import UpsertRow

# An explicit null clears these fields. In any other field, it is the same as omitting the field.
NULLABLE_FIELDS = {"court", "draw_index", "status_note", "finished_at"}


def build_changes(body: MatchFieldsRequest, base_score: Score) -> MatchChanges:
    values = {
        **body.model_dump(include=NULLABLE_FIELDS, exclude_unset=True),
        **body.model_dump(include={"round", "best_of", "scoring_format"}, exclude_none=True),
        "score": build_score(body, base_score),
    }
    return cast(MatchChanges, values)


def build_score(body: MatchFieldsRequest, score: Score) -> Score:
    """Return `score` with the score fields that `body` states."""
    if "sets" in body.model_fields_set:
        sets = tuple(SetScore(item.a, item.b, item.tiebreak) for item in body.sets)
        if sets != score.sets:
            score = replace(score, sets=sets, game_points=None)
    if "game_points" in body.model_fields_set:
        points = body.game_points
        score = replace(score, game_points=GamePoints(points.a, points.b) if points else None)
    return replace(
        score,
        status=body.status or score.status,
        server=body.server or score.server,
        winner=body.winner or score.winner,
    )


def build_side_reference(side: SideRequest, event_type: MatchEventType) -> SideReference:
    return tuple(
        build_player_reference(item.name, item.country, event_type) for item in side.players
    )


def build_upsert_row(body: MatchRequest) -> UpsertRow:
    changes = build_changes(body, Score())
    if "seed" in body.side_a.model_fields_set:
        changes["seed_a"] = body.side_a.seed
    if "seed" in body.side_b.model_fields_set:
        changes["seed_b"] = body.side_b.seed
    return body.tournament_id, MatchInput(
        event_type=body.event_type,
        round=body.round,
        side_a=build_side_reference(body.side_a, body.event_type),
        side_b=build_side_reference(body.side_b, body.event_type),
        start_time=body.start_time,
        start_time_type=body.start_time_type or StartTimeType.EXACT,
        changes=changes,
    )
