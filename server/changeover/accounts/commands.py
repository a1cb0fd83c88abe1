import click
from flask.cli import AppGroup

from changeover.accounts.deletion import delete_member
from changeover.core.database import db
from changeover.members.commands import load_member_by_email

cli = AppGroup("accounts", help="Handle account requests that arrive by email.")


@cli.command("delete")
@click.argument("email")
@click.option("--erase-content", is_flag=True, help="Also erase posts, comments and their photos.")
@click.confirmation_option(prompt="Deletion cannot be undone. Continue?")
def delete_account(email: str, erase_content: bool) -> None:
    """Delete the account of the member who signs in with EMAIL."""
    member = load_member_by_email(email)
    delete_member(member, erase_content=erase_content)
    db.session.commit()
    click.echo(f"deleted member display_name={member.display_name!r}")
