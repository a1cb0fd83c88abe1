"""Reads a CSV file as a spreadsheet saves it, one record at a time."""

import csv
import itertools
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TextIO

from changeover.core.errors import InvalidInputError
from changeover.core.text import normalize_text

MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_HEADER_LINE_NUMBER = 20
MAX_HEADER_LENGTH = 10_000
DELIMITERS = ",;\t|"


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    columns: list[str]


@dataclass(frozen=True)
class Record:
    line_number: int
    # Only the cells that are not empty.
    cells: dict[str, str]
    error: str | None = None


def open_file(path: Path) -> TextIO:
    return path.open(encoding="utf-8-sig", newline="")


def count_lines(path: Path) -> int:
    """Also reject an oversized or undecodable file, before any of it is imported."""
    if path.stat().st_size > MAX_FILE_BYTES:
        raise InvalidInputError(f"file exceeds max_bytes={MAX_FILE_BYTES}; split it")
    try:
        with open_file(path) as file:
            return sum(1 for _ in file)
    except UnicodeDecodeError as error:
        raise InvalidInputError('file is not UTF-8 text; save it as "CSV UTF-8"') from error


def normalize_label(text: str) -> str:
    """Return "player_a" for "Player A"."""
    return normalize_text(text).replace(" ", "_")


def build_column_key(text: str) -> str:
    """Return "playera" for "Player A", "player_a" and "PlayerA"."""
    return normalize_label(text).replace("_", "")


def find_header(path: Path, known_columns: Collection[str]) -> Header:
    """Return the line and delimiter that give the most of `known_columns`."""
    columns_by_key = {build_column_key(column): column for column in known_columns}
    with open_file(path) as file:
        lines = list(itertools.islice(file, MAX_HEADER_LINE_NUMBER))
    headers = []
    for (line_number, line), delimiter in itertools.product(enumerate(lines, 1), DELIMITERS):
        values = next(csv.reader([line[:MAX_HEADER_LENGTH]], delimiter=delimiter))
        columns = [
            columns_by_key.get(build_column_key(value), normalize_label(value)) for value in values
        ]
        if known_count := sum(column in known_columns for column in columns):
            headers.append((known_count, Header(line_number, delimiter, columns)))
    if not headers:
        raise InvalidInputError(f"the first {MAX_HEADER_LINE_NUMBER} lines hold no header row")
    _, header = max(headers, key=lambda item: item[0])
    for column in known_columns:
        if header.columns.count(column) > 1:
            raise InvalidInputError(f"header on line {header.line_number} repeats column {column}")
    return header


def read_records(path: Path, header: Header) -> Iterator[Record]:
    """Skip empty rows and repeated headers."""
    with open_file(path) as file:
        lines = itertools.islice(file, header.line_number, None)
        reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
        while True:
            line_number = header.line_number + reader.line_num + 1
            try:
                values = [value.strip() for value in next(reader)]
            except StopIteration:
                return
            except csv.Error as error:
                end_line_number = header.line_number + reader.line_num
                yield Record(line_number, {}, f"invalid quoting to line {end_line_number}: {error}")
                continue
            if any(values) and not is_header_row(values, header):
                yield build_record(line_number, values, header)


def is_header_row(values: list[str], header: Header) -> bool:
    pairs = itertools.zip_longest(values, header.columns, fillvalue="")
    return all(build_column_key(value) == column.replace("_", "") for value, column in pairs)


def build_record(line_number: int, values: list[str], header: Header) -> Record:
    column_count = len(header.columns)
    if any(values[column_count:]):
        message = f"cell_count={len(values)} exceeds the header's column_count={column_count}"
        return Record(line_number, {}, message)
    cells = {column: value for column, value in zip(header.columns, values, strict=False) if value}
    return Record(line_number, cells)
