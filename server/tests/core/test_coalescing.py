import itertools

import gevent
import pytest
from gevent.lock import BoundedSemaphore

from changeover.core.coalescing import coalesce_read


@pytest.fixture
def read_concurrently(app, monkeypatch):
    """Call `read` once per key in greenlets, as gunicorn does. Return each result or error."""
    monkeypatch.setattr("changeover.core.coalescing.Lock", BoundedSemaphore)

    def handle_request(key, read):
        def read_after_yielding():
            gevent.idle()
            return read()

        with app.app_context():
            try:
                return coalesce_read(key, read_after_yielding)
            except OSError as error:
                return error

    return lambda keys, read: [
        greenlet.get() for greenlet in [gevent.spawn(handle_request, key, read) for key in keys]
    ]


def test_requests_that_arrive_during_a_read_share_the_next_one(read_concurrently):
    assert read_concurrently("aaaa", itertools.count(1).__next__) == [1, 2, 2, 2]


def test_different_keys_share_nothing(read_concurrently):
    assert sorted(read_concurrently("abc", itertools.count(1).__next__)) == [1, 2, 3]


def test_waiting_requests_share_an_error(read_concurrently):
    def raise_error():
        raise OSError("connection timed out")

    assert len(set(read_concurrently("aaaa", raise_error))) == 2


def test_finished_read_is_not_kept(app):
    assert [coalesce_read("a", lambda: 1), coalesce_read("a", lambda: 2)] == [1, 2]
    assert not app.extensions["call_groups"]
