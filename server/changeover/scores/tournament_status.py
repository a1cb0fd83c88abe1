"""A tournament's status is not stored: it follows from its dates and unfinished matches."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.scores.enums import IN_PLAY_STATUSES, MatchStatus, TournamentStatus
from changeover.scores.models import Match, Tournament
from changeover.scores.schemas import TournamentSchema
from changeover.scores.serializers import serialize_row

# A match that is still scheduled this long after its start time is no longer expected to start.
MAX_START_DELAY = timedelta(hours=24)
DUE_SOON_PERIOD = timedelta(hours=48)


def build_pending_condition(now: datetime) -> ColumnElement[bool]:
    """Match the rows that are expected to start."""
    return (Match.status == MatchStatus.SCHEDULED) & (Match.start_time > now - MAX_START_DELAY)


def build_unfinished_condition(now: datetime) -> ColumnElement[bool]:
    return Match.status.in_(IN_PLAY_STATUSES) | build_pending_condition(now)


def build_active_condition(now: datetime) -> ColumnElement[bool]:
    """Match the rows that are in play or due soon."""
    is_due_soon = build_pending_condition(now) & (Match.start_time < now + DUE_SOON_PERIOD)
    return Match.status.in_(IN_PLAY_STATUSES) | is_due_soon


def get_tournament_status(
    tournament: Tournament, unfinished_statuses: set[MatchStatus], today: date
) -> TournamentStatus:
    if unfinished_statuses.intersection(IN_PLAY_STATUSES):
        return TournamentStatus.LIVE
    if today < tournament.start_date:
        return TournamentStatus.UPCOMING
    if today <= tournament.end_date or unfinished_statuses:
        return TournamentStatus.LIVE
    return TournamentStatus.FINISHED


def serialize_tournaments(tournaments: Sequence[Tournament]) -> list[TournamentSchema]:
    now = get_current_time()
    statuses: dict[uuid.UUID, set[MatchStatus]] = {item.id: set() for item in tournaments}
    query = select(Match.tournament_id, Match.status).distinct()
    for tournament_id, status in db.session.execute(
        query.where(Match.tournament_id.in_(statuses), build_unfinished_condition(now))
    ):
        statuses[tournament_id].add(status)
    return [
        serialize_row(
            TournamentSchema,
            tournament,
            status=get_tournament_status(tournament, statuses[tournament.id], now.date()),
        )
        for tournament in tournaments
    ]


def serialize_tournament(tournament: Tournament) -> TournamentSchema:
    return serialize_tournaments([tournament])[0]
