from datetime import UTC, datetime

import pytest

from tests.factories.scores import create_match
from tests.support.score_files import SCHEDULE_ROW, build_csv, list_matches


@pytest.fixture
def import_row(import_csv):
    return lambda **cells: import_csv(build_csv(SCHEDULE_ROW, cells))


def test_row_without_score_is_scheduled(import_row):
    import_row(court="Court 3", draw_index="0")

    [match] = list_matches()
    assert (match.status, match.court, match.draw_index) == ("scheduled", "Court 3", 0)


def test_live_row_updates_the_scheduled_match(import_row):
    match = create_match()

    import_row(status="Live", score="6-4 2-1", game_points="40-ad", server="A")

    assert (match.status, match.game_points, match.server) == ("live", ("40", "AD"), "a")


def test_live_row_behind_the_stored_score_is_rejected(import_row):
    match = create_match(status="live", sets=[(4, 1)])

    result = import_row(status="live", score="3-1")

    assert "stale" in result.stderr
    assert match.sets == ((4, 1, None),)


def test_doubles_row_has_two_players_per_side(import_row):
    import_row(
        event_type="Women's Doubles",
        player_a="Ana Ruiz / Mia Holt",
        country_a="ESP/gb",
        player_b="Eva Lind/Ida Roth",
    )

    players = [(player.name, player.country) for player in list_matches()[0].players_a]
    assert players == [("Ana Ruiz", "ES"), ("Mia Holt", "GB")]


@pytest.mark.parametrize("text", ["qf", "Quarter-finals"])
def test_round_is_a_code_or_a_name(import_row, text):
    import_row(round=text)

    assert list_matches()[0].round == "QF"


@pytest.mark.parametrize(
    "cells",
    [
        {"start_time": "2027-01-27 08:30Z"},
        {"start_time": "27 Jan 2027 19:30 UTC+11"},
        {"start_time": "1/27/2027 7:30 PM", "time_zone": "Australia/Melbourne"},
    ],
)
def test_time_spellings_give_the_same_instant(import_row, cells):
    import_row(**cells)

    assert list_matches()[0].start_time == datetime(2027, 1, 27, 8, 30, tzinfo=UTC)


@pytest.mark.parametrize("text", ["2027-01-28", "20270128.0", "28.01.2027", "28 January 2027"])
def test_date_without_time_of_day_is_date_only(import_row, text):
    import_row(start_time=text)

    [match] = list_matches()
    assert (match.start_time.day, match.start_time_type) == (28, "date_only")


@pytest.mark.parametrize(
    ("cells", "expected_cause"),
    [
        ({"start_time": "01/02/2027"}, "ambiguous"),
        ({"start_time": "January 2027"}, "missing"),
        ({"start_time": "27/01/27"}, "four-digit year"),
        ({"start_time": "2027-01-27 19:30"}, "needs a UTC offset"),
        ({"start_time": "2027-01-27 19:30 AEDT"}, "replace AEDT"),
        ({"status": "live", "score": "3-1 RET"}, "implies status=retired"),
        ({"score": "3-1 RET"}, "requires winner"),
        ({"country_a": "Italy"}, "country_a='Italy'"),
        ({"tournament_end_date": "2027-01-01"}, "before tournament_start_date"),
        ({"court": "Court 3,extra"}, "cell_count=10"),
        ({"court": '"Court 3'}, "invalid quoting"),
    ],
)
def test_invalid_cell_is_rejected_with_its_cause(import_row, cells, expected_cause):
    result = import_row(**cells)

    assert expected_cause in result.stderr
    assert (result.exit_code, list_matches()) == (1, [])


def test_unknown_column_is_reported(import_row):
    assert "Ignoring unknown columns: cort" in import_row(cort="Court 3").stderr
