from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server refused the message or did not answer before the timeout."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server permanently refused the recipient's address."""


class Mailer(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise `MailDeliveryError`."""
