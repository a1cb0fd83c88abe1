from datetime import timedelta

import pytest

from changeover.core.database import db
from changeover.core.errors import RateLimitError
from changeover.core.rate_limits import (
    RateLimit,
    consume_rate_limit,
    get_client_address,
    refund_rate_limit,
)
from tests.support.concurrency import run_concurrently
from tests.support.rate_limits import exhaust_rate_limit

LIMIT = RateLimit("test", 2, timedelta(hours=1), "Slow down.")


def try_consume_limit(key="a"):
    try:
        consume_rate_limit(LIMIT, key)
    except RateLimitError:
        return False
    db.session.commit()
    return True


def test_error_states_when_oldest_event_expires(clock):
    consume_rate_limit(LIMIT, "a")
    clock.advance_time(timedelta(minutes=20))
    consume_rate_limit(LIMIT, "a")

    with pytest.raises(RateLimitError, match="Try again in 40 minutes"):
        consume_rate_limit(LIMIT, "a")


def test_events_expire_after_window(clock):
    exhaust_rate_limit(LIMIT, "a")
    clock.advance_time(LIMIT.window)

    assert try_consume_limit()


def test_keys_are_independent(app):
    exhaust_rate_limit(LIMIT, "a")

    assert try_consume_limit("b")


def test_refund_allows_one_more_event(app):
    exhaust_rate_limit(LIMIT, "a")

    refund_rate_limit(LIMIT, "a")

    assert [try_consume_limit(), try_consume_limit()] == [True, False]


def test_concurrent_events_cannot_exceed_limit(app):
    assert run_concurrently(app, [try_consume_limit] * 8).count(True) == LIMIT.max_count


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
        ("", "unknown"),
    ],
)
def test_client_address_is_normalized(app, remote_address, expected):
    with app.test_request_context(environ_base={"REMOTE_ADDR": remote_address}):
        assert get_client_address() == expected
