"""Recognizes a file's layout and reads its records."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from changeover.core.errors import ApiError, InvalidInputError
from changeover.scores.csv_import import tennis_abstract
from changeover.scores.csv_import.rows import ImportRow
from changeover.scores.csv_import.table import Header, Record
from changeover.scores.enums import MatchEventType
from changeover.scores.fields import convert_validation_error

MAX_QUOTED_LENGTH = 80
# The write path names the fields of the operator API.
FIELDS_BY_API_FIELD = {"sets": "score", "sideA": "player_a", "sideB": "player_b"}
REQUIRED_FIELDS = [name for name, field in ImportRow.model_fields.items() if field.is_required()]


@dataclass(frozen=True)
class Layout:
    columns_by_field: Mapping[str, str]
    translate_cells: Callable[[dict[str, str]], dict[str, str]]

    def parse_record(self, record: Record, event_type: MatchEventType | None) -> ImportRow:
        if record.error:
            raise InvalidInputError(record.error)
        defaults = {"event_type": event_type.value} if event_type else {}
        try:
            return ImportRow.model_validate(defaults | self.translate_cells(record.cells))
        except ValidationError as error:
            raise convert_validation_error(error) from error

    def describe_error(self, record: Record, error: ApiError) -> str:
        """Name the line, and the column and value as the file has them."""
        field = error.field or ""
        field = FIELDS_BY_API_FIELD.get(field) or to_snake(field.partition(".")[0])
        location = f"line {record.line_number}"
        if column := self.columns_by_field.get(field):
            location += f": {column}={record.cells.get(column, '')[:MAX_QUOTED_LENGTH]!r}"
        return f"{location}: {error.message}"


CHANGEOVER_LAYOUT = Layout({name: name for name in ImportRow.model_fields}, dict)
TENNIS_ABSTRACT_LAYOUT = Layout(tennis_abstract.COLUMNS_BY_FIELD, tennis_abstract.translate_cells)
KNOWN_COLUMNS = {*ImportRow.model_fields, *tennis_abstract.COLUMNS_BY_FIELD.values()}


def select_layout(header: Header, event_type: MatchEventType | None) -> Layout:
    is_tennis_abstract = not {"winner_name", "loser_name"}.isdisjoint(header.columns)
    layout = TENNIS_ABSTRACT_LAYOUT if is_tennis_abstract else CHANGEOVER_LAYOUT
    columns = {layout.columns_by_field[name] for name in REQUIRED_FIELDS if name != "event_type"}
    if missing_columns := ", ".join(sorted(columns.difference(header.columns))):
        message = f"header on line {header.line_number} lacks required columns: {missing_columns}"
        raise InvalidInputError(message)
    if is_tennis_abstract and not (event_type and event_type.is_singles):
        message = "the Tennis Abstract layout needs --event-type mens_singles or womens_singles"
        raise InvalidInputError(message)
    if event_type is None and "event_type" not in header.columns:
        raise InvalidInputError("file needs an event_type column, or pass --event-type")
    return layout
