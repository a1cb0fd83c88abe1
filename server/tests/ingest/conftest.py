import pytest

from tests.factories.sources import create_source
from tests.support.feed_server import run_feed_server
from tests.support.polls import run_polls


@pytest.fixture
def feed_server():
    with run_feed_server() as server:
        yield server


@pytest.fixture
def polled_source(app, feed_server):
    return create_source(feed_url=feed_server.build_url())


@pytest.fixture
def ingest_items(feed_server, polled_source):
    """Replace the feed's items, poll it and return the result."""

    def publish_and_poll(*items, **options):
        feed_server.publish_items(*items, **options)
        (result,) = run_polls()
        return result

    return publish_and_poll
