from flask import Request
from werkzeug.exceptions import RequestEntityTooLarge

from changeover.core.errors import ApiError


class JsonRequest(Request):
    """Reports a JSON body that exceeds a limit as the client's error."""

    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> object:
        try:
            return super().get_json(force, silent, cache)
        except RecursionError as error:
            raise ApiError("request body exceeds the maximum JSON nesting depth") from error

    def on_json_loading_failed(self, error: ValueError | None) -> object:
        # Werkzeug truncates a chunked body at the limit, so it fails to parse instead.
        if error and self.content_length is None and len(self.data) == self.max_content_length:
            raise RequestEntityTooLarge from error
        return super().on_json_loading_failed(error)
