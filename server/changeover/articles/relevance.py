import uuid

from sqlalchemy import ColumnElement, Select, Subquery, select
from sqlalchemy.dialects.postgresql import distinct_on


def select_ids_by_relevance(
    candidates: Subquery, is_preferred: ColumnElement[bool]
) -> Select[uuid.UUID]:
    """Select one article id per cluster: the preferred articles first, then the newest.

    `candidates` has the `id`, `cluster_id` and `published_at` columns of articles.
    """
    columns = candidates.c
    sort_key = [is_preferred.label("is_preferred"), columns.published_at, columns.id]
    best_articles = (
        select(*sort_key)
        .ext(distinct_on(columns.cluster_id))
        .order_by(columns.cluster_id, *(column.desc() for column in sort_key))
        .subquery()
    )
    return select(best_articles.c.id).order_by(*(column.desc() for column in best_articles.c))
