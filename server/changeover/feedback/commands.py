import click
from flask.cli import AppGroup

from changeover.feedback.models import Feedback
from changeover.feedback.service import list_recent_feedback
from changeover.media.storage import get_file_path

DEFAULT_LIMIT = 50
MAX_LIMIT = 10_000

cli = AppGroup("feedback", help="Read user feedback.")


@cli.command("list")
@click.option(
    "--limit", type=click.IntRange(1, MAX_LIMIT), default=DEFAULT_LIMIT, show_default=True
)
def list_feedback(limit: int) -> None:
    """Print feedback, newest first."""
    entries = [format_feedback(*row) for row in list_recent_feedback(limit)]
    click.echo("\n\n".join(entries) or "no feedback")


def format_feedback(feedback: Feedback, display_name: str | None) -> str:
    lines = [
        f"{feedback.created_at:%Y-%m-%d %H:%M %Z}  {display_name or '(signed out)'}  "
        f"app_version={feedback.app_version}"
    ]
    if feedback.screenshot_id:
        lines.append(f"screenshot={get_file_path(feedback.screenshot_id)}")
    # The prefix keeps a message from imitating another entry's header.
    lines += [f"  | {line}" for line in feedback.message.splitlines()]
    return "\n".join(map(escape_control_characters, lines))


def escape_control_characters(text: str) -> str:
    """Keep a user's escape sequences and direction overrides from acting on the terminal."""
    return "".join(
        character if character.isprintable() else character.encode("unicode_escape").decode()
        for character in text
    )
