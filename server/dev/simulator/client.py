"""An HTTP client of the operator API."""

import uuid
from collections.abc import Sequence
from contextlib import suppress
from http import HTTPStatus

import httpx

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ApiError, InvalidInputError, NotFoundError
from changeover.scores.models import Match
from changeover.scores.operator_api.schemas import MatchBatchSchema
from changeover.scores.operator_tokens import create_operator_token, revoke_operator_token
from changeover.scores.schemas import MatchSchema
from dev.tournaments.conversion import JsonBody

TOKEN_NAME = "simulator"


class OperatorApiError(ApiError):
    """A refusal by the operator API. A control endpoint answers with the same status and body."""

    def __init__(self, response: httpx.Response) -> None:
        body = response.json()
        super().__init__(body["message"], field=body["field"])
        self.status = HTTPStatus(response.status_code)


class OperatorClient:
    def __init__(self, http_client: httpx.Client, token: str) -> None:
        self._http_client = http_client
        self._headers = {"Authorization": f"Bearer {token}"}

    def create_matches(self, bodies: Sequence[JsonBody]) -> list[uuid.UUID]:
        batch: JsonBody = {"observedAt": get_current_time().isoformat(), "matches": bodies}
        content = self._send_request("POST", "/matches/batch", batch)
        rows = MatchBatchSchema.model_validate_json(content).items
        for body, row in zip(bodies, rows, strict=True):
            if row.error:
                raise InvalidInputError(f"match={body} was rejected: {row.error.message}")
        return [row.match.id for row in rows if row.match]

    def create_match(self, body: JsonBody) -> MatchSchema:
        return MatchSchema.model_validate_json(self._send_request("POST", "/matches", body))

    def update_match(self, match: Match, changes: JsonBody) -> MatchSchema:
        body = changes | {"expectedVersion": match.version}
        content = self._send_request("PATCH", f"/matches/{match.id}", body)
        return MatchSchema.model_validate_json(content)

    def record_result(self, match: Match, result: JsonBody) -> MatchSchema:
        body = result | {"expectedVersion": match.version}
        content = self._send_request("POST", f"/matches/{match.id}/result", body)
        return MatchSchema.model_validate_json(content)

    def _send_request(self, method: str, path: str, body: JsonBody) -> bytes:
        url = f"/operator{path}"
        response = self._http_client.request(method, url, json=body, headers=self._headers)
        if response.is_error:
            raise OperatorApiError(response)
        return response.content


def rotate_simulator_token() -> str:
    """Only a token's hash is stored, so an earlier run's token cannot be reused."""
    with suppress(NotFoundError):
        revoke_operator_token(TOKEN_NAME)
        db.session.flush()
    return create_operator_token(TOKEN_NAME)
