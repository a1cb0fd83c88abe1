import pytest

from changeover.scores.csv_import.table import MAX_FILE_BYTES
from tests.support.score_files import SCHEDULE_ROW, build_csv, list_matches

TEXT = build_csv(SCHEDULE_ROW, {"player_a": "Léo Marsh"})
HEADER, ROW = TEXT.splitlines()
TEXTS_BY_VARIANT = {
    "semicolons": TEXT.replace(",", ";"),
    "tabs": TEXT.replace(",", "\t"),
    "padding": TEXT.replace(",", " , "),
    "bom_and_crlf": "\ufeff" + TEXT.replace("\n", "\r\n"),
    "header_case": f"{HEADER.replace('_', ' ').title()}\n{ROW}",
    "title_rows": f"Tournament,Order of play\n\n{TEXT}",
    "empty_rows": f"{HEADER}\n\n,,,\n{ROW}\n\n",
    "trailing_delimiters": f"{HEADER},,\n{ROW},,,",
    "repeated_header": f"{TEXT}{HEADER}",
    "repeated_camel_case_header": f"{TEXT}{HEADER}".replace("player_a", "playerA"),
}


@pytest.mark.parametrize("variant", TEXTS_BY_VARIANT)
def test_spreadsheet_variant_reads_like_the_clean_file(import_csv, variant):
    result = import_csv(TEXTS_BY_VARIANT[variant])

    assert (result.exit_code, result.stderr) == (0, "")
    assert [match.player_a.name for match in list_matches()] == ["Léo Marsh"]


def test_line_number_counts_title_and_empty_rows(import_csv):
    result = import_csv(f"Order of play\n{HEADER}\n\n{ROW.replace('R32', 'R7')}")

    assert result.stderr.startswith("line 4: round='R7'")


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("", "no header row"),
        (ROW, "no header row"),
        (TEXT.replace("player_b", "opponent"), "lacks required columns: player_b"),
        (TEXT.replace("event_type", "event"), "needs an event_type column"),
        (f"{HEADER},round\n{ROW},F", "repeats column round"),
    ],
)
def test_unusable_header_is_rejected_with_its_cause(import_csv, text, expected_cause):
    result = import_csv(text)

    assert result.exit_code == 1
    assert expected_cause in result.stderr


def test_other_encoding_is_rejected_with_the_fix(import_csv):
    assert "CSV UTF-8" in import_csv(TEXT, encoding="cp1252").stderr


def test_oversized_file_is_rejected(run_command, tmp_path):
    path = tmp_path / "large.csv"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_BYTES + 1)

    assert "max_bytes" in run_command("scores", "import", path).stderr


@pytest.mark.parametrize(("cell", "expected_seed"), [("[3]", 3), ("3.0", 3), ("WC", None)])
def test_seed_is_read_as_a_draw_sheet_writes_it(import_csv, cell, expected_seed):
    import_csv(build_csv(SCHEDULE_ROW, {"seed_a": cell}))

    assert [match.seed_a for match in list_matches()] == [expected_seed]
