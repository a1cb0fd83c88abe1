import re
from datetime import datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from changeover.auth.codes import CODE_LENGTH
from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.members.schemas import AccountSchema

MAX_EMAIL_LENGTH = 254
INVALID_EMAIL_MESSAGE = "Enter a valid email address."
# The email package decodes RFC 2047 encoded words, which would rewrite the To header.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form of `email`, with an international domain in Punycode."""
    try:
        result = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ValueError(INVALID_EMAIL_MESSAGE) from error
    if ENCODED_WORD_PREFIX in result.local_part:
        raise ValueError(INVALID_EMAIL_MESSAGE)
    return f"{result.local_part}@{result.ascii_domain}".lower()


def normalize_code(text: str) -> str:
    """Drop the separators of a pasted code, such as "123 456"."""
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise ValueError(f"Enter the {CODE_LENGTH}-digit code from your email.")
    return code


Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class SignInCodeRequest(RequestSchema):
    email: Email


class CodeVerificationRequest(RequestSchema):
    email: Email
    code: Annotated[str, AfterValidator(normalize_code)]


class SignInChallengeSchema(ResponseSchema):
    expires_at: datetime
    resend_at: datetime
    max_attempt_count: int


class SessionSchema(ResponseSchema):
    token: str
    member: AccountSchema
