"""The simulator reads each match from the database, so it continues from an operator's edit."""

import enum
import logging
import random
import threading
import uuid
from collections.abc import Sequence
from datetime import timedelta

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.scores.enums import MatchStatus
from changeover.scores.models import Match
from changeover.scores.rules.formats import RULES_BY_FORMAT
from changeover.scores.schemas import MatchSchema
from dev.simulator import schedule
from dev.simulator.client import OperatorApiError, OperatorClient
from dev.simulator.scoring import award_point, start_play
from dev.tournaments import storage
from dev.tournaments.conversion import build_match_body, build_score_body
from dev.tournaments.records import (
    EXHIBITION,
    FixtureMatch,
    build_tournament_id,
    read_matches,
    read_tournaments,
)

# One step plays at most one point, which bounds the load on the API.
STEP_INTERVAL = timedelta(seconds=3)
MIN_POINT_INTERVAL = timedelta(seconds=12)
# Shorter than the 2 minutes after which the app shows "Delayed".
HEARTBEAT_INTERVAL = timedelta(seconds=60)
MIN_LIVE_MATCH_COUNT = 2
SERVICE_POINT_WIN_PROBABILITY = 0.63

logger = logging.getLogger(__name__)


class MatchMode(enum.Enum):
    PLAYED = enum.auto()
    # Gets heartbeats and no points.
    HELD = enum.auto()
    # Gets no writes, so that its data stays old.
    STALE = enum.auto()


class Simulator:
    """Every method needs an application context."""

    def __init__(self, client: OperatorClient, generator: random.Random) -> None:
        self.client = client
        # Held during a step or a control, so that neither writes with an outdated version.
        self.lock = threading.Lock()
        self.is_paused = False
        self.modes: dict[uuid.UUID, MatchMode] = {}
        self._generator = generator

    def load_fixtures(self) -> None:
        """Replace an earlier run's tournaments with the dataset, dated relative to now."""
        tournaments = read_tournaments()
        storage.delete_tournaments([*tournaments, EXHIBITION])
        for tournament in tournaments:
            storage.save_tournament(tournament)
        db.session.commit()
        now = get_current_time()
        bodies = [
            build_match_body(build_tournament_id(tournament.key), match, now)
            for tournament in tournaments
            for match in read_matches(tournament.key)
        ]
        self.modes = dict.fromkeys(self.client.create_matches(bodies), MatchMode.PLAYED)

    def run_step(self) -> None:
        with self.lock:
            self._send_heartbeats()
            if not self.is_paused:
                self._advance_play()

    def add_match(
        self, tournament_id: uuid.UUID, fixture: FixtureMatch, mode: MatchMode
    ) -> MatchSchema:
        body = build_match_body(tournament_id, fixture, get_current_time())
        match = self.client.create_match(body)
        self.modes[match.id] = mode
        return match

    def start_match(self, match: Match) -> MatchSchema:
        score = start_play(match.score, match.best_of, RULES_BY_FORMAT[match.scoring_format])
        changes = build_score_body(score)
        if match.status is MatchStatus.SCHEDULED:
            changes["startTime"] = get_current_time().isoformat()
        return self.client.update_match(match, changes)

    def schedule_next_round(self, match: Match) -> None:
        if fixture := schedule.plan_next_round_match(match):
            self.add_match(match.tournament_id, fixture, MatchMode.PLAYED)

    def _advance_play(self) -> None:
        now = get_current_time()
        is_due = (Match.status == MatchStatus.SCHEDULED) & (Match.start_time <= now)
        matches = [
            match
            for match in storage.find_matches((Match.status == MatchStatus.LIVE) | is_due)
            if self.modes.get(match.id) is MatchMode.PLAYED
        ]
        live_matches = [match for match in matches if match.status is MatchStatus.LIVE]
        due_matches = [match for match in matches if match.status is MatchStatus.SCHEDULED]
        self._start_next_match(due_matches, live_matches)
        if live_matches and now - live_matches[0].updated_at >= MIN_POINT_INTERVAL:
            self._play_point(live_matches[0])

    def _start_next_match(
        self, due_matches: Sequence[Match], live_matches: Sequence[Match]
    ) -> None:
        for match in due_matches:
            if schedule.is_court_free(match, live_matches):
                self.start_match(match)
                return
        if len(live_matches) >= MIN_LIVE_MATCH_COUNT:
            return
        if fixture := schedule.plan_league_match(self._generator):
            self.add_match(schedule.LEAGUE_ID, fixture, MatchMode.PLAYED)

    def _play_point(self, match: Match) -> None:
        rules = RULES_BY_FORMAT[match.scoring_format]
        score = start_play(match.score, match.best_of, rules)
        is_won_by_server = self._generator.random() < SERVICE_POINT_WIN_PROBABILITY
        side = score.server if is_won_by_server else score.server.opponent
        try:
            score = award_point(score, side, match.best_of, rules)
            self.client.update_match(match, build_score_body(score))
        except (ValueError, OperatorApiError) as error:
            # An operator's score can lie outside the format. A retry would starve other matches.
            logger.warning("holding match_id=%s until play is resumed: %s", match.id, error)
            self.modes[match.id] = MatchMode.HELD
            return
        if score.status is MatchStatus.FINISHED:
            self.schedule_next_round(match)

    def _send_heartbeats(self) -> None:
        is_due = Match.updated_at <= get_current_time() - HEARTBEAT_INTERVAL
        for match in storage.find_matches(Match.status == MatchStatus.LIVE, is_due):
            if self.modes.get(match.id) in (MatchMode.PLAYED, MatchMode.HELD):
                self.client.update_match(match, {})
