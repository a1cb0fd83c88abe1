"""A match as a batch row or an import row describes it, and the state that follows from it."""

from dataclasses import dataclass
from datetime import datetime

from changeover.core.errors import InvalidInputError
from changeover.scores.enums import (
    FINAL_STATUSES,
    MatchEventType,
    MatchRound,
    MatchStatus,
    StartTimeType,
    TournamentTour,
)
from changeover.scores.models import Tournament
from changeover.scores.rules.formats import get_default_best_of, get_default_format
from changeover.scores.rules.match_state import MatchChanges, MatchState, PlayerIds
from changeover.scores.rules.updates import apply_changes, check_not_frozen, check_transition
from changeover.scores.writes.players import SideReference


@dataclass(frozen=True)
class MatchInput:
    event_type: MatchEventType
    round: MatchRound
    side_a: SideReference
    side_b: SideReference
    start_time: datetime
    start_time_type: StartTimeType
    # The whole score, and the optional fields that the row states.
    changes: MatchChanges


def build_new_state(
    item: MatchInput, tournament: Tournament, player_a_ids: PlayerIds, player_b_ids: PlayerIds
) -> MatchState:
    if tournament.tour not in (TournamentTour.MIXED, item.event_type.tour):
        message = f"eventType={item.event_type} is not allowed with tour={tournament.tour}"
        raise InvalidInputError(message, field="eventType")
    initial_state = MatchState(
        event_type=item.event_type,
        round=item.round,
        player_a_ids=player_a_ids,
        player_b_ids=player_b_ids,
        best_of=get_default_best_of(tournament.category, item.event_type, item.round),
        scoring_format=get_default_format(tournament.category, item.event_type),
        start_time=item.start_time,
        start_time_type=item.start_time_type,
    )
    return apply_changes(initial_state, item.changes)


def merge_input(state: MatchState, item: MatchInput, item_side_a_ids: PlayerIds) -> MatchState:
    """Return `state` updated by `item`. The stored order of the sides is kept."""
    if set(item_side_a_ids) != set(state.player_a_ids):
        return merge_input(state.swap_sides(), item, item_side_a_ids).swap_sides()

    new_state = apply_changes(state, item.changes | build_time_changes(state, item))
    if state.score.status in FINAL_STATUSES and new_state.score == state.score:
        return state
    if new_state.score.status in FINAL_STATUSES:
        check_not_frozen(state.score.status)
    else:
        check_transition(state.score.status, new_state.score.status)
    return new_state


def build_time_changes(state: MatchState, item: MatchInput) -> MatchChanges:
    """A result's date is often only the tournament's, so it never replaces a stored time."""
    is_date_only_result = (
        item.start_time_type is StartTimeType.DATE_ONLY
        and item.changes["score"].status in FINAL_STATUSES
    )
    if state.score.status is not MatchStatus.SCHEDULED or is_date_only_result:
        return {}
    return {"start_time": item.start_time, "start_time_type": item.start_time_type}
