import pytest

from changeover.members.models import MemberRole
from tests.factories.members import create_member


@pytest.mark.parametrize(
    ("initial", "expected"), [("member", "moderator"), ("moderator", "member")]
)
def test_set_role_changes_role(run_command, initial, expected):
    member = create_member(email="kim@example.com", role=MemberRole(initial))

    run_command("members", "set-role", "Kim@Example.com", expected)

    assert member.role is MemberRole(expected)


def test_set_role_names_unknown_email(run_command):
    result = run_command("members", "set-role", "kim@example.com", "moderator")

    assert result.exit_code == 1
    assert "email='kim@example.com'" in result.output
