import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Subquery, func, select

from changeover.core.database import db


def list_most_relevant_ids(
    candidates: Subquery, is_preferred: ColumnElement[bool], limit: int
) -> Sequence[uuid.UUID]:
    """Return one article id per cluster: the preferred articles first, then the newest.

    `candidates` has the `id`, `cluster_id` and `published_at` columns of articles.
    """
    columns = candidates.c
    order = [is_preferred.desc(), columns.published_at.desc(), columns.id.desc()]
    ranks = select(
        columns.id,
        func.rank().over(order_by=order).label("overall_rank"),
        func.rank().over(order_by=order, partition_by=columns.cluster_id).label("cluster_rank"),
    ).subquery()
    query = select(ranks.c.id).where(ranks.c.cluster_rank == 1).order_by(ranks.c.overall_rank)
    return db.session.scalars(query.limit(limit)).all()
