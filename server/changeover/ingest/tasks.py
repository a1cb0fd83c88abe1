import logging
from datetime import timedelta

from celery import shared_task
from celery.signals import beat_init

from changeover.ingest import pruning
from changeover.ingest.download.downloader import get_downloader
from changeover.ingest.poll_states import load_poll_requests
from changeover.ingest.polling import PollStatus, poll_sources

logger = logging.getLogger(__name__)

POLL_INTERVAL = timedelta(minutes=10)
# feedparser's time is quadratic in an entry's category count, so the size limits do not bound it.
POLL_TIME_LIMIT_SECONDS = 120
TASK_INTERVALS = {
    "ingest.enqueue_source_polls": POLL_INTERVAL,
    "ingest.prune_articles": timedelta(hours=1),
}


@shared_task(name="ingest.enqueue_source_polls")
def enqueue_source_polls() -> None:
    for request in load_poll_requests():
        # After an outage, the next interval's task replaces one that is still queued.
        poll_source.apply_async((request.source_id,), expires=POLL_INTERVAL.total_seconds())


@shared_task(name="ingest.poll_source", time_limit=POLL_TIME_LIMIT_SECONDS)
def poll_source(source_id: str) -> None:
    for result in poll_sources(load_poll_requests(source_id), get_downloader()):
        level = logging.WARNING if result.status is PollStatus.FAILED else logging.INFO
        logger.log(level, "%s", result)


@shared_task(name="ingest.prune_articles")
def prune_articles() -> None:
    logger.info("pruned article_count=%d", pruning.prune_articles())


@beat_init.connect
def enqueue_startup_polls(**_signal_arguments: object) -> None:
    """Beat waits a whole interval before the first run of a periodic task."""
    enqueue_source_polls.delay()
