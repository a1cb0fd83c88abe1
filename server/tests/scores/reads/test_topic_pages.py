from datetime import date, timedelta

import pytest

from changeover.topics.models import TopicType
from tests.factories.scores import create_match, create_tournament
from tests.factories.topics import create_topic


def get_player_matches(client):
    return client.get("/topics/jannik-sinner/matches").json


def get_edition(client):
    return client.get("/topics/australian-open/edition").json


def test_current_match_is_the_one_in_play(client):
    create_match(player_b="Tom Berg")
    match = create_match(status="live")

    assert get_player_matches(client)["currentMatch"]["id"] == str(match.id)


def test_current_match_is_otherwise_the_next_one(client, clock):
    create_match(player_b="Tom Berg", start_time=clock.get_time() + timedelta(days=2))
    match = create_match()

    assert get_player_matches(client)["currentMatch"]["id"] == str(match.id)


def test_results_of_a_player_are_newest_first(client, clock):
    yesterday = clock.get_time() - timedelta(days=1)
    create_match(player_b="Tom Berg", status="finished", finished_at=yesterday)
    create_match(player_b="Leo Marsh", status="retired")
    create_match("Max Voss", "Ben Cole", status="finished")

    results = get_player_matches(client)["recentResults"]

    assert [match["playerB"] for match in results] == ["Leo Marsh", "Tom Berg"]


@pytest.mark.parametrize(
    ("start_dates", "expected_date"),
    [
        (["2026-01-25", "2027-01-25", "2027-02-01"], "2027-01-25"),
        (["2025-05-25", "2026-05-25", "2027-05-25"], "2026-05-25"),
        (["2026-02-03", "2027-02-03"], "2027-02-03"),
        (["2027-05-25", "2028-05-25"], "2027-05-25"),
    ],
)
def test_current_edition_is_chosen_by_date(client, start_dates, expected_date):
    for start_date in map(date.fromisoformat, start_dates):
        create_tournament(start_date=start_date, end_date=start_date + timedelta(days=6))

    assert get_edition(client)["tournament"]["startDate"] == expected_date


def test_edition_lists_unfinished_matches_before_results(client):
    for status in ("finished", "scheduled", "live"):
        create_match(f"Player {status}", status=status)

    matches = get_edition(client)["tournament"]["matches"]

    assert [match["status"] for match in matches] == ["live", "scheduled", "finished"]


def test_only_knockout_events_have_a_draw(client):
    create_match(round="RR")
    create_match("Ana Ruiz", "Mia Holt", event_type="womens_singles")

    assert get_edition(client)["drawEventTypes"] == ["womens_singles"]


def test_topic_without_edition_has_null_tournament(client):
    create_topic("Australian Open", TopicType.TOURNAMENT)

    assert get_edition(client) == {"tournament": None, "drawEventTypes": []}


@pytest.mark.parametrize("resource", ["matches", "edition"])
def test_unknown_topic_gets_404(client, resource):
    assert client.get(f"/topics/unknown/{resource}").status_code == 404


def test_player_matches_of_another_topic_type_get_404(client, tournament):
    assert client.get(f"/topics/{tournament.topic_id}/matches").status_code == 404
