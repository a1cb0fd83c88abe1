"""Issues session tokens and resolves them to members."""

import uuid
from datetime import timedelta
from typing import Any

import jwt
from flask import Flask, Response
from flask_jwt_extended import JWTManager, create_access_token, get_current_user, get_jwt_identity
from sqlalchemy import delete, select

from changeover.auth.models import AuthSession
from changeover.core.config import get_settings
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.error_handlers import handle_api_error
from changeover.core.errors import UnauthorizedError
from changeover.members.models import Member

SESSION_LIFETIME = timedelta(weeks=8)


def create_session_token(member: Member) -> str:
    session = AuthSession(
        id=uuid.uuid4(), member_id=member.id, expires_at=get_current_time() + SESSION_LIFETIME
    )
    db.session.add(session)
    return str(create_access_token(identity=str(session.id), expires_delta=SESSION_LIFETIME))


def revoke_current_session() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == get_jwt_identity()))


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))


def get_current_member() -> Member:
    """Return the caller of a route whose access level is MEMBER or stricter."""
    member: Member = get_current_user()
    return member


def get_optional_member() -> Member | None:
    """Return the caller of a route whose access level is OPTIONAL_MEMBER."""
    member: Member | None = get_current_user()
    return member


def get_optional_member_id() -> uuid.UUID | None:
    member = get_optional_member()
    return member.id if member else None


def register_token_loaders(app: Flask) -> None:
    manager = JWTManager(app)
    manager.encode_key_loader(load_token_key)
    manager.decode_key_loader(load_token_key)
    manager.user_lookup_loader(load_session_member)
    manager.expired_token_loader(reject_token)
    manager.invalid_token_loader(reject_token)
    manager.unauthorized_loader(reject_token)
    manager.user_lookup_error_loader(reject_token)


def load_token_key(*_details: object) -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), "HS256")


def load_session_member(_header: dict[str, Any], claims: dict[str, Any]) -> Member | None:
    return db.session.scalar(
        select(Member)
        .join(AuthSession, AuthSession.member_id == Member.id)
        .where(AuthSession.id == claims["sub"], AuthSession.expires_at > get_current_time())
    )


def reject_token(*_details: object) -> Response:
    return handle_api_error(UnauthorizedError("Sign in to continue."))
