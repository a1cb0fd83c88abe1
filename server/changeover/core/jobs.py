"""The Celery application. Features declare tasks with `celery.shared_task`."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu import Queue

DEFAULT_QUEUE = "default"
# For tasks that must not wait behind a backlog of source polls.
PRIORITY_QUEUE = "priority"
TASK_ROUTES = {"notifications.deliver_notifications": {"queue": PRIORITY_QUEUE}}
# The Redis transport ignores `broker_connection_timeout`, and the SQL one rejects these options.
REDIS_TRANSPORT_OPTIONS = {"socket_connect_timeout": 5, "socket_timeout": 5}


def create_celery(app: Flask, broker_url: str, intervals: Mapping[str, timedelta]) -> Celery:
    """`intervals` maps the name of each periodic task to its Beat interval."""

    # celery-types declares Task as generic, but the class is not subscriptable at run time.
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, broker=broker_url, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, PRIORITY_QUEUE)],
        task_routes=TASK_ROUTES,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options=REDIS_TRANSPORT_OPTIONS if broker_url.startswith("redis") else {},
        beat_schedule={
            name: {"task": name, "schedule": interval} for name, interval in intervals.items()
        },
    )
    celery.set_default()
    return celery
