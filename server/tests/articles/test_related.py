from datetime import timedelta

from changeover.articles.content_filter import ContentFilter
from changeover.articles.related import list_related_articles
from changeover.core.dependencies import get_current_time
from tests.factories.articles import create_article


def list_related_titles(match_age_days=0, **filter_fields):
    match_time = get_current_time() - timedelta(days=match_age_days)
    content_filter = ContentFilter(**filter_fields)
    articles = list_related_articles(["sinner"], ["alcaraz"], match_time, content_filter)
    return [article.title for article in articles]


def test_articles_about_both_sides_come_first(app):
    create_article("One side", topic_ids=["sinner"])
    create_article("Both sides", topic_ids=["sinner", "alcaraz"], age_hours=5)
    create_article("Neither side", topic_ids=["zverev"])

    assert list_related_titles() == ["Both sides", "One side"]


def test_cluster_appears_once(app):
    first = create_article("Older", topic_ids=["sinner"], age_hours=2)
    create_article("Newer", topic_ids=["sinner"], cluster_id=first.cluster_id)

    assert list_related_titles() == ["Newer"]


def test_past_match_gets_articles_from_its_own_time(app):
    create_article("Today", topic_ids=["sinner"])
    create_article("Match day", topic_ids=["sinner"], age_hours=240)

    assert list_related_titles(match_age_days=10) == ["Match day"]


def test_future_match_gets_current_articles(app):
    create_article("Today", topic_ids=["sinner"])

    assert list_related_titles(match_age_days=-10) == ["Today"]


def test_blocked_source_and_topic_never_appear(app):
    create_article("Unblocked", topic_ids=["sinner"])
    create_article(topic_ids=["sinner", "doping"])
    source_id = create_article(topic_ids=["sinner"]).source_id

    titles = list_related_titles(
        blocked_topic_ids=frozenset({"doping"}), blocked_source_ids=frozenset({source_id})
    )

    assert titles == ["Unblocked"]
