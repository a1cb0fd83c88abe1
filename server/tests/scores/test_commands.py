import uuid

import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.scores.models import OperatorToken
from tests.factories.scores import create_match
from tests.support.operator import OperatorClient


def send_update(client, token):
    operator = OperatorClient(client, {"Authorization": f"Bearer {token}"})
    return operator.update_match(create_match()).status_code


@pytest.fixture
def token(run_command):
    return run_command("scores", "create-token", "court-1").stdout.strip()


def test_created_token_is_accepted(client, token):
    assert send_update(client, token) == 200


def test_token_is_stored_hashed(token):
    assert token not in db.session.scalars(select(OperatorToken.token_hash)).one()


def test_revoked_token_gets_401(client, run_command, token):
    run_command("scores", "revoke-token", "court-1")

    assert send_update(client, token) == 401


def test_token_list_shows_names(run_command, token):
    assert run_command("scores", "list-tokens").stdout.startswith("court-1: created_at=2027")


def test_duplicate_token_name_is_rejected(run_command, token):
    assert "already exists" in run_command("scores", "create-token", "court-1").stderr


def test_correction_changes_tiebreak_points_of_a_finished_match(run_command):
    match = create_match(status="finished", sets=[(7, 6, 2), (6, 3)])

    run_command("scores", "correct", match.id, "--score", "7-6(5) 6-3")

    assert (match.sets[0].tiebreak, match.version) == (5, 2)


@pytest.mark.parametrize(
    ("options", "expected_state"),
    [
        (["--score", "4-6 3-6"], ("finished", "b", 2)),
        (["--score", "3-1 RET", "--winner", "b"], ("retired", "b", 1)),
        (["--status", "walkover"], ("walkover", "a", 0)),
        (["--status", "live", "--score", "6-4 5-3"], ("live", "none", 2)),
        (["--status", "scheduled"], ("scheduled", "none", 0)),
    ],
)
def test_correction_changes_status_and_winner(run_command, options, expected_state):
    match = create_match(status="finished")

    run_command("scores", "correct", match.id, *options)

    assert (match.status, match.winner, len(match.sets)) == expected_state


def test_correction_replaces_a_player(run_command, tour_topics):
    match = create_match(status="finished")
    json_text = '{"sideB": {"players": [{"name": "Tom Berg"}]}}'

    run_command("scores", "correct", match.id, "--json", json_text)

    assert match.player_b_id == "tom-berg"


def test_correction_is_logged_with_old_and_new_values(run_command, caplog):
    match = create_match(status="finished")

    run_command("scores", "correct", match.id, "--score", "4-6 3-6")

    assert f"match_id={match.id}" in caplog.text
    assert "winner: 'a' -> 'b'" in caplog.text


@pytest.mark.parametrize(
    "options", [[], ["--score", "9-1 6-0"], ["--score", "six"], ["--json", "{"], ["--winner", "b"]]
)
def test_invalid_correction_changes_nothing(run_command, options):
    match = create_match(status="finished")

    assert run_command("scores", "correct", match.id, *options).exit_code != 0
    assert match.version == 1


def test_correction_of_unknown_match_is_rejected(run_command):
    result = run_command("scores", "correct", uuid.uuid4(), "--status", "live")

    assert "no match has id" in result.stderr
