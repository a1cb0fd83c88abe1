"""Celery Beat and the stack's own periodic work. Each is a thread, which saves a process."""

import logging
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta

from celery.beat import Scheduler, Service
from flask import Flask
from sqlalchemy import text

from changeover.core.database import db

BROKER_CLEANUP_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def delete_consumed_messages() -> None:
    """The PostgreSQL transport only hides a consumed message."""
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    db.session.commit()


@contextmanager
def run_beat(app: Flask) -> Iterator[None]:
    # Unlike the default scheduler, this one writes no file.
    beat = Service(app.extensions["celery"], scheduler_cls=Scheduler)
    threading.Thread(target=beat.start, name="beat", daemon=True).start()
    try:
        with run_periodically(app, delete_consumed_messages, BROKER_CLEANUP_INTERVAL):
            yield
    finally:
        beat.stop()


@contextmanager
def run_periodically(app: Flask, job: Callable[[], None], interval: timedelta) -> Iterator[None]:
    stop_event = threading.Event()

    def repeat_job() -> None:
        while not stop_event.wait(interval.total_seconds()):
            try:
                with app.app_context():
                    job()
            except Exception:
                # The next run can succeed, for example after PostgreSQL has restarted.
                logger.exception("job=%s failed", job.__name__)

    thread = threading.Thread(target=repeat_job, name=job.__name__, daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()
