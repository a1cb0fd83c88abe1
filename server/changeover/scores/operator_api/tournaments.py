import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.errors import ConflictError, NotFoundError
from changeover.scores.models import Tournament
from changeover.scores.operator_api.schemas import TournamentRequest
from changeover.topics.resolution import TournamentReference, resolve_tournaments
from changeover.topics.service import acquire_topics_lock


def create_tournament(body: TournamentRequest) -> Tournament:
    reference = TournamentReference(body.name, body.surface)
    topic = resolve_tournaments([reference])[reference]
    tournament = Tournament(id=uuid.uuid4(), topic_id=topic.id, **body.model_dump())
    check_unique_edition(tournament, body)
    db.session.add(tournament)
    return tournament


def update_tournament(tournament_id: uuid.UUID, body: TournamentRequest) -> Tournament:
    """The topic stays the same, so that a renamed edition keeps its followers."""
    tournament = db.session.get(Tournament, tournament_id)
    if tournament is None:
        raise NotFoundError(f"no tournament has id={tournament_id}")
    check_unique_edition(tournament, body)
    for name, value in body.model_dump().items():
        setattr(tournament, name, value)
    return tournament


def check_unique_edition(tournament: Tournament, body: TournamentRequest) -> None:
    # Every writer of editions holds this lock, so the check stays true until the commit.
    acquire_topics_lock()
    other_id = db.session.scalar(
        select(Tournament.id).where(
            Tournament.topic_id == tournament.topic_id,
            Tournament.start_date == body.start_date,
            Tournament.id != tournament.id,
        )
    )
    if other_id:
        message = f"an edition with startDate={body.start_date} already exists with id={other_id}"
        raise ConflictError(message, field="startDate")
