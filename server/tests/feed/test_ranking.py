import math
from datetime import timedelta

import pytest

from changeover.feed.scoring import calculate_score
from tests.factories.articles import create_article
from tests.support.feed import build_filter_headers, list_feed_titles


@pytest.mark.parametrize(
    ("age_hours", "followed_topic_count", "article_count", "expected"),
    [(0, 0, 1, 10), (12, 0, 1, 5), (24, 2, 1, 6.5), (12, 1, 4, 7 + math.log(2)), (-5, 0, 1, 10)],
)
def test_score_follows_formula(age_hours, followed_topic_count, article_count, expected):
    score = calculate_score(timedelta(hours=age_hours), followed_topic_count, article_count)

    assert score == pytest.approx(expected)


def test_followed_topics_rank_above_equally_recent_others(client):
    create_article("None", topic_ids=["zverev"])
    create_article("Two", topic_ids=["sinner", "gauff"])
    create_article("One", topic_ids=["sinner"])
    headers = build_filter_headers(followed_topics=["sinner", "gauff"])

    assert list_feed_titles(client, headers) == ["Two", "One", "None"]


def test_larger_cluster_ranks_above_equally_recent_article(client):
    create_article("Single")
    create_article(cluster_id=create_article("Pair").cluster_id)

    assert list_feed_titles(client) == ["Pair", "Single"]


def test_cluster_has_age_of_its_newest_article(client):
    create_article("Single", age_hours=5)
    create_article(cluster_id=create_article("Updated", age_hours=30).cluster_id)

    assert list_feed_titles(client) == ["Updated", "Single"]


def test_blocked_article_does_not_raise_its_cluster(client):
    create_article("Single", age_hours=5)
    update = create_article(cluster_id=create_article("Updated", age_hours=30).cluster_id)
    headers = build_filter_headers(blocked_sources=[update.source_id])

    assert list_feed_titles(client, headers) == ["Single", "Updated"]


def test_clusters_older_than_72_hours_follow_by_date(client):
    create_article("Oldest", age_hours=500, topic_ids=["sinner"])
    create_article("Outside, followed", age_hours=74, topic_ids=["sinner"])
    create_article("Outside", age_hours=73)
    create_article("Inside", age_hours=72)

    titles = list_feed_titles(client, build_filter_headers(followed_topics=["sinner"]))

    assert titles == ["Inside", "Outside", "Outside, followed", "Oldest"]


def test_latest_ignores_follows(client):
    create_article("Followed", age_hours=1, topic_ids=["sinner"])
    create_article("Newest")
    headers = build_filter_headers(followed_topics=["sinner"])

    assert list_feed_titles(client, headers, sort="latest") == ["Newest", "Followed"]
