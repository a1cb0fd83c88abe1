"""Access levels. Every route declares one with `@require_access`."""

import enum
import functools
from collections.abc import Callable
from datetime import datetime
from typing import ParamSpec, Protocol, TypeVar

from flask import Flask, current_app, request
from flask_jwt_extended import get_current_user, verify_jwt_in_request

from changeover.core.dependencies import get_current_time
from changeover.core.errors import ForbiddenError, UnauthorizedError

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class AccessLevel(enum.Enum):
    # Anyone. A bearer token is ignored.
    PUBLIC = enum.auto()
    # Anyone. A bearer token identifies the member, and an invalid one gets 401.
    OPTIONAL_MEMBER = enum.auto()
    MEMBER = enum.auto()
    # A member who is not suspended.
    ACTIVE_MEMBER = enum.auto()
    MODERATOR = enum.auto()
    # The holder of an operator token.
    OPERATOR = enum.auto()


class Principal(Protocol):
    suspended_until: datetime | None

    @property
    def is_moderator(self) -> bool: ...


def require_access(
    level: AccessLevel,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Apply directly under the route decorator, so that it runs before input validation."""

    def decorate_view(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @functools.wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            check_access(level)
            return view(*args, **kwargs)

        vars(call_view)["access_level"] = level
        return call_view

    return decorate_view


def get_access_level(view: object) -> AccessLevel | None:
    return getattr(view, "access_level", None)


def register_operator_token_validator(app: Flask, is_valid_token: Callable[[str], bool]) -> None:
    app.extensions["operator_token_validator"] = is_valid_token


def check_access(level: AccessLevel) -> None:
    if level is AccessLevel.OPERATOR:
        check_operator_token()
    elif level is AccessLevel.OPTIONAL_MEMBER:
        verify_jwt_in_request(optional=True)
    elif level is not AccessLevel.PUBLIC:
        verify_jwt_in_request()
        check_member_permissions(get_current_user(), level)


def check_member_permissions(member: Principal, level: AccessLevel) -> None:
    if level is AccessLevel.MEMBER:
        return
    end_time = member.suspended_until
    if end_time is not None and end_time > get_current_time():
        raise ForbiddenError(f"Your account is suspended until {end_time.day} {end_time:%B %Y}.")
    if level is AccessLevel.MODERATOR and not member.is_moderator:
        raise ForbiddenError("Only moderators can do that.")


def check_operator_token() -> None:
    token = request.authorization.token if request.authorization else None
    is_valid_token = current_app.extensions["operator_token_validator"]
    if not token or not is_valid_token(token):
        raise UnauthorizedError("Authorization header must hold a valid operator bearer token")
