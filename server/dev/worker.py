"""The development entry point of `celery --app dev.worker`."""

from dev.app import create_app

celery = create_app().extensions["celery"]
