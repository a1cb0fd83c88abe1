import pytest

from changeover.core.jobs import DEFAULT_QUEUE, PRIORITY_QUEUE
from changeover.notifications.tasks import DELIVER_TASK_NAME, PRUNE_TASK_NAME


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert DELIVER_TASK_NAME in scheduled_names
    assert scheduled_names <= set(celery.tasks)


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [(DELIVER_TASK_NAME, PRIORITY_QUEUE), (PRUNE_TASK_NAME, DEFAULT_QUEUE)],
)
def test_only_delivery_uses_priority_queue(app, task_name, expected_queue):
    route = app.extensions["celery"].amqp.router.route({}, task_name)

    assert route["queue"].name == expected_queue
