import pytest

from changeover.feed.diversity import MAX_LOOKAHEAD_COUNT
from tests.factories.articles import create_article
from tests.factories.sources import create_source
from tests.support.feed import build_filter_headers, list_feed_items, list_feed_titles


def create_articles(title, count, topic_ids=("sinner",), **overrides):
    return [create_article(title, topic_ids=list(topic_ids), **overrides) for _ in range(count)]


def create_burst(count=6, topic_ids=("sinner",)):
    """Create articles titled "Burst" from one source, and return that source."""
    source = create_source("Tour Wire")
    create_articles("Burst", count, topic_ids, source=source)
    return source


def list_indexes(client, title, followed_topics=(), **query):
    titles = list_feed_titles(client, build_filter_headers(followed_topics), **query)
    return [index for index, item in enumerate(titles) if item == title]


def test_source_has_three_cards_and_then_one_in_eight(client):
    create_burst()
    create_articles("Other", 30, age_hours=30)

    assert list_indexes(client, "Burst") == [0, 1, 2, 8, 16, 24]


def test_card_without_topic_counts_three_times_for_its_source(client):
    create_burst(count=3, topic_ids=[])
    create_articles("Other", 35, age_hours=1)

    assert list_indexes(client, "Burst") == [0, 8, 32]


def test_all_sources_share_one_betting_card_in_thirty(client):
    create_articles("Tip", 2, ["sinner", "betting"])
    create_articles("Other", 35, age_hours=1)

    assert list_indexes(client, "Tip") == [0, 30]


def test_followed_betting_topic_is_not_deferred(client):
    create_articles("Tip", 3, ["betting"])
    create_articles("Other", 1, age_hours=1)

    assert list_indexes(client, "Tip", ["betting", "sinner"]) == [0, 1, 2]


def test_cluster_with_several_sources_is_not_deferred(client):
    [lead] = create_articles("Covered", 1, source=create_burst(), age_hours=1)
    create_article(cluster_id=lead.cluster_id, age_hours=2)
    create_articles("Other", 1, age_hours=2)

    assert list_indexes(client, "Covered") == [3]


@pytest.mark.parametrize("topic_ids", [["gauff"], ["gauff", "betting"]])
def test_followed_cards_rank_above_equally_recent_others_despite_quotas(client, topic_ids):
    create_burst(topic_ids=topic_ids)
    create_articles("Other", 1)

    assert list_indexes(client, "Other", ["gauff"]) == [6]


def test_only_source_keeps_score_order(client):
    source = create_source("Tour Wire")
    expected_titles = [str(index) for index in range(MAX_LOOKAHEAD_COUNT + 5)]
    for index, title in enumerate(expected_titles):
        create_article(title, source=source, age_hours=index / 60)

    assert list_feed_titles(client) == expected_titles


@pytest.mark.parametrize("limit", [1, 4])
def test_pages_hold_every_deferred_card_once(client, limit):
    create_burst(count=10)
    create_articles("Other", 10, age_hours=1)

    items = list_feed_items(client, limit=limit)

    assert items == list_feed_items(client, limit=100)
    assert len({item["id"] for item in items}) == 20


def test_latest_has_no_quota(client):
    create_burst()
    create_articles("Other", 1, age_hours=1)

    assert list_indexes(client, "Other", sort="latest") == [6]
