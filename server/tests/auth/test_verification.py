from datetime import timedelta

import pytest
from sqlalchemy import select

from changeover.auth.models import SignInCode
from changeover.auth.service import CLIENT_ATTEMPT_LIMIT
from changeover.core.database import db
from tests.factories.members import create_member
from tests.support.concurrency import run_concurrently
from tests.support.rate_limits import exhaust_rate_limit


def verify_code(client, code, email="kim@example.com"):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_correct_code_returns_valid_token(client, request_code):
    token = verify_code(client, request_code()).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == "kim@example.com"


@pytest.mark.parametrize("separator", [" ", "\N{NO-BREAK SPACE}", "-"])
def test_code_separator_is_ignored(client, request_code, separator):
    code = request_code()

    assert verify_code(client, f"{code[:3]}{separator}{code[3:]}").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12a456"])
def test_malformed_code_is_field_error(client, code):
    response = verify_code(client, code)

    assert response.json == {"field": "code", "message": "Enter the 6-digit code from your email."}


def test_first_sign_in_generates_name_unrelated_to_email(client, request_code):
    member = verify_code(client, request_code()).json["member"]

    assert member["hasGeneratedName"] is True
    assert "kim" not in member["displayName"].lower()


def test_email_matches_existing_member_ignoring_case(client, request_code):
    member = create_member(email="kim@example.com")

    response = verify_code(client, request_code(" KIM@Example.com "), "Kim@example.COM")

    assert response.json["member"]["id"] == str(member.id)


def test_wrong_code_is_field_error_with_remaining_attempts(client, request_code):
    response = verify_code(client, build_wrong_code(request_code()))

    assert response.status_code == 422
    assert response.json == {"field": "code", "message": "That code isn’t right. 4 attempts left."}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 410)])
def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_attempts_share_attempt_limit(app, request_code):
    wrong_code = build_wrong_code(request_code())

    responses = run_concurrently(app, [lambda: verify_code(app.test_client(), wrong_code)] * 8)

    assert sorted(response.status_code for response in responses) == [410] * 4 + [422] * 4


def test_code_works_once_under_concurrency(app, request_code):
    code = request_code()

    responses = run_concurrently(app, [lambda: verify_code(app.test_client(), code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 410)])
def test_code_expires_after_ten_minutes(client, clock, request_code, age_seconds, expected_status):
    code = request_code()
    clock.advance_time(timedelta(seconds=age_seconds))

    assert verify_code(client, code).status_code == expected_status


def test_resent_code_has_own_lifetime(client, clock, request_code):
    request_code()
    clock.advance_time(timedelta(minutes=9))
    code = request_code()
    clock.advance_time(timedelta(minutes=9))

    assert verify_code(client, code).status_code == 200


def test_rate_limited_resend_keeps_earlier_code(client, request_code):
    code = request_code()
    client.post("/auth/request", json={"email": "kim@example.com"})

    assert verify_code(client, code).status_code == 200


def test_code_is_bound_to_its_email(client, request_code):
    assert verify_code(client, request_code(), "dan@example.com").status_code == 410


def test_code_and_email_are_stored_hashed(request_code):
    code = request_code()

    row = db.session.execute(select(SignInCode.__table__)).one()

    assert {code, "kim@example.com"}.isdisjoint(row)


def test_attempts_are_limited_per_client(client, request_code):
    exhaust_rate_limit(CLIENT_ATTEMPT_LIMIT, "127.0.0.1")

    assert verify_code(client, request_code()).status_code == 429


def test_redeemed_code_does_not_delay_next_request(client, request_code):
    verify_code(client, request_code())

    assert verify_code(client, request_code()).status_code == 200
