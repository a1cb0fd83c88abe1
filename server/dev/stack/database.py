"""Prepares the stack's database, and explains each way in which that can fail."""

import io
import shutil
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress

from alembic import command
from alembic.util import CommandError
from flask import current_app
from psycopg2.errors import InsufficientPrivilege
from sqlalchemy import Connection, func, select
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError

from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    drop_database,
)
from dev.settings import DevSettings
from dev.stack.errors import StackError

URL_EXAMPLE = "DATABASE_URL=postgresql://user:password@localhost:5432/postgres"


@contextmanager
def acquire_database(settings: DevSettings, *, should_reset: bool) -> Iterator[None]:
    """Create the database if it is missing, and exclude other stacks from it."""
    with ExitStack() as exit_stack:
        try:
            connection = exit_stack.enter_context(connect_to_server())
        except (ArgumentError, ValueError) as error:
            raise StackError(f"DATABASE_URL is not a URL. Set {URL_EXAMPLE}.") from error
        except OperationalError as error:
            raise StackError(describe_connection_error(str(error.orig))) from error
        lock_database_name(connection, settings.database_name)
        with convert_privilege_error(str(connection.scalar(select(func.current_user())))):
            if should_reset:
                drop_database(settings.database_name)
                with suppress(FileNotFoundError):
                    shutil.rmtree(settings.state_directory)
            create_database_if_missing(settings.database_name)
        yield


def describe_connection_error(driver_message: str) -> str:
    """libpq reports no error code for a failed connection, so its text decides the cause."""
    reason = driver_message.strip().splitlines()[0]
    if any(word in reason for word in ("password", "authentication", 'role "', "pg_hba.conf")):
        return (
            f"PostgreSQL refused the role or password ({reason}). Set {URL_EXAMPLE}, "
            "or create a role for your user with `sudo -u postgres createuser --createdb $USER`."
        )
    if 'database "' in reason:
        return f"PostgreSQL refused the database in DATABASE_URL ({reason}). Set {URL_EXAMPLE}."
    return f"PostgreSQL is unreachable ({reason}). Start it, or set {URL_EXAMPLE}."


def lock_database_name(connection: Connection, database_name: str) -> None:
    """The lock lasts as long as `connection`."""
    key = func.hashtextextended(f"dev_stack:{database_name}", 0)
    if not connection.scalar(select(func.pg_try_advisory_lock(key))):
        raise StackError(
            f"Another stack is using the database {database_name}. "
            "Stop it, or set DEV_DATABASE_NAME to another name."
        )


@contextmanager
def convert_privilege_error(role: str) -> Iterator[None]:
    try:
        yield
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        raise StackError(
            f"The PostgreSQL role {role} lacks a privilege ({str(error.orig).strip()}). "
            f'Run `ALTER ROLE "{role}" CREATEDB` as a superuser, '
            "or name another role in DATABASE_URL."
        ) from error


def migrate_database() -> None:
    config = current_app.extensions["migrate"].migrate.get_config()
    # Discards Alembic's report that nothing differs.
    config.stdout = io.StringIO()
    try:
        command.upgrade(config, "head")
        command.check(config)
    except CommandError as error:
        raise StackError(
            "The database's schema differs from the models. After changing a model, run "
            "`npm run flask -- db migrate`; otherwise recreate the database with "
            "`npm run dev -- --reset`."
        ) from error
