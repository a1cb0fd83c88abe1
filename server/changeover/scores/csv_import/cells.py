"""Field types that convert the text of a cell."""

import functools
import re
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainValidator

from changeover.scores.csv_import.dates import parse_date
from changeover.scores.enums import MatchRound
from changeover.scores.fields import Day, Name, Seed
from changeover.scores.rules.notation import ParsedScore, parse_game_points, parse_score
from changeover.scores.rules.rounds import ROUND_NAMES
from changeover.scores.rules.score import GamePoints
from changeover.topics.countries import convert_ioc_code
from changeover.topics.names import build_name_key, split_name

PARTNER_SEPARATOR = "/"
COUNTRY_PATTERN = re.compile(r"[A-Za-z]{2,3}")
ROUNDS_BY_NAME_KEY = {build_name_key(name): item for item, name in ROUND_NAMES.items()}


@functools.lru_cache
def normalize_choice(text: str) -> str:
    """Return "mens_singles" for "Men's Singles"."""
    return "_".join(split_name(text))


def parse_round(text: str) -> str:
    return ROUNDS_BY_NAME_KEY.get(build_name_key(text).removesuffix("s"), text.upper())


def parse_country(text: str) -> str | None:
    """Return None for an unknown IOC code: archives list former countries, such as URS."""
    if not COUNTRY_PATTERN.fullmatch(text):
        raise ValueError("expected an ISO code such as DE, or an IOC code such as GER")
    return text.upper() if len(text) == 2 else convert_ioc_code(text)


def parse_seed(text: str) -> str | None:
    """Return "3" for "[3]", and None for an entry type such as WC."""
    seed = text.strip("[]()")
    return None if seed.isalpha() else seed


def split_partners(text: str) -> list[str]:
    return [item.strip() for item in text.split(PARTNER_SEPARATOR)]


Choice = BeforeValidator(normalize_choice)
CountryCell = Annotated[str | None, BeforeValidator(parse_country)]
CountriesCell = Annotated[tuple[CountryCell, ...], BeforeValidator(split_partners)]
NamesCell = Annotated[tuple[Name, ...], Field(max_length=2), BeforeValidator(split_partners)]
DateCell = Annotated[Day, BeforeValidator(parse_date)]
RoundCell = Annotated[MatchRound, BeforeValidator(parse_round)]
SeedCell = Annotated[Seed | None, BeforeValidator(parse_seed)]
ScoreCell = Annotated[ParsedScore, PlainValidator(parse_score)]
GamePointsCell = Annotated[GamePoints, BeforeValidator(parse_game_points)]
