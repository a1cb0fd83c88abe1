import click
from flask.cli import AppGroup

from changeover.catalog import service
from changeover.core.database import db

cli = AppGroup("catalog", help="Load the shipped sources and topics.")


@cli.command("load")
def load_catalog() -> None:
    """Insert or update the shipped topics, and insert the missing sources."""
    topic_count = service.load_topics()
    source_count = service.load_sources()
    db.session.commit()
    click.echo(f"Loaded {topic_count} topics and added {source_count} sources.")
