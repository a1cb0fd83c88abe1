"""Keyset pagination by a timestamp and an id."""

import uuid
from datetime import datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from changeover.core.database import db
from changeover.core.pagination import Page, PageQuery, build_page, decode_cursor
from changeover.posts.models import ContentModel

Row = TypeVar("Row")


def require_utc(time: datetime) -> datetime:
    """PostgreSQL rejects some offsets that Pydantic accepts."""
    if time.utcoffset():
        raise ValueError(f"time={time} must be in UTC")
    return time


UtcDatetime = Annotated[AwareDatetime, AfterValidator(require_utc)]


class TimeCursor(BaseModel):
    time: UtcDatetime
    id: uuid.UUID


def limit_to_page(
    statement: Select[Row],
    columns: tuple[InstrumentedAttribute[datetime | None], InstrumentedAttribute[uuid.UUID]],
    query: PageQuery,
    *,
    descending: bool,
) -> Select[Row]:
    """Order `statement` by `columns` and select the `limit + 1` rows after the cursor."""
    if cursor := decode_cursor(query.cursor, TimeCursor):
        key, position = tuple_(*columns), (cursor.time, cursor.id)
        statement = statement.where(key < position if descending else key > position)
    order = [column.desc() if descending else column.asc() for column in columns]
    return statement.order_by(*order).limit(query.limit + 1)


def load_content_page(
    model: type[ContentModel],
    statement: Select[ContentModel],
    query: PageQuery,
    *,
    descending: bool = True,
) -> Page[ContentModel]:
    statement = limit_to_page(statement, (model.created_at, model.id), query, descending=descending)
    rows = db.session.scalars(statement).all()
    return build_page(rows, query.limit, lambda row: TimeCursor(time=row.created_at, id=row.id))
