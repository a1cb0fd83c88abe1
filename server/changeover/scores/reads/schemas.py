import enum
import uuid
from datetime import date

from pydantic import Field

from changeover.articles.schemas import ArticleSchema
from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.core.time_zones import TimeZoneName
from changeover.scores.enums import MatchEventType, MatchRound
from changeover.scores.schemas import MatchSchema, TournamentSchema


class ScoreboardView(enum.StrEnum):
    LIVE = "live"
    TODAY = "today"
    UPCOMING = "upcoming"
    RESULTS = "results"


class ScoreboardQuery(RequestSchema):
    view: ScoreboardView = ScoreboardView.TODAY
    time_zone: TimeZoneName = "UTC"
    region: str = Field(
        default="",
        pattern="^([A-Z]{2}|[0-9]{3})?$",
        description="A locale's region code. Its tournaments sort first within their category.",
    )


class DrawQuery(RequestSchema):
    event_type: MatchEventType


class TournamentMatchesSchema(TournamentSchema):
    matches: list[MatchSchema]


class ScoreboardSchema(ResponseSchema):
    """`liveCount` is the match count of the live view.

    `activeTournamentIds` have a match in play or due soon. Subscribe to them to see a match start.
    """

    tournaments: list[TournamentMatchesSchema]
    live_count: int
    active_tournament_ids: list[uuid.UUID]


class FeaturedMatchesSchema(ResponseSchema):
    items: list[MatchSchema]


class HeadToHeadSchema(ResponseSchema):
    """Wins in earlier meetings. `since` is the date of the first one that is stored."""

    win_count_a: int
    win_count_b: int
    since: date


class RecentResultSchema(ResponseSchema):
    match_id: uuid.UUID
    is_win: bool
    opponent_name: str


class MatchDetailSchema(ResponseSchema):
    """The head-to-head and the recent results (newest first) cover only earlier matches."""

    match: MatchSchema
    head_to_head: HeadToHeadSchema | None
    recent_results_a: list[RecentResultSchema]
    recent_results_b: list[RecentResultSchema]
    related_articles: list[ArticleSchema]


class PlayerMatchesSchema(ResponseSchema):
    """`currentMatch` is the match in play, or else the next one."""

    current_match: MatchSchema | None
    recent_results: list[MatchSchema]


class CurrentEditionSchema(ResponseSchema):
    """`tournament` is null if the topic has no edition. Each of `drawEventTypes` has a draw."""

    tournament: TournamentMatchesSchema | None
    draw_event_types: list[MatchEventType]


class DrawRoundSchema(ResponseSchema):
    """Slots 2n and 2n + 1 lead to slot n of the next round. Null is a bye or an unknown match."""

    round: MatchRound
    slots: list[MatchSchema | None]


class DrawSchema(ResponseSchema):
    """With `isProvisional`, some matches have no known slot, so future pairings can differ."""

    event_type: MatchEventType
    rounds: list[DrawRoundSchema]
    is_provisional: bool
