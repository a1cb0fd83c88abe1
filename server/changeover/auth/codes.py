"""Issues and checks six-digit sign-in codes."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import delete

from changeover.auth.models import SignInCode
from changeover.core.database import acquire_transaction_lock, db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import InvalidInputError
from changeover.core.hashing import compute_keyed_hash

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__(message, field="code")


class ExpiredCodeError(InvalidCodeError):
    """No further attempt can succeed, so the app offers a new code."""

    status = HTTPStatus.GONE


@dataclass(frozen=True)
class IssuedCode:
    code: str
    expires_at: datetime


def lock_email(email: str) -> str:
    """Serialize the sign-in transactions of `email` and return its hash."""
    email_hash = hash_email(email)
    acquire_transaction_lock(email_hash)
    return email_hash


def hash_email(email: str) -> str:
    return compute_keyed_hash("sign_in_email", email)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", f"{email}:{code}")


def issue_code(email: str) -> IssuedCode:
    """Create a code, which replaces any earlier one for `email`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    row = SignInCode(
        email_hash=lock_email(email),
        code_hash=hash_code(email, code),
        remaining_attempt_count=MAX_ATTEMPT_COUNT,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    delete_code(email)
    db.session.add(row)
    return IssuedCode(code, row.expires_at)


def redeem_code(email: str, code: str) -> None:
    """Delete a matching code, or count the attempt and raise `InvalidCodeError`."""
    row = db.session.get(SignInCode, lock_email(email), with_for_update=True)
    if row is None or row.expires_at <= get_current_time():
        raise ExpiredCodeError("That code has expired. Ask for a new one.")
    if secrets.compare_digest(row.code_hash, hash_code(email, code)):
        db.session.delete(row)
        return

    row.remaining_attempt_count -= 1
    if row.remaining_attempt_count == 0:
        db.session.delete(row)
        raise ExpiredCodeError("Too many wrong attempts. Ask for a new code.")
    noun = "attempt" if row.remaining_attempt_count == 1 else "attempts"
    raise InvalidCodeError(f"That code isn’t right. {row.remaining_attempt_count} {noun} left.")


def delete_code(email: str) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == lock_email(email)))


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
