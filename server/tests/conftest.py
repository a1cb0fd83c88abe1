"""Fixtures for every test. Each pytest process migrates a PostgreSQL database of its own."""

import uuid
from datetime import UTC, datetime

import flask_migrate
import pytest
from flask.testing import FlaskClient
from hypothesis import settings
from sqlalchemy import text

from changeover.app import create_app
from changeover.core.config import Settings
from changeover.core.database import db
from dev.databases import (
    build_database_url,
    connect_to_server,
    create_database_if_missing,
    drop_database,
)
from dev.fakes.clock import FakeClock
from dev.fakes.dependencies import create_fake_dependencies
from tests.support.database import delete_all_rows

START_TIME = datetime(2027, 1, 27, 12, 0, tzinfo=UTC)

# For a long run: pytest --hypothesis-profile=thorough --hypothesis-seed=N
settings.register_profile("thorough", max_examples=1000, derandomize=False)
settings.register_profile("seeded", derandomize=True)
settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production.

    The test's rows are committed before the request and reloaded after it.
    """

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def base_settings(tmp_path_factory):
    database_name = f"changeover_test_{uuid.uuid4().hex}"
    create_database_if_missing(database_name)
    with connect_to_server() as connection:
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
    yield Settings(
        database_url=build_database_url(database_name),
        celery_broker_url="memory://",
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="http://localhost",
        contact_email="support@example.com",
        media_directory=tmp_path_factory.mktemp("media"),
    )
    drop_database(database_name)


@pytest.fixture(scope="session")
def migrated_app(base_settings):
    app = create_app(base_settings, create_fake_dependencies(FakeClock(START_TIME)))
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app, base_settings, tmp_path):
    """The application with empty tables, new fakes and an active application context.

    Per-process caches live in `app.extensions`, which is restored after each test.
    """
    initial_extensions = migrated_app.extensions
    migrated_app.extensions = initial_extensions | {
        "settings": base_settings.model_copy(update={"media_directory": tmp_path / "media"}),
        "dependencies": create_fake_dependencies(FakeClock(START_TIME)),
    }
    initial_extensions["celery"].set_current()
    initial_extensions["celery"].set_default()
    with migrated_app.app_context():
        yield migrated_app
        migrated_app.extensions["event_listener"].stop()
        delete_all_rows()
    migrated_app.extensions = initial_extensions


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock(app):
    return app.extensions["dependencies"].clock


@pytest.fixture
def mailer(app):
    return app.extensions["dependencies"].mailer


@pytest.fixture
def push_sender(app):
    return app.extensions["dependencies"].push_sender


@pytest.fixture
def run_command(app):
    """Run `flask <arguments>` in its own database session and return Click's result."""

    def invoke_cli(*arguments):
        db.session.commit()
        with app.app_context():
            runner = app.test_cli_runner()
            result = runner.invoke(args=list(map(str, arguments)), catch_exceptions=False)
        db.session.expire_all()
        return result

    return invoke_cli
