import uuid
from datetime import date
from typing import Annotated, Literal

from pydantic import ConfigDict, Field, SkipValidation, ValidationInfo, field_validator

from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.scores.enums import (
    MatchEventType,
    MatchRound,
    MatchStatus,
    ScoringFormat,
    Side,
    StartTimeType,
    TournamentCategory,
    TournamentTour,
    UpsertOutcome,
)
from changeover.scores.fields import (
    BestOf,
    CountryCode,
    Day,
    DrawIndex,
    Name,
    Seed,
    ShortText,
    Time,
)
from changeover.scores.rules.score import GAME_POINT_PATTERN
from changeover.scores.schemas import MatchSchema
from changeover.topics.models import Surface

MAX_BATCH_SIZE = 200
MAX_SET_COUNT = 5

Count = Annotated[int, Field(ge=0, le=99)]
GamePointValue = Annotated[
    str, Field(pattern=f"^({GAME_POINT_PATTERN})$", coerce_numbers_to_str=True)
]
Version = Annotated[int, Field(ge=1, lt=2**31, description="The `version` that was last read.")]


class OperatorRequest(RequestSchema):
    """An unknown field is an error, so that a misspelled one is not silently dropped."""

    model_config = ConfigDict(extra="forbid")


class TournamentRequest(OperatorRequest):
    name: Name
    tour: TournamentTour
    category: TournamentCategory
    surface: Surface
    start_date: Day
    end_date: Day
    city: ShortText | None = None
    country: CountryCode | None = None

    @field_validator("end_date")
    @classmethod
    def validate_date_order(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date")
        if start_date and end_date < start_date:
            raise ValueError(f"endDate={end_date} is before startDate={start_date}")
        return end_date


class PlayerRequest(OperatorRequest):
    name: Name
    country: CountryCode | None = None


class SideRequest(OperatorRequest):
    players: list[PlayerRequest] = Field(min_length=1, max_length=2)
    seed: Seed | None = None


class SetScoreRequest(OperatorRequest):
    a: Count
    b: Count
    tiebreak: Count | None = None


class GamePointsRequest(OperatorRequest):
    a: GamePointValue
    b: GamePointValue


class ResultFieldsRequest(OperatorRequest):
    sets: list[SetScoreRequest] = Field(default_factory=list, max_length=MAX_SET_COUNT)
    winner: Side | None = None
    status_note: ShortText | None = None
    finished_at: Time | None = None


class MatchFieldsRequest(ResultFieldsRequest):
    status: MatchStatus | None = None
    game_points: GamePointsRequest | None = None
    server: Side | None = None
    start_time_type: StartTimeType | None = None
    best_of: BestOf | None = None
    scoring_format: ScoringFormat | None = None
    draw_index: DrawIndex | None = None
    court: ShortText | None = None


class MatchRequest(MatchFieldsRequest):
    """A match with its whole score. Without `status`, it is scheduled."""

    tournament_id: uuid.UUID
    event_type: MatchEventType
    round: MatchRound
    side_a: SideRequest
    side_b: SideRequest
    start_time: Time


class MatchChangesRequest(MatchFieldsRequest):
    round: MatchRound | None = None
    side_a: SideRequest | None = None
    side_b: SideRequest | None = None
    start_time: Time | None = None


class MatchUpdateRequest(MatchChangesRequest):
    """An omitted field keeps its value. New `sets` without `gamePoints` clear the game points."""

    expected_version: Version


class MatchResultRequest(ResultFieldsRequest):
    """Omitted `sets` keep their value. The winner of a finished match follows from its sets."""

    expected_version: Version
    status: Literal[MatchStatus.FINISHED, MatchStatus.RETIRED, MatchStatus.WALKOVER]


class MatchBatchRequest(OperatorRequest):
    """`observedAt` is when the scores were read at their source."""

    observed_at: Time
    # The service validates each row, so that an invalid row fails alone.
    matches: list[SkipValidation[MatchRequest]] = Field(max_length=MAX_BATCH_SIZE)


class BatchRowErrorSchema(ResponseSchema):
    field: str | None
    message: str


class BatchRowSchema(ResponseSchema):
    """A rejected row has `error`; any other has `match`."""

    outcome: UpsertOutcome
    match: MatchSchema | None
    error: BatchRowErrorSchema | None


class MatchBatchSchema(ResponseSchema):
    """One item per request row, in the same order."""

    items: list[BatchRowSchema]
