from datetime import timedelta

import pytest

from tests.factories.articles import create_article
from tests.factories.scores import create_match
from tests.factories.sources import create_source
from tests.factories.topics import create_topic
from tests.support.feed import build_filter_headers, create_blocked_articles, list_titles


def get_widget(client, followed_topics=("jannik-sinner",), blocked_topics=(), **query):
    headers = build_filter_headers(followed_topics, blocked_topics)
    response = client.get("/widget", query_string=query, headers=headers)
    assert response.status_code == 200, response.json
    return response.json


def test_empty_store_gives_empty_widget(client):
    assert get_widget(client) == {
        "updatedAt": "2027-01-27T12:00:00Z",
        "match": None,
        "headlines": [],
    }


def test_headlines_are_top_two_of_feed(client):
    create_article("Third", age_hours=1)
    create_article("Second")
    create_article("First", age_hours=2, topic_ids=["jannik-sinner"])

    assert list_titles(get_widget(client)["headlines"]) == ["First", "Second"]


def test_headline_has_source_and_deep_link(client):
    article = create_article(source=create_source("Tour Wire"))

    [headline] = get_widget(client)["headlines"]

    assert headline["sourceName"] == "Tour Wire"
    assert headline["deepLink"] == f"changeover://article/{article.id}"


def test_blocked_source_and_topic_never_appear(client):
    create_article("Unblocked", age_hours=1)
    headers = create_blocked_articles()

    assert list_titles(client.get("/widget", headers=headers).json["headlines"]) == ["Unblocked"]


def test_live_match_is_ready_to_display(client):
    create_topic("Jannik Sinner", country="IT")
    sets = [(6, 3), (6, 7, 5), (4, 3)]
    match = create_match(status="live", round="SF", seed_a=2, server="a", sets=sets)

    row = get_widget(client)["match"]

    assert row["deepLink"] == f"changeover://match/{match.id}"
    assert (row["statusLabel"], row["caption"]) == ("LIVE", "Australian Open · SF")
    assert row["sides"][0] == {
        "name": "J. Sinner",
        "flag": "🇮🇹",
        "seed": 2,
        "isServing": True,
        "sets": [
            {"games": 6, "tiebreak": None, "isLost": False},
            {"games": 6, "tiebreak": 5, "isLost": True},
            {"games": 4, "tiebreak": None, "isLost": False},
        ],
    }
    assert [cell["games"] for cell in row["sides"][1]["sets"]] == [3, 7, 3]


def test_spoiler_free_mode_removes_score(client):
    create_match(status="live", server="a")

    sides = get_widget(client, spoilerFree="true")["match"]["sides"]

    assert [(side["sets"], side["isServing"]) for side in sides] == [([], False), ([], False)]


def test_stale_live_score_is_delayed_and_keeps_its_time(client, clock):
    create_match(status="live")
    clock.advance_time(timedelta(minutes=3))

    widget = get_widget(client)

    assert widget["match"]["statusLabel"] == "DELAYED"
    assert widget["updatedAt"] == "2027-01-27T12:00:00Z"


def test_time_has_no_fractional_seconds(client, clock):
    clock.advance_time(timedelta(milliseconds=1500))

    assert get_widget(client)["updatedAt"] == "2027-01-27T12:00:01Z"


@pytest.mark.parametrize(
    ("status", "other_status"), [("live", "suspended"), ("suspended", "scheduled")]
)
def test_match_in_play_is_preferred(client, status, other_status):
    create_match(status=other_status)
    match = create_match("Ben Shelton", "Taylor Fritz", status=status)

    assert get_widget(client, ["australian-open"])["match"]["id"] == str(match.id)


def test_followed_player_is_preferred_to_followed_tournament(client):
    create_match("Ben Shelton", "Taylor Fritz", status="live", round="F")
    match = create_match(status="live")

    assert get_widget(client, ["australian-open", "jannik-sinner"])["match"]["id"] == str(match.id)


def test_next_followed_match_is_shown_when_none_is_live(client, clock):
    create_match("Ben Shelton", "Taylor Fritz", status="live")
    create_match(round="F", start_time=clock.get_time() + timedelta(days=2))
    create_match(round="SF", start_time=clock.get_time() + timedelta(hours=3))

    row = get_widget(client)["match"]

    assert (row["statusLabel"], row["startTime"]) == ("NEXT", "2027-01-27T15:00:00Z")


def test_finished_and_long_overdue_matches_are_not_shown(client, clock):
    create_match(status="finished")
    create_match(round="F", start_time=clock.get_time() - timedelta(days=3))

    assert get_widget(client)["match"] is None


def test_match_with_blocked_topic_is_not_shown(client):
    create_match(status="live")

    assert get_widget(client, ["australian-open"], ["carlos-alcaraz"])["match"] is None
