import pytest

from tests.factories.articles import create_article, create_video
from tests.factories.sources import create_source
from tests.support.feed import build_filter_headers, create_blocked_articles, list_titles


def create_covered_cluster(title, source_count, **overrides):
    lead = create_article(title, **overrides)
    for _ in range(source_count - 1):
        create_article(cluster_id=lead.cluster_id, **overrides)
    return lead


def list_section_titles(client, section, headers=None):
    return list_titles(client.get("/digest", headers=headers).json[section])


def test_articles_are_five_most_covered_clusters(client):
    for source_count in range(1, 7):
        create_covered_cluster(str(source_count), source_count, age_hours=source_count)

    assert list_section_titles(client, "articles") == ["6", "5", "4", "3", "2"]


def test_coverage_before_period_does_not_count(client):
    create_covered_cluster("Outside", 4, age_hours=30)
    create_article(cluster_id=create_covered_cluster("Continued", 3, age_hours=30).cluster_id)
    create_covered_cluster("Inside", 2, age_hours=5)

    assert list_section_titles(client, "articles") == ["Inside", "Continued"]


def test_videos_are_limited_to_two_with_followed_topics_first(client):
    create_video("Newest")
    create_video("Older", age_hours=1)
    create_video("Followed", age_hours=20, topic_ids=["sinner"])
    headers = build_filter_headers(followed_topics=["sinner"])

    assert list_section_titles(client, "videos", headers) == ["Followed", "Newest"]


def test_video_is_not_repeated_among_articles(client):
    create_video()

    assert list_section_titles(client, "articles") == []


@pytest.mark.parametrize(("kind", "section"), [("article", "articles"), ("video", "videos")])
def test_blocked_source_and_topic_never_appear(client, kind, section):
    create_article("Unblocked", kind=kind, age_hours=1)
    headers = create_blocked_articles(kind=kind)

    assert list_section_titles(client, section, headers) == ["Unblocked"]


def test_most_covered_clusters_are_selected_among_many(client):
    for source_count in range(1, 13):
        create_covered_cluster(str(source_count), source_count)

    assert list_section_titles(client, "articles") == ["12", "11", "10", "9", "8"]


def test_small_cluster_outranks_large_clusters_of_one_source(client):
    source = create_source()
    for _ in range(10):
        create_covered_cluster("Repeated", 5, source=source)
    create_covered_cluster("Covered", 2, age_hours=1)

    assert list_section_titles(client, "articles")[0] == "Covered"


def test_only_the_newest_videos_are_candidates(client, monkeypatch):
    monkeypatch.setattr("changeover.digest.clusters.MAX_VIDEO_CANDIDATES", 1)
    create_video("Newest")
    create_video("Older", age_hours=1)

    assert list_section_titles(client, "videos") == ["Newest"]
