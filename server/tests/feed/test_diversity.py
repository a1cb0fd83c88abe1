import pytest

from tests.factories.articles import create_article
from tests.factories.sources import create_source
from tests.support.feed import build_filter_headers, list_feed_titles


def create_burst(topic_ids=("sinner",)):
    """Create ten articles from one source, and an older one from another source."""
    source = create_source("Tour Wire")
    for index in range(10):
        create_article(str(index), source=source, age_hours=index / 60, topic_ids=list(topic_ids))
    create_article("Other source", age_hours=1, topic_ids=["sinner"])
    return source


def test_other_source_ranks_after_three_cards_of_burst(client):
    create_burst()

    assert list_feed_titles(client) == [*"012", "Other source", *"3456789"]


@pytest.mark.parametrize("topic_ids", [["sinner", "betting"], []])
def test_other_source_ranks_after_one_low_relevance_card(client, topic_ids):
    create_burst(topic_ids)

    assert list_feed_titles(client).index("Other source") == 1


def test_followed_betting_topic_has_default_cost(client):
    create_burst(["betting"])
    headers = build_filter_headers(followed_topics=["betting", "sinner"])

    assert list_feed_titles(client, headers).index("Other source") == 3


def test_cluster_with_several_sources_has_no_penalty(client):
    lead = create_article("Covered", source=create_burst(), age_hours=1, topic_ids=["gauff"])
    create_article(cluster_id=lead.cluster_id, age_hours=2)

    titles = list_feed_titles(client)

    assert titles.index("Covered") < titles.index("Other source")


def test_penalized_followed_card_ranks_above_equally_recent_others(client):
    create_burst(["gauff"])
    create_article("Not followed", topic_ids=["sinner"])

    titles = list_feed_titles(client, build_filter_headers(followed_topics=["gauff"]))

    assert titles[-2:] == ["Not followed", "Other source"]


def test_latest_has_no_penalty(client):
    create_burst()

    assert list_feed_titles(client, sort="latest")[-1] == "Other source"
