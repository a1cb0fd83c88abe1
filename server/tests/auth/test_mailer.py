"""Runs `SmtpMailer` against a real SMTP server on loopback."""

import email
import email.policy
import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from changeover.auth.mailer import SmtpMailer, SmtpSettings
from changeover.core.mail import MailDeliveryError, RecipientRefusedError
from tests.support.ports import find_free_port

HOST = "127.0.0.1"
UNKNOWN_RECIPIENT = "unknown@example.com"
DEFERRED_RECIPIENT = "deferred@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd hook)
        if address == UNKNOWN_RECIPIENT:
            return f"550 no mailbox {address}"
        if address == DEFERRED_RECIPIENT:
            return "451 try again later"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture(scope="module")
def authority():
    return trustme.CA()


@pytest.fixture
def ca_file(authority):
    with authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def start_server():
    controllers = []

    def start_controller(**options):
        port = find_free_port()
        controllers.append(Controller(RecordingHandler(), hostname=HOST, port=port, **options))
        controllers[-1].start()
        return controllers[-1]

    yield start_controller
    for controller in controllers:
        controller.stop()


def create_server_context(authority, hostname=HOST):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


def send_message(port, recipient="kim@example.com", ssl_context=None, **overrides):
    settings = SmtpSettings(host=HOST, port=port, sender="signin@example.com", **overrides)
    SmtpMailer(settings, ssl_context).send(recipient, "Your code", "It’s 123456")


def test_sends_over_starttls(start_server, authority, ca_file):
    server = start_server(tls_context=create_server_context(authority), require_starttls=True)

    send_message(server.port, ca_file=ca_file)

    [message] = server.handler.messages
    assert message["From"] == "Changeover <signin@example.com>"
    assert message["To"] == "kim@example.com"
    assert message.get_content().strip() == "It’s 123456"


def test_sends_over_implicit_tls(start_server, authority, ca_file):
    server = start_server(ssl_context=create_server_context(authority))
    client_context = ssl.create_default_context(cafile=ca_file)

    send_message(server.port, security="tls", ssl_context=client_context)

    assert len(server.handler.messages) == 1


def test_authenticates_with_credentials(start_server, authority, ca_file):
    server = start_server(
        tls_context=create_server_context(authority),
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1] == (b"user", b"secret")),
    )

    send_message(server.port, ca_file=ca_file, username="user", password="secret")

    assert len(server.handler.messages) == 1


@pytest.mark.parametrize(
    ("security", "option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
def test_refuses_untrusted_certificate(start_server, authority, security, option):
    server = start_server(**{option: create_server_context(authority)})

    with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
        send_message(server.port, security=security)


def test_refuses_certificate_of_other_host(start_server, authority, ca_file):
    server = start_server(tls_context=create_server_context(authority, "mail.example.com"))

    with pytest.raises(MailDeliveryError, match="mismatch"):
        send_message(server.port, ca_file=ca_file)


def test_refuses_server_without_tls(start_server):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        send_message(start_server().port)


def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as listener, pytest.raises(MailDeliveryError):
        send_message(listener.getsockname()[1], timeout_seconds=0.05)


def test_refused_recipient_error_omits_address(start_server, authority, ca_file):
    server = start_server(tls_context=create_server_context(authority))

    with pytest.raises(RecipientRefusedError, match="smtp_code=550") as error_info:
        send_message(server.port, UNKNOWN_RECIPIENT, ca_file=ca_file)

    assert UNKNOWN_RECIPIENT not in str(error_info.value)


def test_temporary_refusal_is_not_recipient_error(start_server, authority, ca_file):
    server = start_server(tls_context=create_server_context(authority))

    with pytest.raises(MailDeliveryError, match="smtp_code=451") as error_info:
        send_message(server.port, DEFERRED_RECIPIENT, ca_file=ca_file)

    assert error_info.type is MailDeliveryError


def test_username_requires_password():
    with pytest.raises(ValidationError, match="must be set together"):
        SmtpSettings(host=HOST, sender="signin@example.com", username="user")
