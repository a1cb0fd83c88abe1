"""Converts an import row to the value that the write path takes."""

import itertools
import math
from datetime import date, datetime
from typing import cast

from changeover.core.errors import InvalidInputError
from changeover.scores.csv_import.rows import ImportRow
from changeover.scores.enums import FINAL_STATUSES, MatchEventType, MatchStatus, StartTimeType
from changeover.scores.rules.match_state import MatchChanges, build_date_only_time
from changeover.scores.rules.score import Score
from changeover.scores.rules.score_validation import validate_score
from changeover.scores.writes.match_input import MatchInput
from changeover.scores.writes.players import SideReference, build_player_reference
from changeover.topics.names import build_name_key


def build_match_input(row: ImportRow) -> MatchInput:
    score = build_score(row)
    side_a, seed_a = build_side(row.player_a, row.country_a, row.event_type), row.seed_a
    side_b, seed_b = build_side(row.player_b, row.country_b, row.event_type), row.seed_b
    # Result files list the winner first, which would reveal the winner in spoiler-free mode.
    can_reorder = score.status in FINAL_STATUSES and row.draw_index is None
    if can_reorder and build_side_key(side_b, seed_b) < build_side_key(side_a, seed_a):
        side_a, side_b, seed_a, seed_b, score = side_b, side_a, seed_b, seed_a, score.swap_sides()

    values = {
        "score": score,
        "seed_a": seed_a,
        "seed_b": seed_b,
        "best_of": row.best_of,
        "scoring_format": row.scoring_format,
        "draw_index": row.draw_index,
        "court": row.court,
        "status_note": row.status_note or row.score.status_note,
        "finished_at": convert_to_time(row.finished_at) if row.finished_at else None,
    }
    has_time_of_day = isinstance(row.start_time, datetime)
    return MatchInput(
        event_type=row.event_type,
        round=row.round,
        side_a=side_a,
        side_b=side_b,
        start_time=convert_to_time(row.start_time),
        start_time_type=row.start_time_type if has_time_of_day else StartTimeType.DATE_ONLY,
        changes=cast(MatchChanges, {key: item for key, item in values.items() if item is not None}),
    )


def build_score(row: ImportRow) -> Score:
    if row.status and row.score.status and row.status is not row.score.status:
        raise InvalidInputError(f"the score implies status={row.score.status}", field="status")
    default_status = MatchStatus.FINISHED if row.score.sets else MatchStatus.SCHEDULED
    status = row.status or row.score.status or default_status
    score = Score(status, row.score.sets, row.game_points, row.server, row.winner)
    # The write path validates too, but a rejection there makes it plan the whole chunk again.
    return validate_score(score, row.best_of) if row.best_of else score


def build_side(
    names: tuple[str, ...], countries: tuple[str | None, ...], event_type: MatchEventType
) -> SideReference:
    """A single country applies to both partners."""
    return tuple(
        build_player_reference(name, country, event_type)
        for name, country in zip(names, itertools.cycle(countries))
    )


def build_side_key(side: SideReference, seed: int | None) -> tuple[float, str]:
    return seed or math.inf, build_name_key(side[0].name)


def convert_to_time(value: datetime | date) -> datetime:
    return value if isinstance(value, datetime) else build_date_only_time(value)
