"""Bearer tokens of the operator API. Only their hashes are stored."""

import hashlib
import secrets
from collections.abc import Sequence

from sqlalchemy import exists, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError, InvalidInputError, NotFoundError
from changeover.core.schemas import MAX_SLUG_LENGTH
from changeover.core.text import build_slug
from changeover.scores.models import OperatorToken

TOKEN_BYTES = 32


def hash_token(token: str) -> str:
    """A token has 256 random bits, so it needs no salt or slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()


def create_operator_token(name: str) -> str:
    """Return the new token. It cannot be read again."""
    if not name or name != build_slug(name):
        raise InvalidInputError(
            f"name={name!r} must have 1 to {MAX_SLUG_LENGTH} lowercase letters, digits or hyphens"
        )
    if db.session.get(OperatorToken, name):
        raise ConflictError(f"a token with name={name!r} already exists")
    token = secrets.token_hex(TOKEN_BYTES)
    db.session.add(
        OperatorToken(name=name, token_hash=hash_token(token), created_at=get_current_time())
    )
    return token


def revoke_operator_token(name: str) -> None:
    token = db.session.get(OperatorToken, name)
    if token is None:
        raise NotFoundError(f"no token has name={name!r}")
    db.session.delete(token)


def list_operator_tokens() -> Sequence[OperatorToken]:
    return db.session.scalars(select(OperatorToken).order_by(OperatorToken.name)).all()


def is_valid_operator_token(token: str) -> bool:
    query = select(exists().where(OperatorToken.token_hash == hash_token(token)))
    return bool(db.session.scalar(query))
