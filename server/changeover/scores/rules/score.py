"""The value types of a score."""

from dataclasses import dataclass
from typing import NamedTuple

from changeover.scores.enums import MatchStatus, Side

ADVANTAGE = "AD"
# The index of a value is the number of points that the side has won.
GAME_POINT_VALUES = ("0", "15", "30", "40", ADVANTAGE)
GAME_POINT_PATTERN = rf"{ADVANTAGE}|[1-9]?[0-9]"


class SetScore(NamedTuple):
    """Games per side, or points for a match tiebreak. `tiebreak` is the loser's point count."""

    a: int
    b: int
    tiebreak: int | None = None

    @property
    def leader(self) -> Side:
        if self.a == self.b:
            return Side.NONE
        return Side.A if self.a > self.b else Side.B

    @property
    def margin(self) -> int:
        return abs(self.a - self.b)


class GamePoints(NamedTuple):
    """Values of GAME_POINT_VALUES, or point counts during a tiebreak."""

    a: str
    b: str


@dataclass(frozen=True)
class Score:
    status: MatchStatus = MatchStatus.SCHEDULED
    sets: tuple[SetScore, ...] = ()
    game_points: GamePoints | None = None
    server: Side = Side.NONE
    winner: Side = Side.NONE

    @property
    def game_count(self) -> int:
        return sum(set_score.a + set_score.b for set_score in self.sets)

    def swap_sides(self) -> "Score":
        points = self.game_points
        return Score(
            status=self.status,
            sets=tuple(SetScore(b, a, tiebreak) for a, b, tiebreak in self.sets),
            game_points=GamePoints(points.b, points.a) if points else None,
            server=self.server.opponent,
            winner=self.winner.opponent,
        )


def count_sets_to_win(best_of: int) -> int:
    return best_of // 2 + 1
