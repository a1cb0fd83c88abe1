from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from celery import shared_task

from changeover.core.database import db
from changeover.notifications.claims import claim_batch, delete_old_notifications, lock_next_batch
from changeover.notifications.delivery import record_failures, send_batch
from changeover.notifications.tokens import delete_stale_tokens

SEND_THREAD_COUNT = 25
DELIVER_TASK_NAME = "notifications.deliver_notifications"
PRUNE_TASK_NAME = "notifications.prune_notifications"
TASK_INTERVALS = {DELIVER_TASK_NAME: timedelta(seconds=1), PRUNE_TASK_NAME: timedelta(hours=1)}


@shared_task(name=DELIVER_TASK_NAME)
def deliver_notifications() -> None:
    """Send until nothing is due. Each further run joins in, so a backlog spreads over workers."""
    with ThreadPoolExecutor(SEND_THREAD_COUNT) as executor:
        while notifications := lock_next_batch():
            claims = claim_batch(notifications)
            # Before the sends: a worker that dies then loses this batch, but never repeats it.
            db.session.commit()
            record_failures(send_batch(claims, executor))
            db.session.commit()
    db.session.commit()


@shared_task(name=PRUNE_TASK_NAME)
def prune_notifications() -> None:
    delete_old_notifications()
    delete_stale_tokens()
    db.session.commit()
