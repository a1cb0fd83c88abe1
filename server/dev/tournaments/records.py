"""Reads the CSV files in data/. Their days and hours are relative to the stack's start."""

import csv
import functools
import uuid
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel

from changeover.scores.enums import (
    MatchEventType,
    MatchRound,
    MatchStatus,
    Side,
    TournamentCategory,
    TournamentTour,
)
from changeover.topics.models import Surface

DATA_DIRECTORY = Path(__file__).parent / "data"
TOURNAMENT_ID_NAMESPACE = uuid.UUID("6f1d0c0e-3b0a-4c53-9a55-7d1f6c2b8e41")

Record = TypeVar("Record", bound=BaseModel)


class FixtureTournament(BaseModel, extra="forbid"):
    key: str
    name: str
    tour: TournamentTour
    surface: Surface
    category: TournamentCategory
    city: str
    country: str
    start_day: int
    end_day: int


class FixtureMatch(BaseModel, extra="forbid"):
    event_type: MatchEventType
    round: MatchRound
    draw_index: int | None = None
    # One name, or two separated by a slash.
    side_a: str
    seed_a: int | None = None
    side_b: str
    seed_b: int | None = None
    status: MatchStatus
    winner: Side = Side.NONE
    score: str = ""
    game_points: str = "0-0"
    start_hour: float = 0
    court: str | None = None
    status_note: str | None = None


class FixturePlayer(BaseModel, extra="forbid"):
    """A player that the catalog lacks. League players are fictional."""

    name: str
    country: str
    is_league_player: bool


# Holds the matches that the control endpoints create. It is stored with the first of them.
EXHIBITION = FixtureTournament(
    key="exhibition",
    name="Lakeside Invitational",
    tour=TournamentTour.MIXED,
    surface=Surface.HARD,
    category=TournamentCategory.OTHER,
    city="Lausanne",
    country="CH",
    start_day=-1,
    end_day=6,
)


def build_tournament_id(key: str) -> uuid.UUID:
    """A stable id tells a fixture tournament from one that an operator added."""
    return uuid.uuid5(TOURNAMENT_ID_NAMESPACE, key)


def read_records(relative_path: str, record_class: type[Record]) -> list[Record]:
    with (DATA_DIRECTORY / relative_path).open(encoding="utf-8", newline="") as file:
        return [
            record_class.model_validate({name: value for name, value in row.items() if value})
            for row in csv.DictReader(file)
        ]


def read_tournaments() -> list[FixtureTournament]:
    return read_records("tournaments.csv", FixtureTournament)


def read_matches(tournament_key: str) -> list[FixtureMatch]:
    return read_records(f"matches/{tournament_key}.csv", FixtureMatch)


@functools.cache
def read_players() -> dict[str, FixturePlayer]:
    """Map each player's name to the player."""
    return {player.name: player for player in read_records("players.csv", FixturePlayer)}
