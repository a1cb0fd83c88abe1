import uuid

import pytest

from changeover.topics.models import Surface, TopicType
from tests.factories.articles import create_article, create_cluster
from tests.factories.sources import create_source
from tests.factories.topics import create_topic
from tests.support.feed import build_filter_headers, create_blocked_articles, list_titles


def test_article_includes_its_source(client):
    article = create_article(source=create_source("Tour Wire"))

    response = client.get(f"/articles/{article.id}")

    assert response.json["source"] == {"id": "tour-wire", "name": "Tour Wire", "logoUrl": None}


def test_article_includes_its_topics_in_order(client):
    topics = [create_topic("Coco Gauff"), create_topic("Iga Swiatek")]
    article = create_article(topic_ids=[topic.id for topic in reversed(topics)])

    response = client.get(f"/articles/{article.id}")

    assert [topic["name"] for topic in response.json["topics"]] == ["Iga Swiatek", "Coco Gauff"]


def test_article_has_surface_of_its_first_tournament(client):
    create_topic("Rome", TopicType.TOURNAMENT, surface=Surface.CLAY)
    create_topic("Wimbledon", TopicType.TOURNAMENT, surface=Surface.GRASS)
    article = create_article(topic_ids=[create_topic("Coco Gauff").id, "wimbledon", "rome"])

    assert client.get(f"/articles/{article.id}").json["surface"] == "grass"


def test_article_counts_exclude_blocked_articles(client):
    article = create_article()
    create_article(cluster_id=article.cluster_id, source=article.source)
    headers = create_blocked_articles(cluster_id=article.cluster_id)

    body = client.get(f"/articles/{article.id}", headers=headers).json

    assert (body["articleCount"], body["sourceCount"]) == (2, 1)


def test_cluster_lists_articles_newest_first(client):
    lead = create_article("Second", age_hours=2)
    create_article("Third", age_hours=3, cluster_id=lead.cluster_id)
    create_article("First", age_hours=1, cluster_id=lead.cluster_id)

    body = client.get(f"/clusters/{lead.cluster_id}").json

    assert list_titles(body["articles"]) == ["First", "Second", "Third"]
    assert body["leadArticleId"] == str(lead.id)


def test_blocked_source_and_topic_never_appear_in_cluster(client):
    article = create_article("Unblocked")
    headers = create_blocked_articles(cluster_id=article.cluster_id)

    body = client.get(f"/clusters/{article.cluster_id}", headers=headers).json

    assert list_titles(body["articles"]) == ["Unblocked"]
    assert (body["articleCount"], body["sourceCount"]) == (1, 1)


def test_fully_blocked_cluster_is_empty(client):
    article = create_article()
    headers = build_filter_headers(blocked_sources=[article.source_id])

    body = client.get(f"/clusters/{article.cluster_id}", headers=headers).json

    assert (body["articles"], body["leadArticleId"]) == ([], None)


def test_cluster_id_resolves_through_merges(client):
    article = create_article()
    merged_once = create_cluster(merged_into_id=article.cluster_id)
    merged_twice = create_cluster(merged_into_id=merged_once.id)

    assert client.get(f"/clusters/{merged_twice.id}").json["id"] == str(article.cluster_id)


@pytest.mark.parametrize("collection", ["articles", "clusters"])
def test_unknown_id_returns_404(client, collection):
    assert client.get(f"/{collection}/{uuid.uuid4()}").status_code == 404
