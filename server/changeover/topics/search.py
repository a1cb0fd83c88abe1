"""Lists and searches topics."""

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, Select, case, func, literal, select, tuple_

from changeover.core.database import db
from changeover.core.pagination import Page, build_page, decode_cursor
from changeover.core.schemas import Slug
from changeover.core.text import normalize_text
from changeover.topics.models import LAST_SORT_ORDER, Topic
from changeover.topics.schemas import TopicListQuery

LAST_MATCH_RANK = 3


class TopicCursor(BaseModel):
    match_rank: int = Field(ge=0, le=LAST_MATCH_RANK)
    sort_order: int = Field(ge=0, le=LAST_SORT_ORDER)
    id: Slug


def search_topics(text: str, *, limit: int) -> list[Topic]:
    """Return the topics that have a word starting with each word of `text`, best match first."""
    return list(db.session.scalars(select_matching_topics(text, cursor=None).limit(limit)))


def list_topics(query: TopicListQuery) -> Page[Topic]:
    cursor = decode_cursor(query.cursor, TopicCursor)
    statement = select_matching_topics(query.q, cursor) if query.q else select_all_topics(cursor)
    limit = query.limit
    if query.type is not None:
        statement = statement.where(Topic.type == query.type)
    if query.ids is not None:
        topic_ids = query.ids.split(",")
        statement = statement.where(Topic.id.in_(topic_ids))
        limit = len(topic_ids)
    rows = db.session.execute(statement.limit(limit + 1)).all()
    page = build_page(rows, limit, lambda row: build_cursor(*row))
    return Page([topic for topic, _ in page.items], page.next_cursor)


def build_cursor(topic: Topic, match_rank: int) -> TopicCursor:
    return TopicCursor(match_rank=match_rank, sort_order=topic.sort_order, id=topic.id)


def select_all_topics(cursor: TopicCursor | None) -> Select[Topic, int]:
    statement = select(Topic, literal(0)).order_by(Topic.sort_order, Topic.id)
    if cursor is None:
        return statement
    return statement.where(tuple_(Topic.sort_order, Topic.id) > (cursor.sort_order, cursor.id))


def select_matching_topics(text: str, cursor: TopicCursor | None) -> Select[Topic, int]:
    words = normalize_text(text).split()
    has_whole_words = match_terms(words)
    match_rank = case(
        (Topic.is_in_catalog & has_whole_words, 0),
        (Topic.is_in_catalog, 1),
        (has_whole_words, 2),
        else_=LAST_MATCH_RANK,
    )
    sort_key = (match_rank, Topic.sort_order, Topic.id)
    has_prefixes = match_terms([f"{word}:*" for word in words])
    statement = select(Topic, match_rank).where(has_prefixes).order_by(*sort_key)
    if cursor is None:
        return statement
    return statement.where(tuple_(*sort_key) > (cursor.match_rank, cursor.sort_order, cursor.id))


def match_terms(terms: list[str]) -> ColumnElement[bool]:
    return Topic.search_vector.bool_op("@@")(func.to_tsquery("simple", " & ".join(terms)))
