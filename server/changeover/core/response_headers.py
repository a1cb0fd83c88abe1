from flask import Response

from changeover.core.dependencies import get_current_time


def add_default_headers(response: Response) -> Response:
    # The app corrects the phone's clock with this value.
    response.headers["X-Server-Time"] = get_current_time().isoformat(timespec="milliseconds")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "private, no-store")
    return response
