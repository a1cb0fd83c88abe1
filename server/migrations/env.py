"""Alembic's environment. Flask-Migrate runs it inside an application context."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from changeover.core.database import Base, db


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery creates when PostgreSQL is its broker."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


def render_item(_kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render a custom JSONB type as plain JSONB, so that migrations import no application code."""
    if isinstance(item, TypeDecorator) and isinstance(item.impl_instance, JSONB):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=is_application_object,
        render_item=render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
