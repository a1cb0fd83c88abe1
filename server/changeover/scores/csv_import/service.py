"""Imports a file in chunks, which bounds the memory and the time for which locks are held."""

import itertools
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from changeover.core.errors import ApiError
from changeover.scores.csv_import.conversion import build_match_input
from changeover.scores.csv_import.editions import resolve_editions
from changeover.scores.csv_import.layouts import CHANGEOVER_LAYOUT, KNOWN_COLUMNS, select_layout
from changeover.scores.csv_import.rows import ImportRow
from changeover.scores.csv_import.table import Record, count_lines, find_header, read_records
from changeover.scores.csv_import.tours import check_player_tours, load_catalog_tours
from changeover.scores.enums import MatchEventType, UpsertOutcome
from changeover.scores.writes.match_input import MatchInput
from changeover.scores.writes.upsert import UpsertPlan, UpsertResult, save_accepted_rows

CHUNK_SIZE = 2000

ParsedRow = tuple[ImportRow, MatchInput]


@dataclass(frozen=True)
class ChunkResult:
    last_line_number: int
    outcome_counts: Counter[UpsertOutcome]
    error_messages: list[str]


class FileImport:
    """The constructor raises InvalidInputError for a file that cannot be imported at all."""

    def __init__(self, path: Path, event_type: MatchEventType | None) -> None:
        self.line_count = count_lines(path)
        self._path = path
        self._event_type = event_type
        self._header = find_header(path, KNOWN_COLUMNS)
        self._layout = select_layout(self._header, event_type)
        self._catalog_tours = load_catalog_tours()

    def list_unknown_columns(self) -> list[str]:
        """Return the columns that may be misspelled. Other layouts have many unused columns."""
        if self._layout is not CHANGEOVER_LAYOUT:
            return []
        columns = filter(None, self._header.columns)
        return [column for column in columns if column not in ImportRow.model_fields]

    def import_chunks(self) -> Iterator[ChunkResult]:
        """The caller commits or rolls back after each chunk."""
        records = read_records(self._path, self._header)
        while chunk := list(itertools.islice(records, CHUNK_SIZE)):
            yield self._import_chunk(chunk)

    def _parse_record(self, record: Record) -> ParsedRow:
        row = self._layout.parse_record(record, self._event_type)
        item = build_match_input(row)
        check_player_tours(item, self._catalog_tours)
        return row, item

    def _import_chunk(self, records: Sequence[Record]) -> ChunkResult:
        rows: dict[int, ParsedRow] = {}
        results: dict[int, UpsertResult] = {}
        for index, record in enumerate(records):
            try:
                rows[index] = self._parse_record(record)
            except ApiError as error:
                results[index] = UpsertResult(UpsertOutcome.REJECTED, error=error)
        results |= save_accepted_rows(rows, build_plan)
        return ChunkResult(
            last_line_number=records[-1].line_number,
            outcome_counts=Counter(result.outcome for result in results.values()),
            error_messages=[
                self._layout.describe_error(records[index], result.error)
                for index, result in sorted(results.items())
                if result.error
            ],
        )


def build_plan(rows: Sequence[ParsedRow]) -> UpsertPlan:
    editions = resolve_editions([row for row, _ in rows])
    upsert_rows = [(edition.id, item) for edition, (_, item) in zip(editions, rows, strict=True)]
    return UpsertPlan(upsert_rows, observed_at=None)
