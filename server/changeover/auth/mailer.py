"""Sends mail over SMTP. The connection always uses TLS with a verified certificate."""

import contextlib
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Self

from pydantic import EmailStr, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from changeover.core.mail import MailDeliveryError, RecipientRefusedError

SENDER_NAME = "Changeover"
APP_REQUEST_TIMEOUT_SECONDS = 10
MIN_PERMANENT_SMTP_CODE = 500


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", hide_input_in_errors=True, env_ignore_empty=True
    )

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls"] = "starttls"
    sender: EmailStr
    username: str | None = None
    password: SecretStr | None = None
    # Replaces the system's certificate authorities.
    ca_file: FilePath | None = None
    timeout_seconds: float = Field(default=8, gt=0, lt=APP_REQUEST_TIMEOUT_SECONDS)

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, ssl_context: ssl.SSLContext | None = None) -> None:
        self.settings = settings
        self.ssl_context = ssl_context or ssl.create_default_context(cafile=settings.ca_file)

    def send(self, recipient: str, subject: str, body: str) -> None:
        message = self.build_message(recipient, subject, body)
        # smtplib's timeout applies to each socket operation; the future bounds the whole exchange.
        executor = ThreadPoolExecutor(max_workers=1)
        delivery = executor.submit(self.deliver_message, message, recipient)
        executor.shutdown(wait=False)
        try:
            delivery.result(timeout=self.settings.timeout_seconds)
        except OSError as error:
            raise convert_error(error, self.settings) from None

    def build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        sender = Address(SENDER_NAME, addr_spec=self.settings.sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(body, cte="quoted-printable")
        return message

    def deliver_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self.settings
        with contextlib.closing(self.open_connection()) as connection:
            if settings.security == "starttls":
                connection.starttls(context=self.ssl_context)
            if settings.username and settings.password:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message, to_addrs=[recipient])
            # The server has accepted the message, so a failed QUIT is not a failed delivery.
            with contextlib.suppress(OSError):
                connection.quit()

    def open_connection(self) -> smtplib.SMTP:
        host, port, timeout = self.settings.host, self.settings.port, self.settings.timeout_seconds
        if self.settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self.ssl_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def convert_error(error: OSError, settings: SmtpSettings) -> MailDeliveryError:
    """Omit the text of SMTP replies, which can quote the recipient's address."""
    server = f"SMTP server host={settings.host} port={settings.port}"
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(smtp_code, _reply)] = error.recipients.values()
        is_permanent = smtp_code >= MIN_PERMANENT_SMTP_CODE
        error_class = RecipientRefusedError if is_permanent else MailDeliveryError
        return error_class(f"{server} refused the recipient with smtp_code={smtp_code}")
    if isinstance(error, smtplib.SMTPResponseException):
        return MailDeliveryError(f"{server} answered with smtp_code={error.smtp_code}")
    return MailDeliveryError(f"{server} failed with {error!r}")
