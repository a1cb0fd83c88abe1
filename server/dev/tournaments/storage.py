"""Reads matches, and makes the writes that the operator API does not offer."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import NotFoundError
from changeover.core.realtime.events import publish_events
from changeover.scores.events import MATCH_UPDATED
from changeover.scores.models import Match, Tournament
from changeover.scores.operator_api.tournaments import create_tournament, update_tournament
from changeover.scores.writes.locks import lock_match
from dev.tournaments.conversion import build_tournament_request
from dev.tournaments.records import FixtureTournament, build_tournament_id


def save_tournament(tournament: FixtureTournament) -> None:
    tournament_id = build_tournament_id(tournament.key)
    body = build_tournament_request(tournament, get_current_time())
    if db.session.get(Tournament, tournament_id):
        update_tournament(tournament_id, body)
    else:
        create_tournament(body).id = tournament_id


def delete_tournaments(tournaments: Sequence[FixtureTournament]) -> None:
    tournament_ids = [build_tournament_id(tournament.key) for tournament in tournaments]
    db.session.execute(delete(Match).where(Match.tournament_id.in_(tournament_ids)))
    db.session.execute(delete(Tournament).where(Tournament.id.in_(tournament_ids)))


def find_matches(*conditions: ColumnElement[bool]) -> Sequence[Match]:
    """Return the current state of each match, least recently updated first."""
    query = select(Match).where(*conditions).order_by(Match.updated_at, Match.start_time)
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def load_match(match_id: uuid.UUID) -> Match:
    matches = find_matches(Match.id == match_id)
    if not matches:
        raise NotFoundError(f"no match has id={match_id}")
    return matches[0]


def backdate_match(match_id: uuid.UUID, age: timedelta) -> Match:
    match = lock_match(match_id)
    match.updated_at = get_current_time() - age
    # The app ignores an event whose version is not newer.
    match.version += 1
    publish_events(MATCH_UPDATED, [(match.tournament_id, match.id)])
    return match


def delete_match(match_id: uuid.UUID) -> None:
    db.session.execute(delete(Match).where(Match.id == match_id))
