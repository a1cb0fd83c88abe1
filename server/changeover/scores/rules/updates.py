"""The state machine of a match, and the rules that any stored state obeys."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from changeover.core.errors import ConflictError, InvalidInputError
from changeover.scores.enums import FINAL_STATUSES, MatchStatus, StartTimeType
from changeover.scores.rules.match_state import MatchChanges, MatchState, build_date_only_time
from changeover.scores.rules.rounds import SLOT_COUNTS_BY_ROUND
from changeover.scores.rules.score_validation import validate_score

NEXT_STATUSES = {
    MatchStatus.SCHEDULED: (MatchStatus.LIVE,),
    MatchStatus.LIVE: (MatchStatus.SUSPENDED, *FINAL_STATUSES),
    MatchStatus.SUSPENDED: (MatchStatus.LIVE,),
}
MAX_TIME_FROM_START_TO_RESULT = timedelta(hours=12)
MAX_SUSPENSION_DURATION = timedelta(hours=36)


def check_not_frozen(status: MatchStatus) -> None:
    if status in FINAL_STATUSES:
        message = f"a match with status={status} is frozen; use `flask scores correct`"
        raise ConflictError(message, field="status")


def check_transition(status: MatchStatus, new_status: MatchStatus) -> None:
    check_not_frozen(status)
    if new_status is not status and new_status not in NEXT_STATUSES[status]:
        raise ConflictError(f"status cannot change from {status} to {new_status}", field="status")


def check_schedule_changes(state: MatchState, new_state: MatchState) -> None:
    """The players and the start time are fixed once a match has started."""
    if state.score.status is MatchStatus.SCHEDULED:
        return
    for field, is_changed in (
        ("sideA", state.player_a_ids != new_state.player_a_ids),
        ("sideB", state.player_b_ids != new_state.player_b_ids),
        ("startTime", state.start_time != new_state.start_time),
    ):
        if is_changed:
            raise ConflictError(f"{field} can change only while status=scheduled", field=field)


def apply_changes(state: MatchState, changes: MatchChanges) -> MatchState:
    """Return the validated new state. The caller checks the status transition."""
    new_state = replace(state, **changes)
    validate_players(new_state)
    validate_draw_index(new_state)
    score = validate_score(new_state.score, new_state.best_of)
    # A note such as "Rain" describes one status, so it does not outlive that status.
    is_note_current = score.status is state.score.status or "status_note" in changes
    return replace(
        new_state,
        score=score,
        start_time=normalize_start_time(new_state),
        status_note=new_state.status_note if is_note_current else None,
        finished_at=new_state.finished_at if score.status in FINAL_STATUSES else None,
    )


def validate_players(state: MatchState) -> None:
    expected_count = 1 if state.event_type.is_singles else 2
    for field, side_ids in (("sideA", state.player_a_ids), ("sideB", state.player_b_ids)):
        if len(side_ids) != expected_count:
            message = (
                f"eventType={state.event_type} requires player_count={expected_count} per side"
            )
            raise InvalidInputError(message, field=field)
    player_ids = state.player_a_ids + state.player_b_ids
    for player_id in player_ids:
        if player_ids.count(player_id) > 1:
            raise InvalidInputError(f"player {player_id} is listed twice", field="sideB")


def validate_draw_index(state: MatchState) -> None:
    slot_count = SLOT_COUNTS_BY_ROUND.get(state.round)
    if slot_count and state.draw_index is not None and state.draw_index >= slot_count:
        message = f"drawIndex={state.draw_index} must be below {slot_count} in round={state.round}"
        raise InvalidInputError(message, field="drawIndex")


def normalize_start_time(state: MatchState) -> datetime:
    if state.start_time_type is StartTimeType.DATE_ONLY:
        return build_date_only_time(state.start_time.date())
    return state.start_time.astimezone(UTC)


def resolve_finish_time(
    state: MatchState, last_in_play_at: datetime | None, now: datetime
) -> datetime | None:
    """A result without a time ended now, unless the match is too old for that to be plausible."""
    if state.score.status not in FINAL_STATUSES:
        return None
    if state.finished_at:
        return min(state.finished_at, now).astimezone(UTC)
    if last_in_play_at:
        return now if now - last_in_play_at <= MAX_SUSPENSION_DURATION else last_in_play_at
    return now if now - state.start_time <= MAX_TIME_FROM_START_TO_RESULT else state.start_time
