import pytest

from tests.factories.scores import create_match
from tests.support.operator import build_sets
from tests.support.score_files import SCHEDULE_ROW, build_csv
from tests.support.sockets import connect_socket, wait_for_events


@pytest.fixture
def socket(app, tournament):
    return connect_socket(app, f"scores:{tournament.id}")


def test_update_emits_the_match_record(operator, socket):
    response = operator.update_match(create_match(status="live"), sets=build_sets("3-1"))

    assert wait_for_events(socket, "match.updated") == [response.json]


def test_unchanged_update_emits_a_new_version(operator, socket):
    operator.update_match(create_match(status="live"))

    assert wait_for_events(socket, "match.updated")[0]["version"] == 2


def test_correction_command_emits_an_event(run_command, socket):
    run_command("scores", "correct", create_match(status="finished").id, "--score", "4-6 3-6")

    assert wait_for_events(socket, "match.updated")[0]["winner"] == "b"


def test_import_command_emits_an_event(import_csv, socket):
    import_csv(build_csv(SCHEDULE_ROW, {"status": "live"}))

    assert wait_for_events(socket, "match.updated")[0]["status"] == "live"


def test_deletion_emits_the_match_id(operator, socket):
    match_id = str(create_match().id)

    operator.send_request("DELETE", f"/matches/{match_id}")

    assert wait_for_events(socket, "match.deleted") == [{"id": match_id}]
