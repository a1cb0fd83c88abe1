"""Cursor pagination. A cursor is a Pydantic model, sent to the client as base64url JSON."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import BaseModel, Field

from changeover.core.errors import InvalidInputError
from changeover.core.schemas import RequestSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 512

Cursor = TypeVar("Cursor", bound=BaseModel)
Item = TypeVar("Item")


class PageQuery(RequestSchema):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    cursor: str = Field(default="", max_length=MAX_CURSOR_LENGTH)


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(cursor: BaseModel) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode().rstrip("=")


def decode_cursor(text: str, cursor_class: type[Cursor]) -> Cursor | None:
    """Return None for an empty `text`, which requests the first page."""
    if not text:
        return None
    try:
        return cursor_class.model_validate_json(base64.urlsafe_b64decode(f"{text}=="))
    except ValueError as error:
        message = "cursor must be a nextCursor value returned by this endpoint"
        raise InvalidInputError(message, field="cursor") from error


def build_page(
    rows: Sequence[Item], limit: int, build_cursor: Callable[[Item], BaseModel]
) -> Page[Item]:
    """`rows` comes from a query for `limit + 1` rows; the extra row shows that more follow."""
    items = list(rows[:limit])
    next_cursor = encode_cursor(build_cursor(items[-1])) if len(rows) > limit else None
    return Page(items, next_cursor)
