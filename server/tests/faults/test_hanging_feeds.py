from concurrent.futures import ThreadPoolExecutor

from benchmarks.deployment.processes import wait_until
from changeover.core.database import db
from changeover.ingest.tasks import enqueue_source_polls, poll_source
from changeover.sources.models import PollState
from tests.factories.sources import create_source
from tests.support.community import count_rows
from tests.support.feed_documents import build_item
from tests.support.feed_server import run_feed_server
from tests.support.polls import load_titles

WORKER_PROCESS_COUNT = 4
HANGING_NAMES = [f"hanging-{index}" for index in range(WORKER_PROCESS_COUNT - 1)]
HEALTHY_NAMES = [f"healthy-{index}" for index in range(4)]


def test_hanging_feeds_delay_no_source_while_a_worker_process_is_free(app, monkeypatch):
    # The server exits first, which ends the hanging responses.
    with ThreadPoolExecutor(WORKER_PROCESS_COUNT) as worker, run_feed_server() as server:
        for name in HANGING_NAMES + HEALTHY_NAMES:
            create_source(name, feed_url=server.build_url(f"/{name}"))
            server.set_endless_response(b"HTTP/1.0 200 OK\r\n\r\n", path=f"/{name}")
        for name in HEALTHY_NAMES:
            server.publish_items(build_item(name), path=f"/{name}")
        db.session.commit()
        monkeypatch.setattr(
            poll_source,
            "apply_async",
            lambda arguments, **_options: worker.submit(poll_source, *arguments),
        )

        enqueue_source_polls.delay()
        wait_until(lambda: sorted(load_titles()) == HEALTHY_NAMES, "the healthy sources")

        assert count_rows(PollState, error_count=1) == 0
