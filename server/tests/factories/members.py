import itertools

from changeover.auth.sessions import create_session_token
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.models import Member

sequence = itertools.count(1)


def create_member(**overrides):
    number = next(sequence)
    defaults = {
        "email": f"member{number}@example.com",
        "display_name": f"member_{number}",
        "created_at": get_current_time(),
        "rules_accepted_at": get_current_time(),
    }
    member = Member(**defaults | overrides)
    db.session.add(member)
    db.session.flush()
    return member


def create_auth_headers(member):
    return {"Authorization": f"Bearer {create_session_token(member)}"}
