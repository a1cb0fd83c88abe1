"""Log lines that carry a request id and no personal data."""

import logging
import re
import secrets
import time
import traceback

from celery import current_task
from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
REQUEST_ID_BYTES = 8
REDACTION_PATTERNS = [
    # PostgreSQL quotes row values after its first line. In a repr, the line break is escaped.
    re.compile(r"(\n|\\n)(DETAIL|CONTEXT|LINE \d+):.*", re.DOTALL),
    # Pydantic quotes the invalid input.
    re.compile(r"(?<=input_value=).*"),
    # Query strings.
    re.compile(r"(?<=\S\?)\S+"),
    # Email addresses, and passwords in URLs.
    re.compile(r"[^\s@/<>()=]{1,256}@[\w.-]+"),
]
# Below WARNING, the HTTP libraries log URLs and headers, which hold push and purchase tokens, and
# Celery logs every run of the delivery task.
VERBOSE_LOGGER_NAMES = ["httpx", "httpcore", "hpack", "urllib3", "google", "celery", "kombu"]

logger = logging.getLogger(__name__)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        timestamp = self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z")
        # One line per message, so that outside text cannot pass for a log line of its own.
        message = " ".join(redact_text(record.getMessage()).split())
        prefix = f"{timestamp} {record.levelname} request_id={get_request_id()}"
        line = f"{prefix} {record.name}: {message}"
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return line
        parts = [redact_text(part).rstrip("\n") for part in traceback.format_exception(error)]
        return "\n".join([line, *parts])


def redact_text(text: str) -> str:
    for pattern in REDACTION_PATTERNS:
        text = pattern.sub("[redacted]", text)
    return text


def get_request_id() -> str:
    """Return the id of the current HTTP request or Celery task, or "-"."""
    if has_request_context():
        return str(g.get("request_id", "-"))
    return str(current_task.request.id) if current_task else "-"


def configure_logging(level: str) -> None:
    """Write every log record of this process to standard error. An entry point calls this."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # This logger has its own handlers, and quotes the request line of a malformed request.
    for gunicorn_handler in logging.getLogger("gunicorn.error").handlers:
        gunicorn_handler.setFormatter(handler.formatter)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)


def start_request() -> None:
    """Adopt the proxy's request id, if it sent one."""
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(request_id)
    g.request_id = request_id if is_valid else secrets.token_hex(REQUEST_ID_BYTES)
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "method=%s route=%s status=%d duration_ms=%.1f",
        request.method,
        # The rule, because a path shows which topics a user reads.
        request.url_rule or "-",
        response.status_code,
        (time.perf_counter() - g.request_start_time) * 1000,
    )
    return response
