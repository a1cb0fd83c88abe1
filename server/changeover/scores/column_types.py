"""Maps the score's value types to PostgreSQL columns."""

from typing import Any

from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from changeover.scores.rules.score import GamePoints, SetScore


class SetScoresType(TypeDecorator[tuple[SetScore, ...]]):
    """Stored as `[[a, b, tiebreak], ...]`."""

    impl = JSONB
    cache_ok = True

    def process_result_value(self, value: Any, dialect: Dialect) -> tuple[SetScore, ...]:
        return tuple(SetScore(*item) for item in value)


class GamePointsType(TypeDecorator[GamePoints]):
    """Stored as `[a, b]`."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_result_value(self, value: Any, dialect: Dialect) -> GamePoints | None:
        return GamePoints(*value) if value else None
