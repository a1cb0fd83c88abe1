"""Each test loads the window with one request, changes the store, and requests again."""

from datetime import timedelta

from sqlalchemy import delete, update

from changeover.articles.models import Article, Cluster
from changeover.articles.service import add_article_topic
from changeover.core.database import db
from changeover.feed.window import get_current_window
from tests.factories.articles import create_article
from tests.factories.topics import create_topic
from tests.support.feed import (
    build_filter_headers,
    get_feed_page,
    list_feed_items,
    list_feed_titles,
)


def test_new_article_appears_in_next_request(client):
    get_feed_page(client)

    create_article("New")

    assert list_feed_titles(client) == ["New"]


def test_bulk_update_appears_in_next_request(client):
    article = create_article("Original")
    get_feed_page(client)

    db.session.execute(update(Article), [{"id": article.id, "title": "Reworded"}])

    assert list_feed_titles(client) == ["Reworded"]


def test_added_topic_is_blocked_in_next_request(client):
    article = create_article()
    topic = create_topic("Coco Gauff")
    get_feed_page(client)

    add_article_topic(article, topic)

    assert list_feed_titles(client, build_filter_headers(blocked_topics=[topic.id])) == []


def test_merged_clusters_have_one_card_in_next_request(client):
    surviving_article, moved_article = create_article(), create_article()
    get_feed_page(client)

    db.session.get(Cluster, moved_article.cluster_id).merged_into_id = surviving_article.cluster_id
    moved_article.cluster_id = surviving_article.cluster_id

    assert [item["articleCount"] for item in list_feed_items(client)] == [2]


def test_pruned_article_is_not_counted_in_next_request(client):
    cluster_id = create_article().cluster_id
    old_article = create_article(cluster_id=cluster_id, age_hours=200)
    get_feed_page(client)

    db.session.execute(delete(Article).where(Article.id == old_article.id))
    db.session.get(Cluster, cluster_id).article_count = 1

    assert [item["articleCount"] for item in list_feed_items(client)] == [1]


def test_transaction_that_commits_out_of_order_is_not_missed(client):
    article = create_article("Original", age_hours=1)
    get_feed_page(client)

    with db.engine.begin() as connection:
        connection.execute(update(Article).where(Article.id == article.id).values(title="Late"))
        create_article("Early")
        assert list_feed_titles(client) == ["Early", "Original"]

    assert list_feed_titles(client) == ["Early", "Late"]


def test_unchanged_store_keeps_window(app):
    create_article()
    db.session.commit()

    assert get_current_window() is get_current_window()


def test_row_restored_from_another_server_is_not_a_change(app):
    create_article(transaction_id=2**60)
    db.session.commit()

    assert get_current_window() is get_current_window()


def test_old_clusters_are_evicted(client, clock):
    create_article()
    get_feed_page(client)

    clock.advance_time(timedelta(days=5))

    assert get_current_window().clusters == {}
