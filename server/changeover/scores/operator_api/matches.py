"""Changes one match that is identified by its id."""

import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.errors import ConflictError
from changeover.core.realtime.events import publish_event
from changeover.scores.enums import MatchStatus, StartTimeType
from changeover.scores.events import MATCH_DELETED
from changeover.scores.models import Match
from changeover.scores.operator_api.conversion import build_changes, build_side_reference
from changeover.scores.operator_api.schemas import (
    MatchChangesRequest,
    MatchResultRequest,
    MatchUpdateRequest,
    SideRequest,
)
from changeover.scores.rules.match_state import MatchState, PlayerIds
from changeover.scores.rules.score import Score
from changeover.scores.rules.updates import (
    apply_changes,
    check_not_frozen,
    check_schedule_changes,
    check_transition,
)
from changeover.scores.writes.columns import read_match_state
from changeover.scores.writes.locks import lock_match
from changeover.scores.writes.players import resolve_sides
from changeover.scores.writes.store import save_match
from changeover.topics.service import acquire_topics_lock


def update_match(match_id: uuid.UUID, body: MatchUpdateRequest) -> Match:
    match = lock_match_for_changes(match_id, body)
    check_transition(match.status, body.status or match.status)
    check_version(match, body.expected_version)
    new_state = build_changed_state(match, body, match.score)
    check_schedule_changes(read_match_state(match), new_state)
    return save_match(match, new_state)


def record_result(match_id: uuid.UUID, body: MatchResultRequest) -> Match:
    """End a scheduled, live or suspended match in one write, so that no start is notified."""
    match = lock_match(match_id)
    check_not_frozen(match.status)
    check_version(match, body.expected_version)
    values = body.model_dump(exclude={"expected_version"}, exclude_unset=True)
    return save_match(match, build_changed_state(match, MatchChangesRequest(**values), match.score))


def delete_match(match_id: uuid.UUID) -> None:
    match = lock_match(match_id)
    if match.status is not MatchStatus.SCHEDULED:
        message = f"only a scheduled match can be deleted, but status={match.status}"
        raise ConflictError(message, field="status")
    db.session.delete(match)
    publish_event(MATCH_DELETED, match.tournament_id, match.id)


def lock_match_for_changes(match_id: uuid.UUID, body: MatchChangesRequest) -> Match:
    if body.side_a or body.side_b:
        acquire_topics_lock()
    return lock_match(match_id)


def check_version(match: Match, expected_version: int) -> None:
    if match.version != expected_version:
        message = f"expectedVersion={expected_version}, but the match has version={match.version}"
        raise ConflictError(message, field="expectedVersion")


def build_changed_state(match: Match, body: MatchChangesRequest, base_score: Score) -> MatchState:
    changes = build_changes(body, base_score)
    if body.side_a:
        changes["player_a_ids"] = resolve_side(body.side_a, match)
        changes["seed_a"] = body.side_a.seed
    if body.side_b:
        changes["player_b_ids"] = resolve_side(body.side_b, match)
        changes["seed_b"] = body.side_b.seed
    if body.start_time or body.start_time_type:
        changes["start_time"] = body.start_time or match.start_time
        changes["start_time_type"] = body.start_time_type or StartTimeType.EXACT
    new_state = apply_changes(read_match_state(match), changes)
    check_unique_match(match, new_state)
    return new_state


def resolve_side(side: SideRequest, match: Match) -> PlayerIds:
    reference = build_side_reference(side, match.event_type)
    return resolve_sides([reference])[reference]


def check_unique_match(match: Match, new_state: MatchState) -> None:
    if (new_state.pairing_key, new_state.round) == (match.pairing_key, match.round):
        return
    other_id = db.session.scalar(
        select(Match.id).filter_by(
            pairing_key=new_state.pairing_key,
            tournament_id=match.tournament_id,
            event_type=match.event_type,
            round=new_state.round,
        )
    )
    if other_id:
        raise ConflictError(
            f"a match of these players in round={new_state.round} has id={other_id}"
        )
