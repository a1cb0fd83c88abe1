"""Card rules hold on both paths: ranked in memory (top) and listed in SQL (latest)."""

import pytest

from tests.factories.articles import create_article, create_video
from tests.factories.sources import create_source
from tests.support.feed import (
    build_filter_headers,
    create_blocked_articles,
    list_feed_items,
    list_feed_titles,
)

pytestmark = pytest.mark.parametrize("sort", ["top", "latest"])


def test_cluster_has_one_card_that_shows_its_lead(client, sort):
    lead = create_article("Lead", age_hours=2)
    create_article("Newer", cluster_id=lead.cluster_id)

    assert list_feed_titles(client, sort=sort) == ["Lead"]


def test_blocked_lead_is_replaced_by_article_with_image(client, sort):
    lead = create_article("Lead")
    image_url = "https://publisher.example/image.jpg"
    create_article("Image", cluster_id=lead.cluster_id, age_hours=1, image_url=image_url)
    create_article("No image", cluster_id=lead.cluster_id)
    headers = build_filter_headers(blocked_sources=[lead.source_id])

    assert list_feed_titles(client, headers, sort=sort) == ["Image"]


@pytest.mark.parametrize("kind", ["article", "video"])
def test_blocked_source_and_topic_never_appear(client, sort, kind):
    create_article("Unblocked", kind=kind)
    headers = create_blocked_articles(kind=kind)

    assert list_feed_titles(client, headers, sort=sort, kind=kind) == ["Unblocked"]


def test_counts_cover_unblocked_articles_and_distinct_sources(client, sort):
    lead = create_article()
    create_article(cluster_id=lead.cluster_id, source=lead.source)
    create_article(cluster_id=lead.cluster_id, age_hours=200)
    headers = create_blocked_articles(cluster_id=lead.cluster_id)

    [item] = list_feed_items(client, headers, sort=sort)

    assert (item["articleCount"], item["sourceCount"]) == (3, 2)


def test_unfiltered_feed_includes_videos(client, sort):
    create_video("Video")
    create_article("Article", age_hours=1)

    assert list_feed_titles(client, sort=sort) == ["Video", "Article"]


@pytest.mark.parametrize("query", [{"kind": "video"}, {"topicId": "gauff"}, {"sourceId": "clips"}])
def test_filter_shows_matching_article_with_counts_of_whole_cluster(client, sort, query):
    create_article("Other cluster")
    cluster_id = create_article("Lead").cluster_id
    source = create_source("Clips")
    create_video("Match", cluster_id=cluster_id, source=source, topic_ids=["gauff"], age_hours=1)

    [item] = list_feed_items(client, sort=sort, **query)

    assert (item["title"], item["articleCount"]) == ("Match", 2)


@pytest.mark.parametrize("query", [{"topicId": "doping"}, {"sourceId": "tour-wire"}])
def test_feed_of_blocked_topic_or_source_is_empty(client, sort, query):
    create_article(source=create_source("Tour Wire"), topic_ids=["doping"])
    headers = build_filter_headers(blocked_topics=["doping"], blocked_sources=["tour-wire"])

    assert list_feed_titles(client, headers, sort=sort, **query) == []
