"""Creates and drops the development and test databases on the server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from changeover.core.database import build_driver_url

# The local socket, as the current user.
DEFAULT_SERVER_URL = "postgresql:///postgres"


def get_server_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL


def build_database_url(database_name: str) -> str:
    url = make_url(get_server_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_server() -> Iterator[Connection]:
    url = build_database_url(make_url(get_server_url()).database or "postgres")
    engine = create_engine(build_driver_url(url), isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        yield connection


def create_database_if_missing(database_name: str) -> None:
    with connect_to_server() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_name}) is None:
            connection.execute(text(f'CREATE DATABASE "{database_name}"'))


def drop_database(database_name: str) -> None:
    with connect_to_server() as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'))
