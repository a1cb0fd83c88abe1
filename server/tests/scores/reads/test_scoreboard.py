from datetime import UTC, date, datetime, timedelta

import pytest

from changeover.scores.reads.scoreboard import MAX_RESULTS_PER_TOURNAMENT
from tests.factories.scores import create_match, create_tournament


def get_scores(client, view, **parameters):
    return client.get("/scores", query_string={"view": view} | parameters).json


def list_match_ids(client, view, **parameters):
    tournaments = get_scores(client, view, **parameters)["tournaments"]
    return [match["id"] for tournament in tournaments for match in tournament["matches"]]


@pytest.mark.parametrize(
    ("view", "expected_statuses"),
    [
        ("live", ["live", "suspended"]),
        ("today", ["live", "suspended", "scheduled", "finished"]),
        ("upcoming", ["scheduled"]),
        ("results", ["finished"]),
    ],
)
def test_view_selects_and_orders_matches_by_status(client, view, expected_statuses):
    for status in ("finished", "scheduled", "suspended", "live"):
        create_match(f"Player {status}", status=status)

    scores = get_scores(client, view)

    assert [match["status"] for match in scores["tournaments"][0]["matches"]] == expected_statuses
    assert scores["liveCount"] == 2


def test_today_is_the_local_day_of_the_caller(client):
    match = create_match(start_time=datetime(2027, 1, 28, 3, tzinfo=UTC))

    assert list_match_ids(client, "today", timeZone="America/New_York") == [str(match.id)]
    assert list_match_ids(client, "today", timeZone="Europe/London") == []


def test_date_only_match_keeps_its_date_in_every_time_zone(client):
    fields = {"start_time_type": "date_only"}
    create_match("Tom Berg", start_time=datetime(2027, 1, 27, 12, tzinfo=UTC), **fields)
    match = create_match(start_time=datetime(2027, 1, 28, 12, tzinfo=UTC), **fields)

    assert list_match_ids(client, "today", timeZone="Pacific/Auckland") == [str(match.id)]


@pytest.mark.parametrize("view", ["live", "today"])
def test_live_match_stays_listed_after_midnight(client, clock, view):
    match = create_match(status="live", start_time=datetime(2027, 1, 27, 22, tzinfo=UTC))
    clock.advance_time(timedelta(hours=13))

    assert list_match_ids(client, view) == [str(match.id)]


def test_today_includes_match_that_ended_after_midnight(client):
    match = create_match(status="finished", start_time=datetime(2027, 1, 26, 22, tzinfo=UTC))

    assert list_match_ids(client, "today") == [str(match.id)]


def test_tournament_past_its_end_date_is_live_while_a_match_is_in_play(client):
    create_match(status="live", tournament=create_tournament(end_date=date(2027, 1, 25)))

    assert get_scores(client, "live")["tournaments"][0]["status"] == "live"


def test_tournaments_sort_by_category_and_then_region(client):
    for name, category, country in [
        ("Quimper", "challenger", "FR"),
        ("Auckland", "tour_250", "NZ"),
        ("Montpellier", "tour_250", "FR"),
        ("Melbourne", "grand_slam", "AU"),
    ]:
        tournament = create_tournament(name, category=category, country=country)
        create_match(tournament=tournament, status="live")

    names = [item["name"] for item in get_scores(client, "live", region="FR")["tournaments"]]

    assert names == ["Melbourne", "Montpellier", "Auckland", "Quimper"]


def test_upcoming_lists_tournament_without_matches(client):
    create_tournament(start_date=date(2027, 2, 8), end_date=date(2027, 2, 14))

    [tournament] = get_scores(client, "upcoming")["tournaments"]

    assert (tournament["status"], tournament["matches"]) == ("upcoming", [])


def test_upcoming_omits_match_that_never_started(client, clock):
    create_match(start_time=clock.get_time() - timedelta(days=2))

    assert list_match_ids(client, "upcoming") == []


def test_results_cover_the_week_before_the_latest_result(client, clock):
    now = clock.get_time()
    matches = [
        create_match(f"Player {days}", status="finished", finished_at=now - timedelta(days=days))
        for days in (30, 36, 38)
    ]

    assert list_match_ids(client, "results") == [str(match.id) for match in matches[:2]]


def test_results_are_limited_per_tournament(client):
    for index in range(MAX_RESULTS_PER_TOURNAMENT + 1):
        create_match(f"Player {index}", status="finished")
    create_match(status="finished", tournament=create_tournament("Quimper", category="challenger"))

    tournaments = get_scores(client, "results")["tournaments"]

    assert [len(item["matches"]) for item in tournaments] == [MAX_RESULTS_PER_TOURNAMENT, 1]


def test_empty_live_view_names_the_tournaments_to_subscribe_to(client):
    match = create_match()

    assert get_scores(client, "live")["activeTournamentIds"] == [str(match.tournament_id)]


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_unchanged_scores_get_304_with_server_time(client, clock, encoding):
    create_match(status="live")
    headers = {"Accept-Encoding": encoding}
    etag = client.get("/scores", headers=headers).headers["ETag"]
    clock.advance_time(timedelta(seconds=15))

    response = client.get("/scores", headers=headers | {"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")
    assert datetime.fromisoformat(response.headers["X-Server-Time"]) == clock.get_time()


def test_update_changes_the_etag(client, operator):
    match = create_match(status="live")
    etag = client.get("/scores").headers["ETag"]
    operator.update_match(match)

    assert client.get("/scores", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"), [("timeZone", "Europe"), ("view", "all"), ("region", "France")]
)
def test_invalid_parameter_names_its_field(client, field, value):
    response = client.get("/scores", query_string={field: value})

    assert (response.status_code, response.json["field"]) == (422, field)
