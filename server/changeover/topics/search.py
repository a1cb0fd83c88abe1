"""Lists and searches topics."""

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, Select, Text, bindparam, case, func, literal, select, tuple_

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


def match_terms(parameter_name: str) -> ColumnElement[bool]:
    terms = bindparam(parameter_name, type_=Text)
    return Topic.search_vector.bool_op("@@")(func.to_tsquery("simple", terms))


HAS_WHOLE_WORDS = match_terms("words")
MATCH_RANK = case(
    (Topic.is_in_catalog & HAS_WHOLE_WORDS, 0),
    (Topic.is_in_catalog, 1),
    (HAS_WHOLE_WORDS, 2),
    else_=LAST_MATCH_RANK,
)
MATCH_SORT_KEY = (MATCH_RANK, Topic.sort_order, Topic.id)
# Built once: constructing this statement takes longer than running it.
MATCHING_TOPICS_QUERY = (
    select(Topic, MATCH_RANK).where(match_terms("prefixes")).order_by(*MATCH_SORT_KEY)
)
BEST_TOPICS_QUERY = MATCHING_TOPICS_QUERY.limit(bindparam("limit"))


def build_match_parameters(text: str) -> dict[str, object]:
    words = normalize_text(text).split()
    return {"words": " & ".join(words), "prefixes": " & ".join(f"{word}:*" for word in words)}


def search_topics(text: str, *, limit: int) -> list[Topic]:
    """Return the topics that have a word starting with each word of `text`, best match first."""
    parameters = build_match_parameters(text) | {"limit": limit}
    return list(db.session.scalars(BEST_TOPICS_QUERY, parameters))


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
    statement = MATCHING_TOPICS_QUERY.params(build_match_parameters(text))
    if cursor is None:
        return statement
    cursor_key = (cursor.match_rank, cursor.sort_order, cursor.id)
    return statement.where(tuple_(*MATCH_SORT_KEY) > cursor_key)
