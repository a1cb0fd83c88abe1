from functools import partial

from changeover.articles.service import add_article_topic, get_article
from changeover.core.database import db
from changeover.topics.models import TopicType
from tests.factories.articles import create_article
from tests.factories.topics import create_topic
from tests.support.concurrency import run_concurrently


def test_added_player_topic_includes_its_tour(app):
    tour = create_topic("Womens Tour", TopicType.TOUR)
    player = create_topic("Iga Swiatek", tour_topic_id=tour.id)
    article = create_article(topic_ids=["wimbledon"])

    add_article_topic(article, player)

    assert article.topic_ids == ["wimbledon", player.id, tour.id]


def test_existing_topic_is_not_added_again(app):
    player = create_topic("Iga Swiatek")
    article = create_article(topic_ids=[player.id])

    add_article_topic(article, player)

    assert article.topic_ids == [player.id]


def test_concurrent_additions_are_all_stored(app):
    topics = [create_topic(f"Player {number}") for number in range(4)]
    article_id = create_article().id

    def commit_topic(topic):
        add_article_topic(get_article(article_id), topic)
        db.session.commit()

    run_concurrently(app, [partial(commit_topic, topic) for topic in topics])

    assert set(get_article(article_id).topic_ids) == {topic.id for topic in topics}
