import gc
import uuid
from collections import Counter
from pathlib import Path

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from changeover.core.commands import report_api_errors
from changeover.core.database import db
from changeover.scores import corrections, operator_tokens
from changeover.scores.csv_import.service import FileImport
from changeover.scores.enums import MatchEventType, MatchStatus, UpsertOutcome
from changeover.scores.fields import convert_validation_error
from changeover.scores.operator_api.schemas import MatchChangesRequest
from changeover.scores.rules.notation import parse_score

# At Python's default threshold, garbage collection takes a quarter of a large import's CPU time.
# A higher value than this one trades too much memory for that time.
IMPORT_GC_THRESHOLD = 5000

cli = AppGroup("scores", help="Import and correct scores, and manage operator tokens.")


@cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--event-type",
    type=click.Choice(MatchEventType, case_sensitive=False),
    help="Event type of the rows that state none. The Tennis Abstract layout needs it.",
)
@click.option("--dry-run", is_flag=True, help="Check every row and save nothing.")
@report_api_errors()
def import_file(file: Path, event_type: MatchEventType | None, dry_run: bool) -> None:
    """Import schedules, live scores or results from a CSV file.

    A rejected row does not affect the others, but makes the exit status 1.
    """
    gc.set_threshold(IMPORT_GC_THRESHOLD)
    file_import = FileImport(file, event_type)
    if unknown_columns := file_import.list_unknown_columns():
        click.echo(f"Ignoring unknown columns: {', '.join(unknown_columns)}", err=True)
    counts: Counter[UpsertOutcome] = Counter()
    for result in file_import.import_chunks():
        if dry_run:
            db.session.rollback()
        else:
            db.session.commit()
        counts += result.outcome_counts
        for message in result.error_messages:
            click.echo(message, err=True)
        click.echo(f"Read {result.last_line_number} of {file_import.line_count} lines")
    summary = " ".join(f"{outcome}={counts[outcome]}" for outcome in UpsertOutcome)
    click.echo(f"Dry run, nothing saved: {summary}" if dry_run else f"Matches: {summary}")
    if counts[UpsertOutcome.REJECTED]:
        raise click.exceptions.Exit(1)


@cli.command("correct")
@click.argument("match_id", type=click.UUID)
@click.option("--score", help='Sets with side A first, such as "6-4 6-7(5) 2-0 RET".')
@click.option("--status", type=click.Choice(MatchStatus, case_sensitive=False))
@click.option("--winner", type=click.Choice(["a", "b"], case_sensitive=False))
@click.option("--json", "json_text", default="{}", help="Other fields of a match update, as JSON.")
@report_api_errors()
def correct_match(
    match_id: uuid.UUID, score: str | None, json_text: str, **options: str | None
) -> None:
    """Repair a mistake in any match, even a finished one. Sends no notification."""
    values = parse_score_option(score) if score is not None else {}
    values |= {name: value for name, value in options.items() if value}
    try:
        json_body = MatchChangesRequest.model_validate_json(json_text)
        body = MatchChangesRequest.model_validate(json_body.model_dump(exclude_unset=True) | values)
    except ValidationError as error:
        details = convert_validation_error(error)
        raise click.BadParameter(details.message, param_hint=details.field or "--json") from error
    if not body.model_fields_set:
        raise click.UsageError("pass at least one of --score, --status, --winner and --json")
    changes = corrections.correct_match(match_id, body)
    db.session.commit()
    click.echo("\n  ".join([f"Corrected match {match_id}", *changes]))


def parse_score_option(text: str) -> dict[str, object]:
    try:
        score = parse_score(text)
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="--score") from error
    values = {name: value for name, value in vars(score).items() if value}
    return values | {"sets": [set_score._asdict() for set_score in score.sets]}


@cli.command("create-token")
@click.argument("name")
@report_api_errors()
def create_token(name: str) -> None:
    """Create an operator token and print it. It cannot be shown again."""
    token = operator_tokens.create_operator_token(name)
    db.session.commit()
    click.echo(token)


@cli.command("revoke-token")
@click.argument("name")
@report_api_errors()
def revoke_token(name: str) -> None:
    """Revoke an operator token at once."""
    operator_tokens.revoke_operator_token(name)
    db.session.commit()
    click.echo(f"Revoked token {name}")


@cli.command("list-tokens")
def list_tokens() -> None:
    """List the names of the operator tokens."""
    for token in operator_tokens.list_operator_tokens():
        click.echo(f"{token.name}: created_at={token.created_at.isoformat(timespec='seconds')}")
