"""Creates or updates matches that are identified by tournament, event type, round and players."""

import uuid
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import lazyload

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ApiError, ConflictError, InvalidInputError
from changeover.scores.enums import IN_PLAY_STATUSES, MatchEventType, MatchRound, UpsertOutcome
from changeover.scores.models import Match
from changeover.scores.rules.match_state import MatchState, build_pairing_key
from changeover.scores.writes.columns import read_match_state
from changeover.scores.writes.locks import lock_tournaments
from changeover.scores.writes.match_input import MatchInput, build_new_state, merge_input
from changeover.scores.writes.players import resolve_sides
from changeover.scores.writes.store import MatchWrite, save_matches

# The tournament's id and the match.
UpsertRow = tuple[uuid.UUID, MatchInput]
MatchKey = tuple[str, uuid.UUID, MatchEventType, MatchRound]
Row = TypeVar("Row")


@dataclass(frozen=True)
class UpsertResult:
    outcome: UpsertOutcome
    match_id: uuid.UUID | None = None
    error: ApiError | None = None


class UpsertPlan:
    """Locks the rows' tournaments and decides each row's result. `save_matches` writes them.

    `observed_at` is when the rows were read at their source, or None if that is unknown.
    """

    def __init__(self, rows: Sequence[UpsertRow], observed_at: datetime | None) -> None:
        self._observed_at = observed_at
        self._player_ids = resolve_sides(
            side for _, item in rows for side in (item.side_a, item.side_b)
        )
        self._tournaments = lock_tournaments({tournament_id for tournament_id, _ in rows})
        keys = [self._build_key(*row) for row in rows]
        self._stored_matches = load_stored_matches(keys)
        # For each row, the match that it identifies, or None if that is new.
        self.stored_row_matches = [self._stored_matches.get(key) for key in keys]
        self._writes: dict[MatchKey, MatchWrite] = {}
        self.results = [self._get_result(key, row) for key, row in zip(keys, rows, strict=True)]

    def save_matches(self) -> None:
        save_matches(self._writes.values(), self._observed_at or get_current_time())

    def _build_key(self, tournament_id: uuid.UUID, item: MatchInput) -> MatchKey:
        pairing_key = build_pairing_key(
            self._player_ids[item.side_a], self._player_ids[item.side_b]
        )
        return pairing_key, tournament_id, item.event_type, item.round

    def _get_result(self, key: MatchKey, row: UpsertRow) -> UpsertResult:
        try:
            return self._plan_write(key, *row)
        except ApiError as error:
            return UpsertResult(UpsertOutcome.REJECTED, error=error)

    def _plan_write(
        self, key: MatchKey, tournament_id: uuid.UUID, item: MatchInput
    ) -> UpsertResult:
        tournament = self._tournaments.get(tournament_id)
        if tournament is None:
            raise InvalidInputError(f"no tournament has id={tournament_id}", field="tournamentId")
        player_ids = self._player_ids[item.side_a], self._player_ids[item.side_b]
        match = self._stored_matches.get(key)
        if earlier_write := self._writes.get(key):
            match_id, state = earlier_write.match_id, earlier_write.state
        elif match:
            match_id, state = match.id, read_match_state(match)
        else:
            match_id, state = uuid.uuid4(), build_new_state(item, tournament, *player_ids)
            self._writes[key] = MatchWrite(match_id, tournament, state, None)
            return UpsertResult(UpsertOutcome.CREATED, match_id)

        new_state = merge_input(state, item, player_ids[0])
        # An unchanged match in play is still written, so that the app does not show "Delayed".
        if new_state == state and state.score.status not in IN_PLAY_STATUSES:
            return UpsertResult(UpsertOutcome.UNCHANGED, match_id)
        self._check_not_stale(match, state, new_state)
        self._writes[key] = MatchWrite(match_id, tournament, new_state, match)
        return UpsertResult(UpsertOutcome.UPDATED, match_id)

    def _check_not_stale(
        self, match: Match | None, state: MatchState, new_state: MatchState
    ) -> None:
        if self._observed_at is None:
            check_score_not_behind(state, new_state)
        elif match and self._observed_at < match.observed_at:
            raise ConflictError(
                f"observedAt={self._observed_at.isoformat()} is before the stored state, "
                f"which was observed at {match.observed_at.isoformat()}",
                field="observedAt",
            )


def save_accepted_rows(
    rows: Mapping[int, Row], build_plan: Callable[[Sequence[Row]], UpsertPlan]
) -> dict[int, UpsertResult]:
    """Return the result of each row under its key in `rows`.

    Planning creates topics and editions. A plan with a rejected row is therefore rolled back and
    built again without that row, so that the row creates nothing.
    """
    results: dict[int, UpsertResult] = {}
    while rows:
        with db.session.begin_nested() as savepoint:
            plan = build_plan(list(rows.values()))
            results.update(zip(rows, plan.results, strict=True))
            if not any(result.error for result in plan.results):
                plan.save_matches()
                break
            savepoint.rollback()
        rows = {index: row for index, row in rows.items() if not results[index].error}
    return results


def check_score_not_behind(state: MatchState, new_state: MatchState) -> None:
    stored_count, new_count = state.score.game_count, new_state.score.game_count
    if new_state.score.status in IN_PLAY_STATUSES and new_count < stored_count:
        message = f"the row is stale: game_count={new_count}, but {stored_count} games are stored"
        raise ConflictError(message, field="sets")


def load_stored_matches(keys: Sequence[MatchKey]) -> dict[MatchKey, Match]:
    query = select(Match).where(
        Match.pairing_key.in_({pairing_key for pairing_key, *_ in keys}),
        Match.tournament_id.in_({tournament_id for _, tournament_id, *_ in keys}),
    )
    return {
        (match.pairing_key, match.tournament_id, match.event_type, match.round): match
        for match in db.session.scalars(query.options(lazyload("*")))
    }
