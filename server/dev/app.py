"""The development entry point of gunicorn and of `flask --app dev.app`."""

from apiflask import APIFlask

from changeover import app as changeover_app
from changeover.core.clock import SystemClock
from changeover.core.config import Settings
from changeover.core.database import build_driver_url
from changeover.core.dependencies import Dependencies
from dev.databases import build_database_url
from dev.fakes.push_sender import FilePushSender
from dev.fakes.receipt_verifier import FakeReceiptVerifier
from dev.settings import DevSettings
from dev.smtp import create_mailer


def create_app(dev_settings: DevSettings | None = None) -> APIFlask:
    dev_settings = dev_settings or DevSettings()
    return changeover_app.create_app(build_settings(dev_settings), build_dependencies(dev_settings))


def build_settings(dev_settings: DevSettings) -> Settings:
    database_url = build_database_url(dev_settings.database_name)
    return Settings(
        database_url=database_url,
        celery_broker_url=f"sqla+{build_driver_url(database_url)}",
        secret_key="development-secret-key-not-for-production",
        public_url=dev_settings.api_url,
        contact_email="support@changeover.example",
        media_directory=dev_settings.state_directory / "media",
        # An end-to-end test sends its own X-Forwarded-For, and so has its own rate limits.
        trusted_proxy_count=1,
        # Several stacks share the connection limit of one PostgreSQL server.
        database_pool_size=4,
    )


def build_dependencies(dev_settings: DevSettings) -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        mailer=create_mailer(dev_settings.smtp_port, dev_settings.state_directory),
        push_sender=FilePushSender(dev_settings.state_directory / "pushes.jsonl"),
        receipt_verifier=FakeReceiptVerifier(),
    )
