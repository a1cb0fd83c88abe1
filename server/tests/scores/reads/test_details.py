import uuid
from datetime import UTC, date, datetime

import pytest

from tests.factories.articles import create_article
from tests.factories.scores import create_match, create_tournament
from tests.factories.sources import create_source


def create_result(winner, loser, year, status="finished", **overrides):
    tournament = create_tournament(start_date=date(year, 1, 15), end_date=date(year, 1, 28))
    start_time = datetime(year, 1, 20, tzinfo=UTC)
    return create_match(
        winner, loser, tournament=tournament, status=status, start_time=start_time, **overrides
    )


def get_detail(client, match, headers=None):
    return client.get(f"/matches/{match.id}", headers=headers).json


def test_head_to_head_counts_played_meetings_in_either_order(client):
    match = create_match("Tom Berg", "Leo Marsh")
    create_result("Tom Berg", "Leo Marsh", 2022, status="walkover")
    create_result("Tom Berg", "Leo Marsh", 2023)
    create_result("Leo Marsh", "Tom Berg", 2024)
    create_result("Leo Marsh", "Tom Berg", 2025, status="retired")
    create_result("Tom Berg", "Max Voss", 2026)

    head_to_head = get_detail(client, match)["headToHead"]

    assert head_to_head == {"winCountA": 1, "winCountB": 2, "since": "2023-01-20"}


def test_context_omits_the_match_itself(client):
    detail = get_detail(client, create_match(status="finished"))

    assert (detail["headToHead"], detail["recentResultsA"]) == (None, [])


def test_recent_results_are_the_last_five_newest_first(client):
    match = create_match("Tom Berg", "Leo Marsh")
    for year in range(2020, 2026):
        create_result("Tom Berg", "Max Voss", year)
    create_result("Ben Cole", "Tom Berg", 2026)

    results = get_detail(client, match)["recentResultsA"]

    assert [item["isWin"] for item in results] == [False, True, True, True, True]
    assert results[0]["opponentName"] == "Ben Cole"


def test_round_orders_results_that_share_a_start_time(client):
    quarterfinal = create_match("Tom Berg", "Max Voss", status="finished", round="QF")
    semifinal = create_match("Tom Berg", "Leo Marsh", status="finished", round="SF")
    create_match("Tom Berg", "Ben Cole", status="finished", round="F")

    results = get_detail(client, semifinal)["recentResultsA"]

    assert [item["matchId"] for item in results] == [str(quarterfinal.id)]


def test_singles_results_omit_doubles(client):
    match = create_match("Tom Berg", "Leo Marsh")
    create_result("Tom Berg / Max Voss", "Ben Cole / Ian Holt", 2026, event_type="mens_doubles")

    assert get_detail(client, match)["recentResultsA"] == []


def test_doubles_results_cover_only_the_same_team(client):
    doubles = {"event_type": "mens_doubles"}
    match = create_match("Tom Berg / Max Voss", "Ben Cole / Ian Holt", **doubles)
    result = create_result("Max Voss / Tom Berg", "Leo Marsh / Sam Roth", 2025, **doubles)
    create_result("Tom Berg / Leo Marsh", "Max Voss / Sam Roth", 2026, **doubles)

    results = get_detail(client, match)["recentResultsA"]

    assert [item["matchId"] for item in results] == [str(result.id)]


@pytest.mark.parametrize(
    "headers", [{"X-Blocked-Source-Ids": "tour-wire"}, {"X-Blocked-Topic-Ids": "injuries"}]
)
def test_related_articles_obey_blocks(client, headers):
    match = create_match()
    create_article("Unblocked", topic_ids=["jannik-sinner"])
    create_article(source=create_source("Tour Wire"), topic_ids=["jannik-sinner", "injuries"])

    articles = get_detail(client, match, headers)["relatedArticles"]

    assert [article["title"] for article in articles] == ["Unblocked"]


def test_unknown_match_gets_404(client):
    assert client.get(f"/matches/{uuid.uuid4()}").status_code == 404
