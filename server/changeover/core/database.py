"""The SQLAlchemy extension, the declarative base and PostgreSQL helpers."""

import enum
import uuid
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    Uuid,
    cast,
    func,
    literal,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new value needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


# Routes build their response after the commit, so expiring rows would only reload them.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_driver_url(database_url: str) -> str:
    """Select psycopg2, because SQLAlchemy maps a plain `postgresql://` URL to psycopg 3."""
    url = make_url(database_url).set(drivername="postgresql+psycopg2")
    return url.render_as_string(hide_password=False)


def format_uuid_array(ids: Iterable[uuid.UUID]) -> str:
    return "{" + ",".join(item.hex for item in ids) + "}"


def build_uuid_array(ids: Iterable[uuid.UUID]) -> ColumnElement[Sequence[uuid.UUID]]:
    """Bind `ids` as one literal, which is faster to send and to plan than hundreds of them."""
    return cast(literal(format_uuid_array(ids)), ARRAY(Uuid))


def acquire_transaction_lock(key: str) -> None:
    """Block until no other transaction holds `key`. Commit or rollback releases the lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
