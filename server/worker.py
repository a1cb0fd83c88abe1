"""The production entry point of `celery -A worker worker` and `celery -A worker beat`."""

from celery.signals import setup_logging

from changeover.production.app import initialize_process

flask_app = initialize_process()
celery = flask_app.extensions["celery"]


@setup_logging.connect
def skip_celery_logging_setup(**_arguments: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""
