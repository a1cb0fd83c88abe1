"""The production entry point of `gunicorn wsgi:app` and of `flask` commands."""

from changeover.production.app import initialize_process

app = initialize_process()
