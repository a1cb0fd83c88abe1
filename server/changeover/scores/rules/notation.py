"""Reads and writes scores as text, such as "6-7(4) 6-3 [10-8]" or "6-2 3-0 RET"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from changeover.scores.enums import MatchStatus
from changeover.scores.rules.score import GAME_POINT_PATTERN, GamePoints, SetScore

MAX_NOTATION_LENGTH = 100
# German sources write 6:4, and French ones 6/4.
SEPARATOR = r"\s*[-–—−:/]\s*"
SET_PATTERN = re.compile(
    rf"(?P<bracket>\[)?(?P<a>[0-9]{{1,2}}){SEPARATOR}(?P<b>[0-9]{{1,2}})(?(bracket)\])"
    rf"(?:\s*\((?P<tiebreak>[0-9]{{1,2}}(?:{SEPARATOR}[0-9]{{1,2}})?)\))?"
    r"(?:[\s,;]+|$)"
)
GAME_POINTS_PATTERN = re.compile(rf"({GAME_POINT_PATTERN}){SEPARATOR}({GAME_POINT_PATTERN})")
MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
SPREADSHEET_DATE_PATTERN = re.compile(rf"\d+-{MONTH}|{MONTH}-\d+", re.IGNORECASE)

RETIREMENT_SUFFIXES = frozenset({"ret", "retd", "ret'd", "rtd", "retired"})
WALKOVER_SUFFIXES = frozenset({"w/o", "wo", "walkover"})
DEFAULT_SUFFIXES = frozenset({"def", "default", "defaulted"})
NO_RESULT_SUFFIXES = frozenset(
    {"ab", "abd", "abn", "abandoned", "played and abandoned", "played and unfinished", "bye", "unp"}
)
UNKNOWN_SCORE_SUFFIXES = frozenset({"na", "n/a", "unk"})
DEFAULT_STATUS_NOTE = "Default"


@dataclass(frozen=True)
class ParsedScore:
    sets: tuple[SetScore, ...] = ()
    # None unless the text ends in a suffix such as RET.
    status: MatchStatus | None = None
    status_note: str | None = None


def parse_score(text: str) -> ParsedScore:
    """Raise ValueError for text that is not score notation. The sets are not validated."""
    if len(text) > MAX_NOTATION_LENGTH:
        raise ValueError(f"exceeds max_length={MAX_NOTATION_LENGTH}")
    remainder = text.strip().removesuffix(".")
    sets: tuple[SetScore, ...] = ()
    while match := SET_PATTERN.match(remainder):
        tiebreak = min(map(int, re.findall("[0-9]+", match["tiebreak"] or "")), default=None)
        sets += (SetScore(int(match["a"]), int(match["b"]), tiebreak),)
        remainder = remainder[match.end() :]

    suffix = remainder.lower().replace(".", "").strip("()")
    if not remainder:
        return ParsedScore(sets)
    if suffix in RETIREMENT_SUFFIXES:
        return ParsedScore(sets, MatchStatus.RETIRED)
    if suffix in WALKOVER_SUFFIXES:
        return ParsedScore(sets, MatchStatus.WALKOVER)
    if suffix in DEFAULT_SUFFIXES:
        status = MatchStatus.RETIRED if sets else MatchStatus.WALKOVER
        return ParsedScore(sets, status, DEFAULT_STATUS_NOTE)
    raise ValueError(describe_invalid_remainder(remainder))


def describe_invalid_remainder(remainder: str) -> str:
    if remainder.lower() in NO_RESULT_SUFFIXES:
        return "the match was abandoned or not played, so it has no result"
    if remainder.lower() in UNKNOWN_SCORE_SUFFIXES or "?" in remainder:
        return "the score is marked as unknown or uncertain"
    if SPREADSHEET_DATE_PATTERN.fullmatch(remainder):
        return "a spreadsheet converted the score to a date; format the column as text"
    return f"expected a set such as 6-4 or 7-6(5), or RET, DEF or W/O, at {remainder!r}"


def parse_game_points(text: str) -> GamePoints:
    match = GAME_POINTS_PATTERN.fullmatch(text.upper())
    if match is None:
        raise ValueError("expected game points such as 30-15 or AD-40")
    return GamePoints(match[1], match[2])


def format_sets(sets: Sequence[SetScore]) -> str:
    return " ".join(
        f"{a}–{b}" if tiebreak is None else f"{a}–{b}({tiebreak})" for a, b, tiebreak in sets
    )
