"""One row of the Changeover layout. Each field is a column."""

from datetime import date, datetime
from typing import Annotated

from pydantic import BaseModel, ValidationInfo, field_validator

from changeover.core.time_zones import TimeZoneName
from changeover.scores.csv_import.cells import (
    Choice,
    CountriesCell,
    CountryCell,
    DateCell,
    GamePointsCell,
    NamesCell,
    RoundCell,
    ScoreCell,
    SeedCell,
)
from changeover.scores.csv_import.dates import add_time_zone, parse_date_or_time
from changeover.scores.enums import (
    MatchEventType,
    MatchStatus,
    ScoringFormat,
    Side,
    StartTimeType,
    TournamentCategory,
)
from changeover.scores.fields import BestOf, DrawIndex, Name, ShortText, validate_year
from changeover.scores.rules.notation import ParsedScore
from changeover.topics.models import Surface


class ImportRow(BaseModel):
    tournament: Name
    tournament_start_date: DateCell
    tournament_end_date: DateCell | None = None
    surface: Annotated[Surface, Choice]
    category: Annotated[TournamentCategory, Choice] = TournamentCategory.OTHER
    city: ShortText | None = None
    country: CountryCell = None

    event_type: Annotated[MatchEventType, Choice]
    round: RoundCell
    draw_index: DrawIndex | None = None
    best_of: BestOf | None = None
    scoring_format: Annotated[ScoringFormat, Choice] | None = None
    court: ShortText | None = None

    player_a: NamesCell
    player_b: NamesCell
    country_a: CountriesCell = (None,)
    country_b: CountriesCell = (None,)
    seed_a: SeedCell = None
    seed_b: SeedCell = None

    # Before the times, whose validator reads it.
    time_zone: TimeZoneName | None = None
    start_time: datetime | date
    start_time_type: Annotated[StartTimeType, Choice] = StartTimeType.EXACT
    finished_at: datetime | date | None = None

    status: Annotated[MatchStatus, Choice] | None = None
    status_note: ShortText | None = None
    score: ScoreCell = ParsedScore()
    game_points: GamePointsCell | None = None
    server: Annotated[Side, Choice] = Side.NONE
    winner: Annotated[Side, Choice] = Side.NONE

    @field_validator("start_time", "finished_at", mode="plain")
    @classmethod
    def parse_time(cls, text: str, info: ValidationInfo) -> datetime | date:
        value = validate_year(parse_date_or_time(text))
        if isinstance(value, datetime):
            return add_time_zone(value, info.data.get("time_zone"))
        return value

    @field_validator("tournament_end_date")
    @classmethod
    def validate_date_order(cls, end_date: date, info: ValidationInfo) -> date:
        if end_date < info.data.get("tournament_start_date", end_date):
            raise ValueError("must not be before tournament_start_date")
        return end_date
