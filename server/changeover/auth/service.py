"""The two steps of signing in, with their rate limits."""

import logging
from datetime import timedelta

from changeover.auth import codes
from changeover.core.dependencies import get_dependencies
from changeover.core.errors import InvalidInputError, ServiceUnavailableError, format_duration
from changeover.core.mail import MailDeliveryError, RecipientRefusedError
from changeover.core.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit
from changeover.members.models import Member
from changeover.members.service import find_member_by_email, register_member

RESEND_INTERVAL = timedelta(seconds=30)
CODE_LIMIT_MESSAGE = "That’s too many codes for now."
# Longest window first, so that the error names the longest wait.
EMAIL_LIMITS = (
    RateLimit("codes_per_email_daily", 10, timedelta(days=1), CODE_LIMIT_MESSAGE),
    RateLimit("codes_per_email_hourly", 5, timedelta(hours=1), CODE_LIMIT_MESSAGE),
    RateLimit("code_resend", 1, RESEND_INTERVAL, "We’ve just sent you a code."),
)
CLIENT_CODE_LIMIT = RateLimit("codes_per_client", 100, timedelta(hours=1), CODE_LIMIT_MESSAGE)
CLIENT_ATTEMPT_LIMIT = RateLimit(
    "code_attempts_per_client", 200, timedelta(hours=1), "That’s too many attempts for now."
)

MAIL_SUBJECT = "{code} is your Changeover sign-in code"
MAIL_BODY = """\
Your Changeover sign-in code is {code}

It works once and expires in {lifetime}. Don't share it with anyone.

If you didn't ask for this code, you can ignore this email.
"""

logger = logging.getLogger(__name__)


def start_sign_in(email: str, client_address: str) -> codes.IssuedCode:
    """Read no member row, so that the response cannot reveal whether `email` has an account."""
    consume_rate_limit(CLIENT_CODE_LIMIT, client_address)
    # Locks the email before its limits, in the same order as `complete_sign_in`.
    issued_code = codes.issue_code(email)
    for limit in EMAIL_LIMITS:
        consume_rate_limit(limit, email)
    return issued_code


def send_code(email: str, code: str) -> None:
    body = MAIL_BODY.format(code=code, lifetime=format_duration(codes.CODE_LIFETIME))
    try:
        get_dependencies().mailer.send(email, MAIL_SUBJECT.format(code=code), body)
    except MailDeliveryError as error:
        logger.error("cannot send sign-in code: %s", error)
        if isinstance(error, RecipientRefusedError):
            raise InvalidInputError("We can’t send mail to that address.", field="email") from error
        raise ServiceUnavailableError("We couldn’t send your code. Try again.") from error


def complete_sign_in(email: str, code: str, client_address: str) -> Member:
    consume_rate_limit(CLIENT_ATTEMPT_LIMIT, client_address)
    codes.redeem_code(email, code)
    refund_email_limits(email)
    return find_member_by_email(email) or register_member(email)


def refund_email_limits(email: str) -> None:
    for limit in EMAIL_LIMITS:
        refund_rate_limit(limit, email)


def cancel_sign_in(email: str) -> None:
    """Revoke a code that was not sent, and allow an immediate retry."""
    codes.delete_code(email)
    refund_email_limits(email)
