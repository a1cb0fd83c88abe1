from datetime import timedelta

import pytest
from sqlalchemy import text

from changeover.core.database import db
from changeover.ingest.poll_states import MAX_NOT_MODIFIED_COUNT, MAX_RETRY_DELAY
from changeover.ingest.polling import PollStatus, poll_active_sources
from changeover.sources.models import PollState
from tests.factories.sources import create_source
from tests.support.feed_documents import build_feed, build_item
from tests.support.polls import load_titles, run_polls

LAST_MODIFIED = "Wed, 27 Jan 2027 10:00:00 GMT"


def load_poll_state(source):
    return db.session.get_one(PollState, source.id)


def test_validators_are_sent_with_the_next_request(ingest_items, feed_server):
    ingest_items(build_item(), headers={"ETag": '"v1"', "Last-Modified": LAST_MODIFIED})

    run_polls()

    headers = feed_server.request_headers[-1]
    assert (headers["If-None-Match"], headers["If-Modified-Since"]) == ('"v1"', LAST_MODIFIED)


def test_unusable_validators_are_not_sent(ingest_items, feed_server):
    ingest_items(headers={"ETag": '"é"', "Last-Modified": "Fri, 01 Jan 2100 00:00:00 GMT"})

    run_polls()

    headers = feed_server.request_headers[1]
    assert (headers["If-None-Match"], headers["If-Modified-Since"]) == (None, None)


def test_periodic_unconditional_request_finds_new_entries(ingest_items, feed_server):
    def respond_with_false_304(handler):
        if "If-Modified-Since" in handler.headers:
            handler.send_body(b"", status=304)
        else:
            handler.send_body(build_feed(build_item("Roof closes")))

    ingest_items(headers={"Last-Modified": LAST_MODIFIED})
    feed_server.responders["/feed"] = respond_with_false_304

    statuses = [run_polls()[0].status for _ in range(MAX_NOT_MODIFIED_COUNT + 1)]

    assert statuses == [PollStatus.UNCHANGED] * MAX_NOT_MODIFIED_COUNT + [PollStatus.STORED]
    assert load_titles() == ["Roof closes"]


def test_identical_body_is_not_parsed_again(ingest_items):
    ingest_items(build_item())

    assert ingest_items(build_item()).status is PollStatus.UNCHANGED


def test_poll_that_fails_to_store_is_repeated_in_full(ingest_items, feed_server):
    db.session.execute(text("ALTER TABLE articles ADD CONSTRAINT reject_rows CHECK (false)"))
    try:
        result = ingest_items(build_item("Roof closes"), headers={"ETag": '"v1"'})
    finally:
        db.session.execute(text("ALTER TABLE articles DROP CONSTRAINT reject_rows"))
        db.session.commit()

    run_polls()

    assert result.status is PollStatus.FAILED
    assert "If-None-Match" not in feed_server.request_headers[-1]
    assert load_titles() == ["Roof closes"]


@pytest.mark.parametrize(
    ("retry_after", "delay"),
    [
        ("3600", timedelta(hours=1)),
        ("Wed, 27 Jan 2027 14:00:00 GMT", timedelta(hours=2)),
        ("9" * 30, MAX_RETRY_DELAY),
    ],
)
def test_polling_pauses_until_retry_after(feed_server, ingest_items, clock, retry_after, delay):
    ingest_items(status=429, headers={"Retry-After": retry_after})

    clock.advance_time(delay - timedelta(seconds=1))
    early_result = ingest_items(build_item())
    clock.advance_time(timedelta(seconds=1))
    due_result = ingest_items(build_item())

    assert (early_result.status, due_result.status) == (PollStatus.DEFERRED, PollStatus.STORED)
    assert len(feed_server.request_headers) == 2


def test_invalid_retry_after_is_ignored(ingest_items):
    ingest_items(status=429, headers={"Retry-After": "later"})

    assert ingest_items(build_item()).status is PollStatus.STORED


def test_html_page_is_recorded_as_failure_on_every_poll(feed_server, polled_source):
    page = b"<!doctype html><html><body>Accept cookies<br></body></html>"
    feed_server.set_response(page, headers={"Content-Type": "text/html"})

    run_polls()
    run_polls()

    state = load_poll_state(polled_source)
    assert (state.error_count, state.last_success_at) == (2, None)
    assert "an HTML page" in state.last_error


def test_success_resets_the_error_count(ingest_items, polled_source, clock):
    ingest_items(status=500)

    ingest_items(build_item())

    state = load_poll_state(polled_source)
    assert (state.error_count, state.last_success_at) == (0, clock.get_time())


def test_unresponsive_source_does_not_delay_another(feed_server, polled_source):
    create_source("Ace Report", feed_url=feed_server.build_url("/endless"))
    feed_server.set_endless_response(b"HTTP/1.1 200 OK\r\n\r\n", path="/endless")
    feed_server.publish_items(build_item())
    results = poll_active_sources()

    first_result = next(results)
    feed_server.release_event.set()

    assert (first_result.source_id, first_result.status) == (polled_source.id, PollStatus.STORED)
    assert [result.status for result in results] == [PollStatus.FAILED]
