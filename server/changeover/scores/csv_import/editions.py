"""Finds or creates the tournament edition of each import row."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select

from changeover.core.database import db
from changeover.scores.csv_import.rows import ImportRow
from changeover.scores.enums import TournamentCategory, TournamentTour
from changeover.scores.models import Tournament
from changeover.scores.writes.locks import lock_tournaments
from changeover.topics.models import Topic
from changeover.topics.resolution import TournamentReference, resolve_tournaments
from changeover.topics.service import acquire_topics_lock

# Sources disagree on an edition's first day. Weekly editions must still stay apart.
START_DATE_TOLERANCE = timedelta(days=3)
DEFAULT_DURATION = timedelta(days=6)
DURATIONS_BY_CATEGORY = {TournamentCategory.GRAND_SLAM: timedelta(days=13)}


def resolve_editions(rows: Sequence[ImportRow]) -> list[Tournament]:
    """Return one locked edition per row."""
    acquire_topics_lock()
    references = [TournamentReference(row.tournament, row.surface) for row in rows]
    topics = resolve_tournaments(references)
    editions_by_topic_id = load_editions({topic.id for topic in topics.values()}, rows)
    editions = []
    for row, reference in zip(rows, references, strict=True):
        topic = topics[reference]
        edition = find_edition(editions_by_topic_id[topic.id], row.tournament_start_date)
        if edition is None:
            edition = create_edition(row, topic)
            editions_by_topic_id[topic.id].append(edition)
        editions.append(edition)

    lock_tournaments({edition.id for edition in editions})
    # The men's and women's results of one edition often come in separate files.
    for row, edition in zip(rows, editions, strict=True):
        if edition.tour is not row.event_type.tour:
            edition.tour = TournamentTour.MIXED
    return editions


def load_editions(
    topic_ids: set[str], rows: Sequence[ImportRow]
) -> defaultdict[str, list[Tournament]]:
    start_dates = {row.tournament_start_date for row in rows}
    query = select(Tournament).where(
        Tournament.topic_id.in_(topic_ids),
        Tournament.start_date <= max(start_dates) + START_DATE_TOLERANCE,
        Tournament.end_date >= min(start_dates) - START_DATE_TOLERANCE,
    )
    editions = defaultdict(list)
    for edition in db.session.scalars(query):
        editions[edition.topic_id].append(edition)
    return editions


def find_edition(editions: Sequence[Tournament], start_date: date) -> Tournament | None:
    """Prefer an exact date, then the earliest edition, so that a second run chooses the same."""
    for edition in sorted(
        editions, key=lambda item: (item.start_date != start_date, item.start_date)
    ):
        is_near_start = abs(edition.start_date - start_date) <= START_DATE_TOLERANCE
        if is_near_start or edition.start_date < start_date < edition.end_date:
            return edition
    return None


def create_edition(row: ImportRow, topic: Topic) -> Tournament:
    duration = DURATIONS_BY_CATEGORY.get(row.category, DEFAULT_DURATION)
    edition = Tournament(
        id=uuid.uuid4(),
        topic_id=topic.id,
        name=topic.name,
        tour=row.event_type.tour,
        category=row.category,
        surface=row.surface,
        city=row.city,
        country=row.country or topic.country,
        start_date=row.tournament_start_date,
        end_date=row.tournament_end_date or row.tournament_start_date + duration,
    )
    db.session.add(edition)
    return edition
