import click
from flask.cli import AppGroup

from changeover.core.database import db
from changeover.members.models import Member, MemberRole
from changeover.members.service import find_member_by_email

cli = AppGroup("members", help="Manage members.")


@cli.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice(MemberRole, case_sensitive=False))
def set_role(email: str, role: MemberRole) -> None:
    """Set the role of the member who signs in with EMAIL."""
    member = load_member_by_email(email)
    member.role = role
    db.session.commit()
    click.echo(f"member display_name={member.display_name!r} has role={role}")


def load_member_by_email(email: str) -> Member:
    member = find_member_by_email(email)
    if member is None:
        raise click.ClickException(f"no member has signed in with email={email!r}")
    return member
