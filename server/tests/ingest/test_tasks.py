from datetime import timedelta

from celery.signals import beat_init

from changeover.core.database import db
from changeover.ingest.tasks import enqueue_source_polls, poll_source, prune_articles
from tests.factories.sources import create_source
from tests.support.feed_documents import build_item
from tests.support.polls import load_titles


def test_beat_enqueues_polls_every_ten_minutes(app):
    schedule_entry = app.extensions["celery"].conf.beat_schedule[enqueue_source_polls.name]

    assert schedule_entry["schedule"] == timedelta(minutes=10)


def test_beat_startup_polls_each_active_source(app, feed_server):
    for name, is_active in [("first", True), ("second", True), ("third", False)]:
        create_source(name, feed_url=feed_server.build_url(f"/{name}"), active=is_active)
        feed_server.publish_items(build_item(name), path=f"/{name}")
    db.session.commit()

    beat_init.send(sender=None)

    assert sorted(load_titles()) == ["first", "second"]


def test_source_that_was_disabled_after_enqueueing_is_not_polled(feed_server, polled_source):
    polled_source.active = False
    db.session.commit()

    poll_source.delay(polled_source.id)

    assert feed_server.request_headers == []


def test_prune_task_deletes_expired_articles(ingest_items, clock):
    ingest_items(build_item())
    clock.advance_time(timedelta(days=365))

    prune_articles.delay()

    assert load_titles() == []
