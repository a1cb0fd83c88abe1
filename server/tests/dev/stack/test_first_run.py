"""Each failure of a first run has a message that names its fix."""

import socket
import uuid

import pytest
from psycopg2.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from changeover.core.database import db
from dev.databases import connect_to_server
from dev.settings import DevSettings
from dev.stack import database
from dev.stack.errors import StackError
from dev.stack.options import parse_options
from dev.stack.ports import check_port
from tests.support.ports import find_free_port


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("postgresql://127.0.0.1:{port}/postgres", "unreachable.*Start it"),
        ("localhost", "not a URL"),
    ],
)
def test_unusable_database_url_is_explained(monkeypatch, url, expected_message):
    monkeypatch.setenv("DATABASE_URL", url.format(port=find_free_port()))

    with (
        pytest.raises(StackError, match=expected_message),
        database.acquire_database(DevSettings(), should_reset=False),
    ):
        pass


@pytest.mark.parametrize(
    "driver_message",
    [
        'FATAL:  password authentication failed for user "kim"',
        'FATAL:  Peer authentication failed for user "kim"',
        'FATAL:  role "kim" does not exist',
        "fe_sendauth: no password supplied",
    ],
)
def test_refused_login_names_createuser(driver_message):
    assert "createuser" in database.describe_connection_error(driver_message)


def test_missing_privilege_names_alter_role():
    cause = InsufficientPrivilege("permission denied to create database")

    with (
        pytest.raises(StackError, match='ALTER ROLE "kim" CREATEDB'),
        database.convert_privilege_error("kim"),
    ):
        raise ProgrammingError("CREATE DATABASE", None, cause)


def test_database_of_running_stack_is_refused():
    database_name = uuid.uuid4().hex

    with connect_to_server() as first_connection, connect_to_server() as second_connection:
        database.lock_database_name(first_connection, database_name)
        with pytest.raises(StackError, match="DEV_DATABASE_NAME"):
            database.lock_database_name(second_connection, database_name)


def test_schema_drift_names_reset(app):
    db.session.execute(text("CREATE TABLE obsolete_rows (id integer)"))
    db.session.commit()
    try:
        with pytest.raises(StackError, match="--reset"):
            database.migrate_database()
    finally:
        db.session.execute(text("DROP TABLE obsolete_rows"))
        db.session.commit()


def test_busy_port_names_port_offset():
    with socket.create_server(("127.0.0.1", 0)) as server:
        port = server.getsockname()[1]
        with pytest.raises(StackError, match=f"Port {port}, for the API.*DEV_PORT_OFFSET"):
            check_port("the API", "127.0.0.1", port)


@pytest.mark.parametrize(
    ("name", "value"),
    [("DEV_DATABASE_NAME", "../src"), ("DEV_PORT_OFFSET", "high"), ("DEV_HOST", "laptop")],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(StackError, match=f"{name}={value} is invalid"):
        parse_options([])


def test_real_sources_have_separate_database(monkeypatch):
    monkeypatch.setenv("DEV_DATABASE_NAME", "example")

    assert parse_options(["--real-sources"]).settings.database_name == "example_real_sources"
