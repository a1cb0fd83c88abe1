import base64
import json
import uuid
from datetime import timedelta

import pytest

from tests.factories.articles import create_article
from tests.support.feed import build_filter_headers, get_feed_page, list_feed_titles

ARTICLE_ID = str(uuid.uuid4())


def encode_payload(ranked_at, key_value):
    payload = {"ranked_at": ranked_at, "last_key": [key_value, ARTICLE_ID]}
    return base64.urlsafe_b64encode(json.dumps(payload).encode()).decode()


def test_empty_feed_has_no_cursor(client):
    assert get_feed_page(client) == {"items": [], "nextCursor": None}


@pytest.mark.parametrize("sort", ["top", "latest"])
@pytest.mark.parametrize("limit", [1, 3, 4])
def test_pages_hold_every_cluster_once(client, sort, limit):
    for age_hours in [0, 0, 0, 10, 72, 72, 80, 80, 80, 300]:
        lead = create_article(age_hours=age_hours)
        create_article(cluster_id=lead.cluster_id, age_hours=age_hours + 30)

    titles = list_feed_titles(client, sort=sort, limit=limit)

    assert titles == list_feed_titles(client, sort=sort, limit=100)
    assert len(titles) == len(set(titles)) == 10


@pytest.mark.parametrize("sort", ["top", "latest"])
def test_cursor_excludes_articles_ingested_later(client, clock, sort):
    create_article("First", age_hours=1)
    second = create_article("Second", age_hours=2)
    cursor = get_feed_page(client, sort=sort, limit=1)["nextCursor"]
    clock.advance_time(timedelta(minutes=10))
    create_article("Update", cluster_id=second.cluster_id)
    create_article("Backdated", age_hours=5)

    assert list_feed_titles(client, sort=sort, cursor=cursor) == ["Second"]


def test_cursor_fixes_ranking_time(client, clock):
    create_article("Newest")
    create_article("Recent", age_hours=1)
    create_article("Followed", age_hours=70, topic_ids=["sinner"])
    create_article("Old", age_hours=40)
    headers = build_filter_headers(followed_topics=["sinner"])
    cursor = get_feed_page(client, headers, limit=1)["nextCursor"]
    clock.advance_time(timedelta(hours=24))

    assert list_feed_titles(client, headers, cursor=cursor) == ["Recent", "Followed", "Old"]


def test_cursor_older_than_window_skips_no_cluster(client, clock):
    create_article("First")
    create_article("Second", age_hours=10)
    create_article("Third", age_hours=60)
    cursor = get_feed_page(client, limit=1)["nextCursor"]
    clock.advance_time(timedelta(days=3))

    assert list_feed_titles(client, cursor=cursor) == ["Second", "Third"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("cursor", "not-a-cursor"),
        ("limit", 0),
        ("limit", 101),
        ("sort", "oldest"),
        ("kind", "podcast"),
        ("topicId", "Not a slug"),
    ],
)
def test_invalid_parameter_is_rejected(client, field, value):
    response = client.get("/feed", query_string={field: value})

    assert (response.status_code, response.json["field"]) == (422, field)


@pytest.mark.parametrize(
    ("ranked_at", "key_value", "expected_status"),
    [
        ("0001-01-01T00:00:00Z", -1, 422),
        ("2027-01-27T00:00:00", -1, 422),
        ("2027-01-27T00:00:00Z", float("nan"), 422),
        ("2027-01-27T00:00:00Z", "9999-12-31T23:59:59-23:00", 422),
        ("0100-01-01T00:00:00Z", -1, 200),
        ("9000-01-01T00:00:00+23:00", -1, 200),
    ],
)
def test_forged_cursor_causes_no_server_error(client, ranked_at, key_value, expected_status):
    create_article()

    response = client.get("/feed", query_string={"cursor": encode_payload(ranked_at, key_value)})

    assert response.status_code == expected_status
