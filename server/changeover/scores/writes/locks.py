"""Every write to a match holds the row lock of its tournament.

Resolve names before locking: creating a topic takes the topics lock, which must come first.
"""

import uuid
from collections.abc import Iterable

from sqlalchemy import Select, select

from changeover.core.database import db
from changeover.core.errors import NotFoundError
from changeover.scores.models import Match, Tournament


def lock_tournaments(ids: Iterable[uuid.UUID] | Select[uuid.UUID]) -> dict[uuid.UUID, Tournament]:
    """Lock in id order, so that two batches cannot deadlock."""
    query = select(Tournament).where(Tournament.id.in_(ids)).order_by(Tournament.id)
    return {item.id: item for item in db.session.scalars(query.with_for_update(key_share=True))}


def lock_match(match_id: uuid.UUID) -> Match:
    lock_tournaments(select(Match.tournament_id).where(Match.id == match_id))
    match = db.session.get(Match, match_id, populate_existing=True)
    if match is None:
        raise NotFoundError(f"no match has id={match_id}")
    return match
