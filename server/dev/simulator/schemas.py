from typing import Literal

from pydantic import Field

from changeover.core.schemas import ResponseSchema
from changeover.scores.enums import MatchEventType, MatchRound, MatchStatus, Side
from changeover.scores.operator_api.schemas import OperatorRequest
from dev.tournaments.records import EXHIBITION

MAX_AGE_SECONDS = 7 * 24 * 3600


class CustomMatchRequest(OperatorRequest):
    """`playerA` and `playerB` each hold one name, or two separated by a slash."""

    player_a: str
    player_b: str
    status: Literal[MatchStatus.SCHEDULED, MatchStatus.LIVE] = MatchStatus.LIVE
    event_type: MatchEventType = MatchEventType.MENS_SINGLES
    round: MatchRound | None = None
    tournament_key: str = EXHIBITION.key


class MatchWinnerRequest(OperatorRequest):
    winner: Literal[Side.A, Side.B]


class MatchAgeRequest(OperatorRequest):
    seconds: int = Field(ge=0, le=MAX_AGE_SECONDS)


class SimulatorSchema(ResponseSchema):
    is_paused: bool
