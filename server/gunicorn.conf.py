"""gunicorn loads this file from its working directory. Command-line options override it."""

import os
import subprocess
import sys
from http import HTTPStatus

import gevent
from gunicorn.arbiter import Arbiter
from gunicorn.http.message import Request
from gunicorn.http.wsgi import Response
from psycogreen.gevent import patch_psycopg

DEFAULT_WORKER_COUNT = 4
REQUEST_YIELD_SECONDS = 0.001
# Some clients read a 413 only after sending the whole body, so one of this size is still received.
MAX_DISCARDED_BODY_BYTES = 20 * 1024 * 1024

wsgi_app = "wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY") or DEFAULT_WORKER_COUNT)
worker_class = "gevent"
# Each WebSocket holds one connection, and the kernel does not spread them evenly over workers.
worker_connections = 10_000
# Every socket reconnects at once after a restart.
backlog = 8192
# Longer than a proxy's usual 60 s idle timeout, so that the proxy closes a connection first.
keepalive = 75
# WebSockets never finish by themselves, so a restart with open sockets takes this long.
graceful_timeout = 10
# A preference header holds 200 ids of 36 characters: 7,400 bytes, or 7,600 with spaces.
limit_request_field_size = 16_384
# The control socket has one default path per user, which two instances would share.
control_socket_disable = True


def on_starting(server: Arbiter) -> None:
    """Report invalid production settings once, instead of in every respawned worker.

    The check runs in a subprocess, because workers must import the application after gevent has
    patched the standard library.
    """
    if server.app.app_uri == wsgi_app:
        exit_code = subprocess.call([sys.executable, "-m", "wsgi"])
        if exit_code != 0:
            sys.exit(exit_code)


def post_fork(_server: object, _worker: object) -> None:
    """Make psycopg2 yield to other greenlets while it waits for PostgreSQL."""
    patch_psycopg()


def post_request(
    _worker: object, request: Request, environ: dict[str, str], response: Response | None
) -> None:
    # To reuse a connection, gunicorn would read and discard a refused body of any length.
    if getattr(response, "status_code", None) == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        content_length = environ.get("CONTENT_LENGTH")
        if content_length is None or int(content_length) > MAX_DISCARDED_BODY_BYTES:
            request.force_close()
    # Yield, because a keep-alive connection whose requests do no I/O would starve the others.
    gevent.sleep(REQUEST_YIELD_SECONDS)
