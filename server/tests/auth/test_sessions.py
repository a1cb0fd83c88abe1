import uuid
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from changeover.auth.models import AuthSession, SignInCode
from changeover.auth.tasks import delete_expired_records
from changeover.core.database import db
from changeover.core.rate_limits import RateLimitEvent
from tests.factories.members import create_auth_headers, create_member

FOREIGN_KEY = jwt.Key.load("another-key-of-at-least-32-characters", "HS256")
FOREIGN_TOKEN = jwt.encode({"sub": str(uuid.UUID(int=1))}, FOREIGN_KEY, "HS256")


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer a.b.c", "Basic a2ltOmtpbQ==", f"Bearer {FOREIGN_TOKEN}"]
)
def test_invalid_token_gets_401(client, authorization):
    response = client.get("/prefs", headers={"Authorization": authorization})

    assert response.status_code == 401
    assert response.json == {"field": None, "message": "Sign in to continue."}


@pytest.mark.parametrize(("age_weeks", "expected_status"), [(7, 200), (8, 401)])
def test_token_lasts_eight_weeks(client, clock, age_weeks, expected_status):
    headers = create_auth_headers(create_member())
    clock.advance_time(timedelta(weeks=age_weeks))

    assert client.get("/prefs", headers=headers).status_code == expected_status


@pytest.mark.parametrize("model", [AuthSession, SignInCode, RateLimitEvent])
def test_cleanup_deletes_only_expired_rows(clock, request_code, model):
    count_query = select(func.count()).select_from(model)
    create_auth_headers(create_member())
    request_code("old@example.com")
    row_count_per_member = db.session.scalar(count_query)
    clock.advance_time(timedelta(weeks=8))
    create_auth_headers(create_member())
    request_code("new@example.com")

    delete_expired_records()

    assert db.session.scalar(count_query) == row_count_per_member
