"""Display-ready records: a widget draws them and applies no rule of its own."""

import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.scores.enums import StartTimeType

# Swift's ISO 8601 date decoding does not accept fractional seconds on every iOS version.
WholeSecondTime = Annotated[datetime, AfterValidator(lambda time: time.replace(microsecond=0))]


class WidgetQuery(RequestSchema):
    spoiler_free: bool = False


class WidgetSetSchema(ResponseSchema):
    """One side's cell. `tiebreak` is its superscript, and a lost set is dimmed."""

    games: int
    tiebreak: int | None
    is_lost: bool


class WidgetSideSchema(ResponseSchema):
    """`flag` is an emoji, present when the side's players share a known country."""

    name: str
    flag: str | None
    seed: int | None
    is_serving: bool
    sets: list[WidgetSetSchema]


class WidgetMatchSchema(ResponseSchema):
    """`startTime` is null once the match has started."""

    id: uuid.UUID
    deep_link: str
    status_label: str
    is_live: bool
    caption: str
    start_time: WholeSecondTime | None
    start_time_type: StartTimeType
    sides: list[WidgetSideSchema]


class WidgetHeadlineSchema(ResponseSchema):
    id: uuid.UUID
    deep_link: str
    title: str
    source_name: str


class WidgetSchema(ResponseSchema):
    """`updatedAt` is the time of the shown score, or of the response when no score is shown."""

    updated_at: WholeSecondTime
    match: WidgetMatchSchema | None
    headlines: list[WidgetHeadlineSchema]
