"""The development entry point: `flask --app dev.app`."""

import os
from pathlib import Path

from apiflask import APIFlask

from changeover import app as changeover_app
from changeover.core.clock import SystemClock
from changeover.core.config import Settings
from changeover.core.database import build_driver_url
from dev.databases import build_database_url
from dev.fakes.dependencies import create_fake_dependencies


def create_app() -> APIFlask:
    database_url = build_database_url(os.environ.get("DEV_DATABASE_NAME", "changeover_dev"))
    settings = Settings(
        database_url=database_url,
        celery_broker_url=f"sqla+{build_driver_url(database_url)}",
        secret_key="development-secret-key-not-for-production",
        public_url="http://localhost:8000",
        contact_email="support@changeover.example",
        media_directory=Path(__file__).parents[2] / ".state" / "media",
    )
    return changeover_app.create_app(settings, create_fake_dependencies(SystemClock()))
