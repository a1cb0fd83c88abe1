from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class JsonProvider(DefaultJSONProvider):
    """Encodes responses with Pydantic, which is several times faster than the standard library."""

    def response(self, *args: object, **kwargs: object) -> Response:
        data = args[0] if len(args) == 1 else args or kwargs
        return Response(to_json(data), mimetype=self.mimetype)
