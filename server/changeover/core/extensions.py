"""Configures Flask and its extensions from `Settings`."""

from pathlib import Path

from apiflask import APIFlask
from flask_compress import Compress
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from changeover.core.config import Settings
from changeover.core.database import build_driver_url, db
from changeover.core.error_handlers import register_error_handlers
from changeover.core.json_request import JsonRequest
from changeover.core.json_response import JsonProvider
from changeover.core.logs import register_request_logging
from changeover.core.openapi import configure_openapi
from changeover.core.response_headers import add_default_headers
from changeover.core.routing import SlugConverter

MAX_JSON_BODY_BYTES = 256 * 1024
# The default level, 6, takes an eighth of a feed request's CPU time.
GZIP_LEVEL = 2
DATABASE_TIMEOUT_SECONDS = 5
# The default page cost of 4 models a spinning disk, and makes a scoreboard scan every topic.
SESSION_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1"
MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def configure_database(app: APIFlask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_driver_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": DATABASE_TIMEOUT_SECONDS,
        # Sends the UPDATE statements of one flush in pages instead of one round trip per row.
        "executemany_mode": "values_plus_batch",
        "pool_pre_ping": True,
        # Statement parameters hold email addresses and tokens, which must not reach the logs.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": DATABASE_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def configure_http(app: APIFlask, settings: Settings) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.config["COMPRESS_LEVEL"] = GZIP_LEVEL
    app.json = JsonProvider(app)
    app.request_class = JsonRequest
    app.url_map.converters["slug"] = SlugConverter
    proxy_count = settings.trusted_proxy_count
    # Flask documents this assignment as the way to add WSGI middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    register_request_logging(app)
    Compress(app)
    app.after_request(add_default_headers)
    register_error_handlers(app)
    configure_openapi(app)
