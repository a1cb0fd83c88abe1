"""A local SMTP server that keeps the sign-in codes it receives, and the mailer that uses it."""

import email
import email.policy
import re
import ssl
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from changeover.auth.codes import CODE_LENGTH
from changeover.auth.mailer import SmtpMailer, SmtpSettings
from changeover.core.schemas import ResponseSchema
from dev.settings import LOOPBACK_HOST

CODE_PATTERN = re.compile(rf"\b\d{{{CODE_LENGTH}}}\b")
MAX_CODE_COUNT = 1000
CA_FILE_NAME = "smtp-ca.pem"
CERTIFICATE_FILE_NAME = "smtp-server.pem"


class SignInCodeSchema(ResponseSchema):
    email: str
    code: str
    received_at: datetime


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self) -> None:
        self._codes: deque[SignInCodeSchema] = deque(maxlen=MAX_CODE_COUNT)

    def list_codes(self, address: str | None = None) -> list[SignInCodeSchema]:
        """Return the newest code first."""
        codes = list(self._codes)
        return [item for item in codes if address is None or item.email == address.lower()]

    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        if match := CODE_PATTERN.search(message.get("Subject", "")):
            for recipient in envelope.rcpt_tos:
                self.add_code(recipient, match[0])
        return "250 OK"

    def add_code(self, address: str, code: str) -> None:
        now = datetime.now(UTC)
        self._codes.appendleft(SignInCodeSchema(email=address.lower(), code=code, received_at=now))
        print(f"Sign-in code for {address}: {code}", flush=True)


def create_certificates_if_missing(directory: Path) -> None:
    """The production mailer requires verified TLS, so the server has a private authority."""
    if (directory / CA_FILE_NAME).exists():
        return
    directory.mkdir(parents=True, exist_ok=True)
    authority = trustme.CA()
    certificate = authority.issue_cert(LOOPBACK_HOST)
    certificate.private_key_and_cert_chain_pem.write_to_path(directory / CERTIFICATE_FILE_NAME)
    authority.cert_pem.write_to_path(directory / CA_FILE_NAME)


def create_mailer(port: int, certificate_directory: Path) -> SmtpMailer:
    create_certificates_if_missing(certificate_directory)
    settings = SmtpSettings(
        host=LOOPBACK_HOST,
        port=port,
        security="starttls",
        sender="no-reply@example.com",
        username=None,
        password=None,
        ca_file=certificate_directory / CA_FILE_NAME,
    )
    return SmtpMailer(settings)


@contextmanager
def run_smtp_server(port: int, certificate_directory: Path) -> Iterator[Inbox]:
    create_certificates_if_missing(certificate_directory)
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_directory / CERTIFICATE_FILE_NAME)
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=port,
        server_hostname="localhost",
        tls_context=tls_context,
        require_starttls=True,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
