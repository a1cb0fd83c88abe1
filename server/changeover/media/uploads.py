"""Bounds the rate, size and concurrency of uploads."""

import functools
import threading
from collections.abc import Callable
from datetime import timedelta
from typing import IO, ParamSpec, TypeVar

import gevent
from flask import current_app, request
from gevent.util import wrap_errors
from werkzeug.exceptions import RequestEntityTooLarge

from changeover.auth.sessions import get_optional_member
from changeover.core.database import db
from changeover.core.errors import ApiError, PayloadTooLargeError
from changeover.core.rate_limits import RateLimit, consume_rate_limit, get_client_address
from changeover.media.images import convert_image

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
SIZE_LIMIT_MESSAGE = f"That photo is too large. The limit is {MAX_FILE_MEGABYTES} MB."
RATE_LIMIT_MESSAGE = "That’s too many photos for now."
MEMBER_UPLOAD_LIMIT = RateLimit("uploads_per_member", 100, timedelta(days=1), RATE_LIMIT_MESSAGE)
READER_UPLOAD_LIMIT = RateLimit("uploads_per_client", 10, timedelta(days=1), RATE_LIMIT_MESSAGE)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def limit_upload(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Apply above the input decorator, so that the limits are checked before the body is read."""

    @functools.wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        consume_upload_limit()
        # Releases the connection, which a slow upload would otherwise hold.
        db.session.commit()
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        try:
            return view(*args, **kwargs)
        except RequestEntityTooLarge as error:
            raise PayloadTooLargeError(SIZE_LIMIT_MESSAGE, field="file") from error

    return call_view


def consume_upload_limit() -> None:
    if member := get_optional_member():
        consume_rate_limit(MEMBER_UPLOAD_LIMIT, member.rate_limit_key)
    else:
        consume_rate_limit(READER_UPLOAD_LIMIT, get_client_address())


def convert_upload(stream: IO[bytes]) -> bytes:
    """Convert one image at a time per process, in a native thread so that gevent keeps serving."""
    with current_app.extensions.setdefault("image_conversion_lock", threading.Lock()):
        content = stream.read(MAX_FILE_BYTES + 1)
        if len(content) > MAX_FILE_BYTES:
            raise PayloadTooLargeError(SIZE_LIMIT_MESSAGE, field="file")
        # The thread pool prints every exception that a task raises, so the task returns it.
        task = wrap_errors((ApiError,), convert_image)
        result: bytes | ApiError = gevent.get_hub().threadpool.apply(task, (content,))
    if isinstance(result, ApiError):
        raise result
    return result
