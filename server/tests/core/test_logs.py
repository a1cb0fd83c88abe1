import io
import logging
import re

import pytest
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import IntegrityError

from changeover.core.logs import configure_logging
from changeover.core.push import UnregisteredTokenError
from tests.factories.notifications import build_registration, create_push_token
from tests.support.notifications import deliver_match_event

EMAIL = "fan@example.com"

logger = logging.getLogger(__name__)


@pytest.fixture
def read_log(app, monkeypatch):
    """Configures logging as an entry point does, and returns a reader of its output."""
    root_logger = logging.getLogger()
    initial_level = root_logger.level
    monkeypatch.setattr(root_logger, "handlers", [])
    configure_logging("DEBUG")
    output = io.StringIO()
    root_logger.handlers[0].setStream(output)
    yield output.getvalue
    root_logger.setLevel(initial_level)


def test_log_line_has_request_id_of_response(client, read_log):
    request_id = client.get("/health").headers["X-Request-ID"]

    assert re.search(rf"request_id={request_id} .* route=/health status=200", read_log())


@pytest.mark.parametrize(
    ("request_id", "is_adopted"), [("proxy-id-1", True), ("a status=1", False)]
)
def test_only_well_formed_request_id_is_adopted(client, request_id, is_adopted):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_adopted


def test_sign_in_logs_no_address_code_or_token(client, mailer, read_log):
    client.post("/auth/request", json={"email": EMAIL})
    code = re.search(r"\d{6}", mailer.messages[0].body)[0]

    token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json["token"]

    assert "route=/auth/verify status=200" in read_log()
    assert [secret for secret in (EMAIL, code, token) if secret in read_log()] == []


def test_failed_push_logs_no_token_device_id_or_follow(client, push_sender, read_log):
    registration = build_registration()
    client.put("/push/token", json=registration)
    push_sender.errors[registration["token"]] = UnregisteredTokenError("status=410")

    deliver_match_event()

    secrets = [registration["token"], registration["deviceId"], *registration["followedPlayerIds"]]
    assert "status=410" in read_log()
    assert [secret for secret in secrets if secret in read_log()] == []


@pytest.mark.parametrize("path", ["/feed?topicId=coco-gauff", "/topics/coco-gauff"])
def test_request_logs_no_topic(client, read_log, path):
    client.get(path)

    assert "method=GET" in read_log()
    assert "coco-gauff" not in read_log()


def test_database_error_logs_no_row_value(read_log):
    token = create_push_token().token
    with pytest.raises(IntegrityError) as error:
        create_push_token(token=token)

    logger.error("task raised %r", error.value, exc_info=error.value)

    assert "uq_push_tokens_token" in read_log()
    assert token not in read_log()


def test_validation_error_logs_no_input_value(read_log):
    value = "secret-value"
    with pytest.raises(ValidationError) as error:
        TypeAdapter(int).validate_python(value)

    logger.error("validation failed", exc_info=error.value)

    assert "int_parsing" in read_log()
    assert value not in read_log()


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        (f"recipient <{EMAIL}> refused", "recipient <[redacted]> refused"),
        ("redis://:password@broker.invalid/0", "redis://[redacted]/0"),
        ("https://news.example/feed?key=secret", "https://news.example/feed?[redacted]"),
        ("first line\nsecond line", "first line second line"),
    ],
)
def test_message_is_sanitized(read_log, message, expected_text):
    logger.warning(message)

    assert read_log().endswith(f": {expected_text}\n")
