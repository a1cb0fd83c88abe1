"""Translates the Tennis Abstract results layout to the cells of the Changeover layout."""

import re

from changeover.core.errors import InvalidInputError
from changeover.scores.enums import Side, TournamentCategory
from changeover.topics.models import Surface

COLUMNS_BY_FIELD = {
    "tournament": "tourney_name",
    "tournament_start_date": "tourney_date",
    "surface": "surface",
    "category": "tourney_level",
    "round": "round",
    "best_of": "best_of",
    "player_a": "winner_name",
    "player_b": "loser_name",
    "country_a": "winner_ioc",
    "country_b": "loser_ioc",
    "seed_a": "winner_seed",
    "seed_b": "loser_seed",
    "start_time": "tourney_date",
    "score": "score",
}
LEVEL_PATTERNS = {
    TournamentCategory.GRAND_SLAM: re.compile("G"),
    TournamentCategory.OLYMPICS: re.compile("O"),
    TournamentCategory.FINALS: re.compile("F"),
    TournamentCategory.TOUR_1000: re.compile("M|PM|T1"),
    TournamentCategory.TEAM: re.compile("D"),
    TournamentCategory.TOUR_250: re.compile("I"),
    TournamentCategory.TOUR: re.compile("A|P|W|T[2-5]"),
    TournamentCategory.CHALLENGER: re.compile("C"),
    # A women's ITF level is the prize money in thousands, with "+H" for hospitality.
    TournamentCategory.ITF: re.compile(r"S|[0-9]+(\+H)?"),
}


def translate_cells(cells: dict[str, str]) -> dict[str, str]:
    if "score" not in cells:
        raise InvalidInputError("a result needs a score", field="score")
    values = {field: cells[column] for field, column in COLUMNS_BY_FIELD.items() if column in cells}
    if values.get("surface", "").lower() == "carpet":
        values["surface"] = Surface.INDOOR
    return values | {"winner": Side.A, "category": get_category(values.get("category", ""))}


def get_category(level: str) -> TournamentCategory:
    for category, pattern in LEVEL_PATTERNS.items():
        if pattern.fullmatch(level.upper()):
            return category
    return TournamentCategory.OTHER
