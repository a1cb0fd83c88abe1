"""Converts every exception to a `{field, message}` response."""

import logging
import re
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from sqlalchemy import exc

from changeover.core.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

# APIFlask's field name for an error that a model validator raised.
MODEL_ERROR_FIELD = "_schema"

logger = logging.getLogger(__name__)


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, handle_api_error)
    for error_class in (exc.OperationalError, exc.InterfaceError, exc.TimeoutError):
        app.register_error_handler(error_class, handle_database_outage)


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(field=error.field, message=error.message)
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def handle_http_error(error: HTTPError) -> Response:
    """Handle what the framework raises: validation, routing, size and internal errors."""
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        return handle_api_error(get_first_validation_error(error))
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        message = f"request body exceeds max_bytes={request.max_content_length}"
        return handle_api_error(PayloadTooLargeError(message))
    response = jsonify(field=None, message=error.message)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def get_first_validation_error(error: HTTPError) -> InvalidInputError:
    """Read `error.detail`, which has the shape `{location: {field: [message]}}`."""
    messages_by_field = next(iter(error.detail.values()))
    field, messages = next(iter(messages_by_field.items()))
    return InvalidInputError(
        format_validation_message(messages[0]),
        field=None if field == MODEL_ERROR_FIELD else field,
    )


def format_validation_message(message: str) -> str:
    """Reword the Pydantic messages that the app shows beside a text field."""
    return re.sub(r"^String should have (.+)", r"Use \1.", message.removeprefix("Value error, "))


def handle_database_outage(error: Exception) -> Response:
    logger.error("database is unavailable: %s", error)
    message = "Changeover is briefly unavailable. Try again in a moment."
    return handle_api_error(ServiceUnavailableError(message))
