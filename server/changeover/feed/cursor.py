"""The feed's cursor: the ranking time and the sort key of the last card returned."""

import uuid
from datetime import UTC, datetime
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, AwareDatetime, BaseModel, Field, FiniteFloat

# These bounds keep date arithmetic on a forged cursor from overflowing.
MIN_CURSOR_TIME = datetime(2, 1, 1, tzinfo=UTC)
MAX_CURSOR_TIME = datetime(9999, 1, 1, tzinfo=UTC)

CursorTime = Annotated[
    AwareDatetime,
    Field(ge=MIN_CURSOR_TIME, le=MAX_CURSOR_TIME),
    AfterValidator(lambda time: time.astimezone(UTC)),
]


class RankKey(NamedTuple):
    """Ascends through the ranked cards. `article_id` is a card's newest article."""

    negated_score: FiniteFloat
    article_id: uuid.UUID


class DateKey(NamedTuple):
    """Descends through the cards that are listed by date."""

    published_at: CursorTime
    article_id: uuid.UUID


class FeedCursor(BaseModel):
    ranked_at: CursorTime
    last_key: RankKey | DateKey
