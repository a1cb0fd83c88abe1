import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.scores.csv_import.service import CHUNK_SIZE
from changeover.scores.models import Tournament
from changeover.topics.models import Topic
from tests.factories.scores import create_match
from tests.factories.topics import create_topic
from tests.support.score_files import TENNIS_ABSTRACT_ROW, build_csv, list_matches


@pytest.fixture
def import_results(import_csv):
    def run_import(*rows, event_type="mens_singles", options=()):
        text = build_csv(TENNIS_ABSTRACT_ROW, *rows)
        return import_csv(text, "--event-type", event_type, *options)

    return run_import


def test_result_creates_match_edition_and_players(import_results):
    result = import_results()

    [match] = list_matches()
    assert result.exit_code == 0
    assert (match.status, match.sets) == ("finished", ((6, 4, None), (7, 6, 5)))
    assert (match.player_a.name, match.player_a.country) == ("Ben Cole", "DE")
    assert (match.tournament.category, match.tournament.surface) == ("tour_1000", "clay")


def test_second_run_changes_nothing(import_results):
    import_results()

    result = import_results()

    assert "created=0 updated=0 unchanged=1 rejected=0" in result.stdout
    assert [match.version for match in list_matches()] == [1]


@pytest.mark.parametrize("row", [{"loser_seed": "4"}, {"loser_name": "Adam Voss"}])
def test_side_order_does_not_depend_on_the_winner(import_results, row):
    import_results(row)

    [match] = list_matches()
    assert (match.player_b_id, match.winner) == ("ben-cole", "b")
    assert match.sets == ((4, 6, None), (6, 7, 5))


def test_name_without_accents_or_hyphen_resolves_to_existing_player(import_results):
    create_topic("Félix Auger-Aliassime", id="faa")

    import_results({"winner_name": "Felix Auger Aliassime"})

    assert list_matches()[0].player_a_id == "faa"


def test_result_completes_the_match_that_was_scored_live(import_results):
    match = create_match("Tom Berg", "Ben Cole", status="live")

    import_results({"tourney_name": "Australian Open", "tourney_date": "20270119"})

    assert list_matches() == [match]
    assert (match.status, match.winner) == ("finished", "b")


def test_mens_and_womens_files_share_one_edition(import_results):
    import_results()
    row = {"winner_name": "Ana Ruiz", "loser_name": "Mia Holt", "tourney_date": "20260503"}

    import_results(row, event_type="womens_singles")

    assert db.session.scalars(select(Tournament.tour)).all() == ["mixed"]


def test_consecutive_weeks_are_separate_editions(import_results):
    import_results({}, {"tourney_date": "20260511"})

    assert len({match.tournament_id for match in list_matches()}) == 2


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ({"score": "6-0 1-0"}, "line 3: score='6-0 1-0': set 2 (1-0) is not a completed set"),
        ({"score": ""}, "line 3: score='': a result needs a score"),
        ({"score": "0-6 0-6"}, "line 3: the sets show that the stated winner lost"),
        ({"score": "6-0 6-0"}, "line 3: a match with status=finished is frozen"),
        ({"tourney_date": "04/05/2026"}, "line 3: tourney_date='04/05/2026': the day and month"),
        ({"loser_name": "Ben Cole"}, "line 3: loser_name='Ben Cole': player ben-cole is listed"),
    ],
)
def test_bad_row_is_reported_and_the_others_are_imported(import_results, row, expected_message):
    result = import_results({}, row, {"loser_name": "Max Voss", "round": "R16"})

    assert expected_message in result.stderr
    assert (result.exit_code, len(list_matches())) == (1, 2)


def test_catalog_player_of_the_other_tour_is_rejected(import_results):
    create_topic("Ana Ruiz", tour_topic_id="womens-tour")

    result = import_results({"winner_name": "Ana Ruiz"})

    assert "line 2: event_type=mens_singles, but 'Ana Ruiz' plays on the other" in result.stderr


def test_rejected_row_creates_no_topic(import_results):
    import_results({"loser_name": "Ben Cole"})

    assert db.session.scalars(select(Topic.id).where(~Topic.is_in_catalog)).all() == []


def test_dry_run_counts_rows_and_saves_nothing(import_results):
    result = import_results(options=["--dry-run"])

    assert "created=1" in result.stdout
    assert (list_matches(), db.session.get(Topic, "ben-cole")) == ([], None)


def test_each_chunk_reports_progress(import_results):
    result = import_results(*[{}] * (CHUNK_SIZE + 1))

    assert result.stdout.splitlines() == [
        "Read 2001 of 2002 lines",
        "Read 2002 of 2002 lines",
        "Matches: created=1 updated=0 unchanged=2000 rejected=0",
    ]


def test_layout_requires_event_type(import_csv):
    result = import_csv(build_csv(TENNIS_ABSTRACT_ROW))

    assert result.exit_code == 1
    assert "needs --event-type" in result.stderr
