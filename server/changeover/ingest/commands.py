import click
from flask.cli import AppGroup

from changeover.ingest import pruning
from changeover.ingest.polling import poll_active_sources

cli = AppGroup("ingest", help="Poll sources and prune articles.")


@cli.command("run")
def run_polls() -> None:
    """Poll every active source now, and print one line per source."""
    for result in poll_active_sources():
        click.echo(result)


@cli.command("prune")
def prune_articles() -> None:
    """Delete the articles that were ingested more than ARTICLE_RETENTION_DAYS ago."""
    click.echo(f"Pruned article_count={pruning.prune_articles()}")
