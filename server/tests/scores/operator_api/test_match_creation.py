import uuid

import pytest

from changeover.core.database import db
from changeover.topics.models import Topic
from tests.factories.scores import create_match, create_tournament
from tests.factories.topics import create_topic
from tests.support.operator import build_match_body, build_sets, build_side


def test_new_match_is_scheduled_with_version_1(operator, tournament):
    response = operator.create_match(build_match_body(tournament))

    assert response.status_code == 201
    assert (response.json["status"], response.json["version"]) == ("scheduled", 1)


@pytest.mark.parametrize("name", ["Felix Auger Aliassime", "F. Auger-Aliassime"])
def test_name_variant_resolves_to_existing_player(operator, tournament, name):
    topic = create_topic("Félix Auger-Aliassime", id="faa")

    response = operator.create_match(build_match_body(tournament, name))

    assert response.json["sideA"]["players"][0]["topicId"] == topic.id


def test_mens_grand_slam_match_defaults_to_five_sets(operator, tournament):
    match = operator.create_match(build_match_body(tournament, bestOf=None)).json

    assert (match["bestOf"], match["scoringFormat"]) == (5, "grand_slam")


def test_date_only_start_keeps_the_written_date(operator, tournament):
    body = build_match_body(
        tournament, startTime="2027-01-29T00:00:00+11:00", startTimeType="date_only"
    )

    assert operator.create_match(body).json["startTime"] == "2027-01-29T12:00:00Z"


@pytest.mark.parametrize("status", ["scheduled", "live"])
def test_duplicate_with_swapped_players_gets_409_with_existing_id(operator, tournament, status):
    match = create_match("Tom Berg", "Leo Marsh", status=status)

    response = operator.create_match(build_match_body(tournament, "Leo Marsh", "Tom Berg"))

    assert response.status_code == 409
    assert str(match.id) in response.json["message"]


def test_same_players_can_meet_in_another_round(operator, tournament):
    create_match("Tom Berg", "Leo Marsh")
    body = build_match_body(tournament, "Tom Berg", "Leo Marsh") | {"round": "RR"}

    assert operator.create_match(body).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"tournamentId": str(uuid.UUID(int=1))}, "tournamentId"),
        ({"sideB": build_side("Jannik Sinner")}, "sideB"),
        ({"sideA": build_side("Tom Berg", "Leo Marsh")}, "sideA"),
        ({"sideA": build_side("Tom\x1b[2J")}, "sideA.players.0.name"),
        ({"drawIndex": 16}, "drawIndex"),
        ({"bestOf": 4}, "bestOf"),
        ({"startTime": "2027-01-27T12:00:00"}, "startTime"),
        ({"startTime": "9999-12-31T23:59:59-10:00"}, "startTime"),
        ({"sets": build_sets("3-2")}, "status"),
        ({"status": "live", "sets": build_sets("9-2")}, "sets"),
        ({"gamepoints": {"a": "0", "b": "0"}}, "gamepoints"),
    ],
)
def test_invalid_match_names_its_field(operator, tournament, fields, expected_field):
    response = operator.create_match(build_match_body(tournament) | fields)

    assert (response.status_code, response.json["field"]) == (422, expected_field)


def test_event_of_the_other_tour_is_rejected(operator):
    response = operator.create_match(build_match_body(create_tournament(tour="women")))

    assert response.json["field"] == "eventType"


def test_rejected_match_creates_no_player(operator, tournament):
    operator.create_match(build_match_body(tournament, "Tom Berg", drawIndex=99))

    assert db.session.get(Topic, "tom-berg") is None
