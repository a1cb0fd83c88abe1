import itertools
import uuid
from datetime import timedelta

import pytest

from changeover.core.database import db
from changeover.scores.enums import MatchStatus
from changeover.scores.models import Match
from tests.factories.scores import create_match
from tests.support.concurrency import run_concurrently
from tests.support.operator import build_sets, build_side

ALLOWED_TRANSITIONS = {
    "scheduled": {"scheduled", "live"},
    "live": {"live", "suspended", "finished", "retired", "walkover"},
    "suspended": {"suspended", "live"},
}
FIELDS_BY_STATUS = {
    "finished": {"sets": build_sets("6-4 6-4")},
    "retired": {"winner": "a"},
    "walkover": {"winner": "a", "sets": []},
}


@pytest.mark.parametrize(("status", "new_status"), list(itertools.product(MatchStatus, repeat=2)))
def test_update_obeys_the_state_machine(operator, status, new_status):
    match = create_match(status=status)

    response = operator.update_match(
        match, status=new_status, **FIELDS_BY_STATUS.get(new_status, {})
    )

    assert response.status_code == (
        200 if new_status in ALLOWED_TRANSITIONS.get(status, ()) else 409
    )


def test_unchanged_update_refreshes_time_and_version(operator, clock):
    match = create_match(status="live")
    clock.advance_time(timedelta(minutes=1))

    operator.update_match(match)

    assert (match.version, match.updated_at) == (2, clock.get_time())


def test_stale_version_gets_409_and_changes_nothing(operator):
    match = create_match(status="live", sets=[(4, 1)], version=7)

    response = operator.update_match(match, expectedVersion=6, sets=build_sets("3-1"))

    assert (response.status_code, response.json["field"]) == (409, "expectedVersion")
    assert match.sets == ((4, 1, None),)


def test_one_of_two_concurrent_updates_is_accepted(app, operator):
    path = f"/matches/{create_match(status='live').id}"

    def send_update():
        return operator.send_request("PATCH", path, {"expectedVersion": 1}).status_code

    assert sorted(run_concurrently(app, [send_update, send_update])) == [200, 409]


def test_omitted_fields_keep_their_values(operator):
    match = create_match(status="live", court="Court 3", server="b")

    operator.update_match(match, gamePoints={"a": "15", "b": 0})

    assert (match.court, match.server, match.game_points) == ("Court 3", "b", ("15", "0"))


def test_null_clears_an_optional_field(operator):
    assert operator.update_match(create_match(court="Court 3"), court=None).json["court"] is None


def test_new_sets_clear_the_game_points(operator):
    match = create_match(status="live", game_points=("40", "0"))

    assert operator.update_match(match, sets=build_sets("3-1")).json["gamePoints"] is None


def test_resuming_clears_the_status_note(operator):
    match = create_match(status="suspended", status_note="Rain")

    assert operator.update_match(match, status="live").json["statusNote"] is None


def test_player_of_scheduled_match_can_be_replaced(operator):
    response = operator.update_match(create_match(seed_b=2), sideB=build_side("Tom Berg"))

    assert (response.json["playerB"], response.json["sideB"]["seed"]) == ("Tom Berg", None)
    assert response.json["topicIds"][:2] == ["jannik-sinner", "tom-berg"]


def test_replacement_that_duplicates_a_match_gets_409(operator):
    create_match("Jannik Sinner", "Tom Berg")

    assert operator.update_match(create_match(), sideB=build_side("Tom Berg")).status_code == 409


@pytest.mark.parametrize(
    ("field", "value"), [("sideA", build_side("Tom Berg")), ("startTime", "2027-01-28T09:00:00Z")]
)
def test_players_and_time_of_live_match_are_fixed(operator, field, value):
    response = operator.update_match(create_match(status="live"), **{field: value})

    assert (response.status_code, response.json["field"]) == (409, field)


@pytest.mark.parametrize("status", ["scheduled", "live", "suspended"])
def test_result_ends_any_unfinished_match(operator, clock, status):
    match = create_match(status=status)

    operator.record_result(match, status="finished", sets=build_sets("4-6 6-7(3)"))

    assert (match.status, match.winner, match.finished_at) == ("finished", "b", clock.get_time())


def test_result_for_finished_match_gets_409(operator):
    match = create_match(status="finished")

    assert operator.record_result(match, status="retired", winner="b").status_code == 409


def test_scheduled_match_can_be_deleted(operator):
    match_id = create_match().id

    assert operator.send_request("DELETE", f"/matches/{match_id}").status_code == 204
    assert db.session.get(Match, match_id) is None


def test_live_match_cannot_be_deleted(operator):
    match = create_match(status="live")

    assert operator.send_request("DELETE", f"/matches/{match.id}").status_code == 409


def test_unknown_match_gets_404(operator):
    assert operator.send_request("DELETE", f"/matches/{uuid.uuid4()}").status_code == 404
