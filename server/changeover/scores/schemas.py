"""The match and tournament records that every response and event shares."""

import uuid
from datetime import date, datetime

from changeover.core.schemas import ResponseSchema
from changeover.scores.enums import (
    MatchEventType,
    MatchRound,
    MatchStatus,
    PointLabelType,
    ScoringFormat,
    Side,
    StartTimeType,
    TournamentCategory,
    TournamentStatus,
    TournamentTour,
)
from changeover.topics.models import Surface


class TournamentSummarySchema(ResponseSchema):
    id: uuid.UUID
    topic_id: str
    name: str
    surface: Surface
    category: TournamentCategory


class TournamentSchema(TournamentSummarySchema):
    tour: TournamentTour
    city: str | None
    country: str | None
    start_date: date
    end_date: date
    status: TournamentStatus


class MatchPlayerSchema(ResponseSchema):
    """`shortName` is the surname, and `country` an ISO 3166-1 alpha-2 code."""

    topic_id: str
    name: str
    short_name: str
    country: str | None


class MatchSideSchema(ResponseSchema):
    players: list[MatchPlayerSchema]
    seed: int | None


class SetScoreSchema(ResponseSchema):
    """Games per side, or points for a match tiebreak. `tiebreak` is the loser's point count."""

    a: int
    b: int
    tiebreak: int | None


class GamePointsSchema(ResponseSchema):
    """0, 15, 30, 40 or AD; point counts during a tiebreak."""

    a: str
    b: str


class PointLabelSchema(ResponseSchema):
    """What `side` wins with the next point. A set or match point can also be a break point."""

    type: PointLabelType
    side: Side
    is_break_point: bool


class MatchSchema(ResponseSchema):
    """Everything a score row shows. `setWinners` has one item per set, `none` until it is won."""

    id: uuid.UUID
    tournament_id: uuid.UUID
    tournament: TournamentSummarySchema
    topic_ids: list[str]
    event_type: MatchEventType
    round: MatchRound
    draw_index: int | None
    best_of: int
    scoring_format: ScoringFormat
    court: str | None
    player_a: str
    player_b: str
    side_a: MatchSideSchema
    side_b: MatchSideSchema
    status: MatchStatus
    status_note: str | None
    sets: list[SetScoreSchema]
    set_winners: list[Side]
    game_points: GamePointsSchema | None
    point_label: PointLabelSchema | None
    server: Side
    winner: Side
    start_time: datetime
    start_time_type: StartTimeType
    finished_at: datetime | None
    updated_at: datetime
    version: int
