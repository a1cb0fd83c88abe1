from datetime import timedelta

import pytest

from tests.factories.scores import create_match, create_tournament


def list_first_players(client, headers=None):
    return [
        item["playerA"] for item in client.get("/scores/featured", headers=headers).json["items"]
    ]


def test_followed_player_starting_within_an_hour_precedes_live_matches(client, clock):
    create_match("Tom Berg")
    create_match("Leo Marsh", status="live")
    create_match(
        "Max Voss / Ben Cole",
        "Ian Holt / Sam Roth",
        event_type="mens_doubles",
        start_time=clock.get_time() + timedelta(hours=1),
    )

    players = list_first_players(client, {"X-Followed-Topic-Ids": "ben-cole,mens-tour"})

    assert players == ["Max Voss / Ben Cole", "Leo Marsh", "Tom Berg"]


def test_live_tour_singles_precede_a_followed_player_starting_later(client, clock):
    create_match("Tom Berg", start_time=clock.get_time() + timedelta(hours=2))
    create_match("Leo Marsh", status="live")

    players = list_first_players(client, {"X-Followed-Topic-Ids": "tom-berg"})

    assert players == ["Leo Marsh", "Tom Berg"]


def test_followed_player_starting_later_precedes_live_doubles_and_challengers(client, clock):
    challenger = create_tournament("Quimper", category="challenger")
    create_match("Leo Marsh", status="live", tournament=challenger)
    create_match(
        "Max Voss / Ben Cole", "Ian Holt / Sam Roth", event_type="mens_doubles", status="live"
    )
    create_match("Tom Berg", start_time=clock.get_time() + timedelta(hours=20))

    assert list_first_players(client, {"X-Followed-Topic-Ids": "tom-berg"})[0] == "Tom Berg"


def test_followed_tournament_precedes_a_more_important_one(client):
    create_match("Tom Berg")
    create_match("Leo Marsh", tournament=create_tournament("Quimper", category="challenger"))

    assert list_first_players(client) == ["Tom Berg", "Leo Marsh"]
    assert list_first_players(client, {"X-Followed-Topic-Ids": "quimper"})[0] == "Leo Marsh"


def test_results_and_distant_matches_are_omitted(client, clock):
    create_match("Tom Berg", status="finished")
    create_match("Leo Marsh", start_time=clock.get_time() + timedelta(days=3))

    assert list_first_players(client) == []


@pytest.mark.parametrize("topic_id", ["carlos-alcaraz", "australian-open", "mens-tour"])
def test_match_with_blocked_topic_is_omitted(client, topic_id):
    create_match(status="live")

    assert list_first_players(client, {"X-Blocked-Topic-Ids": topic_id}) == []
