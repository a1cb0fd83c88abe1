import uuid
from datetime import timedelta

import pytest

from changeover.catalog.service import load_topics
from changeover.scores.enums import MatchRound, MatchStatus
from dev.simulator.engine import HEARTBEAT_INTERVAL, MIN_POINT_INTERVAL
from dev.tournaments.storage import find_matches, load_match

PLAYERS = {"playerA": "Casper Ruud", "playerB": "Ben Shelton"}


@pytest.fixture
def create_custom_match(services_client):
    load_topics()

    def send_request(**fields):
        response = services_client.post("/dev/matches", json=PLAYERS | fields)
        assert response.status_code == 201, response.json
        return uuid.UUID(response.json["id"])

    return send_request


def test_custom_match_is_never_played(
    loaded_simulator, create_custom_match, services_client, clock
):
    match_id = create_custom_match()
    services_client.post("/dev/simulator/resume")

    clock.advance_time(MIN_POINT_INTERVAL)
    for _ in range(10):
        loaded_simulator.run_step()

    assert load_match(match_id).version == 1


def test_same_players_can_be_requested_without_limit(create_custom_match):
    match_ids = [create_custom_match() for _ in range(len(MatchRound) + 2)]

    assert {match.id for match in find_matches()} == set(match_ids[2:])


def test_custom_doubles_match_has_partners(create_custom_match):
    match_id = create_custom_match(
        playerA="Ann Ash / Bea Birch", playerB="Cat Cole / Di Dunn", eventType="womens_doubles"
    )

    assert [player.name for player in load_match(match_id).players_b] == ["Cat Cole", "Di Dunn"]


def test_start_makes_scheduled_match_live(create_custom_match, services_client, clock):
    match_id = create_custom_match(status="scheduled")

    services_client.post(f"/dev/matches/{match_id}/start")

    match = load_match(match_id)
    assert (match.status, match.start_time) == (MatchStatus.LIVE, clock.get_time())


def test_finish_continues_from_changed_score(create_custom_match, services_client):
    path = f"/dev/matches/{create_custom_match()}"
    services_client.patch(path, json={"sets": [{"a": 6, "b": 4}, {"a": 5, "b": 0}]})

    match = services_client.post(f"{path}/finish", json={"winner": "b"}).json

    assert [(item["a"], item["b"]) for item in match["sets"]] == [(6, 4), (5, 7), (0, 6)]


def test_invalid_score_gets_operator_api_error(create_custom_match, services_client):
    path = f"/dev/matches/{create_custom_match()}"

    response = services_client.patch(path, json={"sets": [{"a": 9, "b": 1}]})

    assert response.status_code == 422
    assert response.json["field"].startswith("sets")


def test_aged_match_gets_no_heartbeat(
    loaded_simulator, create_custom_match, services_client, clock
):
    match_id = create_custom_match()
    expected_time = clock.get_time() - timedelta(seconds=180)

    services_client.post(f"/dev/matches/{match_id}/age", json={"seconds": 180})
    clock.advance_time(HEARTBEAT_INTERVAL)
    loaded_simulator.run_step()

    assert load_match(match_id).updated_at == expected_time


def test_deleted_match_is_not_found(create_custom_match, services_client):
    path = f"/dev/matches/{create_custom_match()}"

    services_client.delete(path)

    assert services_client.post(f"{path}/start").status_code == 404
