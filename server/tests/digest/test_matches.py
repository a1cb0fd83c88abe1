from datetime import timedelta

from changeover.core.dependencies import get_current_time
from changeover.digest.matches import MAX_RESULTS
from tests.factories.scores import create_match, create_tournament
from tests.support.feed import build_filter_headers


def create_result(player_a, age_hours=1, **overrides):
    finished_at = get_current_time() - timedelta(hours=age_hours)
    return create_match(player_a, status="finished", finished_at=finished_at, **overrides)


def create_upcoming_match(player_a, hours_until_start, **overrides):
    start_time = get_current_time() + timedelta(hours=hours_until_start)
    return create_match(player_a, start_time=start_time, **overrides)


def list_players(client, section, followed_topics=(), blocked_topics=()):
    response = client.get("/digest", headers=build_filter_headers(followed_topics, blocked_topics))
    return [match["playerA"] for match in response.json[section]]


def test_results_include_followed_players(client):
    create_result("Ben Shelton")
    create_result("Taylor Fritz")

    assert list_players(client, "results", ["ben-shelton"]) == ["Ben Shelton"]


def test_results_include_seeds_in_followed_tournaments(client):
    create_result("Ben Shelton", seed_b=3)
    create_result("Taylor Fritz")
    create_result("Casper Ruud", seed_a=1, tournament=create_tournament("Wimbledon"))

    assert list_players(client, "results", ["australian-open"]) == ["Ben Shelton"]


def test_results_include_late_rounds_of_main_tour(client):
    create_result("Ben Shelton", round="QF")
    create_result("Taylor Fritz", round="R16")
    challenger = create_tournament("Quimper", category="challenger")
    create_result("Casper Ruud", round="F", tournament=challenger)

    assert list_players(client, "results") == ["Ben Shelton"]


def test_results_are_within_period_and_newest_first(client):
    create_result("Ben Shelton", age_hours=5, round="SF")
    create_result("Taylor Fritz", age_hours=2, round="QF")
    create_result("Casper Ruud", age_hours=25, round="QF")

    assert list_players(client, "results") == ["Taylor Fritz", "Ben Shelton"]


def test_results_list_followed_players_then_singles_then_doubles(client):
    pair = "Max Voss / Ben Cole"
    create_result(pair, player_b="Ian Holt / Sam Roth", event_type="mens_doubles", round="F")
    create_result("Taylor Fritz", age_hours=2, round="QF")
    create_result("Ben Shelton", age_hours=3)

    assert list_players(client, "results", ["ben-shelton"]) == ["Ben Shelton", "Taylor Fritz", pair]


def test_result_limit_keeps_followed_players(client):
    create_result("Ben Shelton", age_hours=20)
    for number in range(MAX_RESULTS):
        create_result(f"Player {number}", round="QF")

    players = list_players(client, "results", ["ben-shelton"])

    assert (len(players), players[0]) == (MAX_RESULTS, "Ben Shelton")


def test_upcoming_matches_list_followed_players_then_soonest_first(client):
    create_upcoming_match("Ben Shelton", 20)
    create_upcoming_match("Tommy Paul", 6, round="F")
    create_upcoming_match("Taylor Fritz", 3, round="SF")
    create_upcoming_match("Casper Ruud", 1)
    create_upcoming_match("Holger Rune", -72, round="SF")

    players = list_players(client, "upcomingMatches", ["ben-shelton"])

    assert players == ["Ben Shelton", "Taylor Fritz", "Tommy Paul"]


def test_match_with_blocked_topic_never_appears(client):
    create_result("Ben Shelton", round="SF")
    create_upcoming_match("Ben Shelton", 5, round="F")

    assert list_players(client, "results", blocked_topics=["ben-shelton"]) == []
    assert list_players(client, "upcomingMatches", blocked_topics=["ben-shelton"]) == []
