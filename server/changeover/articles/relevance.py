import uuid

from sqlalchemy import ColumnElement, Select, Subquery, func, select


def select_ids_by_relevance(
    candidates: Subquery, is_preferred: ColumnElement[bool]
) -> Select[uuid.UUID]:
    """Select one article id per cluster: the preferred articles first, then the newest.

    `candidates` has the `id`, `cluster_id` and `published_at` columns of articles.
    """
    columns = candidates.c
    order = [is_preferred.desc(), columns.published_at.desc(), columns.id.desc()]
    ranks = select(
        columns.id,
        func.rank().over(order_by=order).label("overall_rank"),
        func.rank().over(order_by=order, partition_by=columns.cluster_id).label("cluster_rank"),
    ).subquery()
    return select(ranks.c.id).where(ranks.c.cluster_rank == 1).order_by(ranks.c.overall_rank)
