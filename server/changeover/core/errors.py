"""Errors that services raise. Each becomes a `{field, message}` response."""

import math
from datetime import timedelta
from http import HTTPStatus


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(self, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, *, retry_after: timedelta, field: str | None = None) -> None:
        super().__init__(f"{message} Try again in {format_duration(retry_after)}.", field=field)
        self.headers["Retry-After"] = str(math.ceil(retry_after.total_seconds()))


def format_duration(duration: timedelta) -> str:
    """Round `duration` up to whole seconds, minutes or hours."""
    seconds = max(1, math.ceil(duration.total_seconds()))
    if seconds < 60:
        count, unit = seconds, "second"
    elif seconds < 3600:
        count, unit = math.ceil(seconds / 60), "minute"
    else:
        count, unit = math.ceil(seconds / 3600), "hour"
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"
