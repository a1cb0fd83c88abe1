"""What a developer or an end-to-end test can do to the simulator and to one match."""

import itertools
import uuid
from collections import defaultdict
from collections.abc import Iterator
from datetime import timedelta

from changeover.core.database import db
from changeover.scores.enums import MatchRound, MatchStatus, Side
from changeover.scores.rules.formats import RULES_BY_FORMAT
from changeover.scores.schemas import MatchSchema
from changeover.scores.serializers import serialize_match
from dev.simulator.engine import MatchMode, Simulator
from dev.simulator.schemas import CustomMatchRequest
from dev.simulator.scoring import award_match
from dev.tournaments import storage
from dev.tournaments.conversion import JsonBody, build_score_body
from dev.tournaments.records import EXHIBITION, FixtureMatch, build_tournament_id

SCHEDULED_START_HOUR = 1
# The same players can meet once per round, so repeated requests take these rounds in turn.
CUSTOM_ROUNDS = list(reversed(MatchRound))

# The tournament's key and the two sides.
Pairing = tuple[str, frozenset[str]]


class SimulatorControls:
    def __init__(self, simulator: Simulator) -> None:
        self._simulator = simulator
        self._custom_match_ids: dict[tuple[Pairing, MatchRound], uuid.UUID] = {}
        self._round_cycles: defaultdict[Pairing, Iterator[MatchRound]] = defaultdict(
            lambda: itertools.cycle(CUSTOM_ROUNDS)
        )

    def pause_play(self) -> None:
        with self._simulator.lock:
            self._simulator.is_paused = True

    def resume_play(self) -> None:
        """Also resume each fixture match that was changed or aged."""
        with self._simulator.lock:
            self._simulator.is_paused = False
            for match_id in self._simulator.modes.keys() - self._custom_match_ids.values():
                self._simulator.modes[match_id] = MatchMode.PLAYED

    def create_match(self, body: CustomMatchRequest) -> MatchSchema:
        """Create a match that is never played. It replaces one of the same pairing and round."""
        pairing = (body.tournament_key, frozenset((body.player_a, body.player_b)))
        with self._simulator.lock:
            match_round = body.round or next(self._round_cycles[pairing])
            if previous_id := self._custom_match_ids.get((pairing, match_round)):
                storage.delete_match(previous_id)
            if body.tournament_key == EXHIBITION.key:
                storage.save_tournament(EXHIBITION)
            db.session.commit()
            tournament_id = build_tournament_id(body.tournament_key)
            fixture = build_custom_fixture(body, match_round)
            match = self._simulator.add_match(tournament_id, fixture, MatchMode.HELD)
            self._custom_match_ids[pairing, match_round] = match.id
            return match

    def update_match(self, match_id: uuid.UUID, changes: JsonBody) -> MatchSchema:
        with self._simulator.lock:
            match = self._simulator.client.update_match(storage.load_match(match_id), changes)
            self._set_mode(match_id, MatchMode.HELD)
            return match

    def start_match(self, match_id: uuid.UUID) -> MatchSchema:
        with self._simulator.lock:
            return self._simulator.start_match(storage.load_match(match_id))

    def finish_match(self, match_id: uuid.UUID, winner: Side) -> MatchSchema:
        with self._simulator.lock:
            match = storage.load_match(match_id)
            rules = RULES_BY_FORMAT[match.scoring_format]
            body = build_score_body(award_match(match.score, winner, match.best_of, rules))
            result = {name: body[name] for name in ("status", "sets", "winner")}
            finished_match = self._simulator.client.record_result(match, result)
            if match_id in self._simulator.modes:
                self._simulator.schedule_next_round(match)
            return finished_match

    def age_match(self, match_id: uuid.UUID, age: timedelta) -> MatchSchema:
        with self._simulator.lock:
            match = storage.backdate_match(match_id, age)
            db.session.commit()
            self._set_mode(match_id, MatchMode.STALE)
            return serialize_match(match)

    def delete_match(self, match_id: uuid.UUID) -> None:
        with self._simulator.lock:
            storage.delete_match(match_id)
            db.session.commit()

    def _set_mode(self, match_id: uuid.UUID, mode: MatchMode) -> None:
        """A match that an operator added gets no mode, so the simulator never writes to it."""
        if match_id in self._simulator.modes:
            self._simulator.modes[match_id] = mode


def build_custom_fixture(body: CustomMatchRequest, match_round: MatchRound) -> FixtureMatch:
    return FixtureMatch(
        event_type=body.event_type,
        round=match_round,
        side_a=body.player_a,
        side_b=body.player_b,
        status=body.status,
        start_hour=SCHEDULED_START_HOUR if body.status is MatchStatus.SCHEDULED else 0,
    )
