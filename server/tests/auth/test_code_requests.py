from datetime import timedelta
from types import SimpleNamespace

import pytest

from changeover.auth.service import CLIENT_CODE_LIMIT
from changeover.core.database import db
from changeover.core.mail import MailDeliveryError, RecipientRefusedError
from tests.factories.members import create_member
from tests.support.dependencies import replace_dependencies
from tests.support.rate_limits import exhaust_rate_limit


class FailingMailer:
    def __init__(self, error):
        self.error = error

    def send(self, *_message):
        raise self.error


def post_request(client, email="kim@example.com"):
    return client.post("/auth/request", json={"email": email})


def test_response_has_expiry_resend_time_and_attempt_count(client):
    assert post_request(client).json == {
        "expiresAt": "2027-01-27T12:10:00Z",
        "resendAt": "2027-01-27T12:00:30Z",
        "maxAttemptCount": 5,
    }


def test_response_does_not_reveal_account(client):
    member = create_member()

    assert post_request(client, member.email).json == post_request(client, "new@example.com").json


@pytest.mark.parametrize(
    "email",
    [
        "",
        "kim",
        "Kim <kim@example.com>",
        "kim@example.com, dan@example.com",
        "kim@example.com\r\nBcc: dan@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
        f"{'k' * 250}@example.com",
    ],
)
def test_invalid_email_is_field_error(client, email):
    response = post_request(client, email)

    assert (response.status_code, response.json["field"]) == (422, "email")


def test_international_domain_is_sent_as_punycode(client, mailer):
    post_request(client, "kim@münchen.example")

    assert mailer.messages[0].recipient == "kim@xn--mnchen-3ya.example"


def test_early_resend_states_remaining_time(client, clock):
    post_request(client)
    clock.advance_time(timedelta(seconds=10))

    response = post_request(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "20")


@pytest.mark.parametrize(("interval_minutes", "expected_count"), [(1, 5), (60, 10)])
def test_codes_are_limited_per_email(client, clock, mailer, interval_minutes, expected_count):
    for _ in range(12):
        post_request(client)
        clock.advance_time(timedelta(minutes=interval_minutes))

    assert len(mailer.messages) == expected_count


def test_codes_are_limited_per_client(client):
    exhaust_rate_limit(CLIENT_CODE_LIMIT, "127.0.0.1")

    assert post_request(client).status_code == 429


def test_mail_outage_gets_503(app, client):
    replace_dependencies(app, mailer=FailingMailer(MailDeliveryError()))

    assert post_request(client).status_code == 503


def test_refused_recipient_is_field_error(app, client):
    replace_dependencies(app, mailer=FailingMailer(RecipientRefusedError()))

    response = post_request(client)

    assert (response.status_code, response.json["field"]) == (422, "email")


def test_failed_delivery_allows_immediate_retry(app, client, mailer):
    replace_dependencies(app, mailer=FailingMailer(MailDeliveryError()))
    post_request(client)
    replace_dependencies(app, mailer=mailer)

    assert post_request(client).status_code == 200


def test_delivery_holds_no_database_connection(app, client):
    connection_counts = []

    def record_connection_count(*_message):
        connection_counts.append(db.engine.pool.checkedout())

    replace_dependencies(app, mailer=SimpleNamespace(send=record_connection_count))
    post_request(client)

    assert connection_counts == [0]
