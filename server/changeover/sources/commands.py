from datetime import datetime

import click
from flask.cli import AppGroup

from changeover.core.commands import report_api_errors
from changeover.core.database import db
from changeover.sources import service
from changeover.sources.models import PollState, Source, SourceKind

cli = AppGroup("sources", help="Manage news and video sources.")


@cli.command("add")
@click.option("--name", required=True, help="Display name. Its slug becomes the source id.")
@click.option("--kind", required=True, type=click.Choice(SourceKind, case_sensitive=False))
@click.option("--feed-url", required=True, help="URL of an RSS or Atom feed.")
def add_source(name: str, kind: SourceKind, feed_url: str) -> None:
    """Add an active source."""
    with report_api_errors():
        source = service.add_source(name, kind, feed_url)
    db.session.commit()
    click.echo(f"Added source {source.id}")


@cli.command("list")
def list_sources() -> None:
    """List every source with its last success and last error."""
    poll_states = service.load_poll_states()
    for source in service.list_sources():
        click.echo(f"{format_source(source)} {format_poll_state(poll_states.get(source.id))}")


@cli.command("enable")
@click.argument("source_id")
def enable_source(source_id: str) -> None:
    """Resume polling a source."""
    set_source_active(source_id, is_active=True)
    click.echo(f"Enabled source {source_id}")


@cli.command("disable")
@click.argument("source_id")
def disable_source(source_id: str) -> None:
    """Stop polling a source. Its articles remain."""
    set_source_active(source_id, is_active=False)
    click.echo(f"Disabled source {source_id}")


def set_source_active(source_id: str, *, is_active: bool) -> None:
    with report_api_errors():
        service.set_source_active(source_id, is_active=is_active)
    db.session.commit()


def format_source(source: Source) -> str:
    status = "active" if source.active else "inactive"
    return (
        f"{source.id}: {status} kind={source.kind} name={source.name!r} feed_url={source.feed_url}"
    )


def format_poll_state(state: PollState | None) -> str:
    if state is None:
        return "last_success_at=never"
    success = f"last_success_at={format_time(state.last_success_at)}"
    if state.last_error is None:
        return success
    return (
        f"{success} error_count={state.error_count} "
        f"last_error_at={format_time(state.last_error_at)} last_error={state.last_error!r}"
    )


def format_time(time: datetime | None) -> str:
    return "never" if time is None else time.isoformat(timespec="seconds")
