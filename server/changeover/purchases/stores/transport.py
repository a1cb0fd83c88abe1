"""HTTP requests to the stores. Errors omit the URL and the body, which hold purchase tokens."""

from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from changeover.core.receipts import StoreUnavailableError

# The app abandons a request after 10 s.
TIMEOUT_SECONDS = 4


class StoreResponse(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


Body = TypeVar("Body", bound=StoreResponse)


def send_request(client: httpx.Client, method: str, url: str, bearer_token: str) -> httpx.Response:
    headers = {"Authorization": f"Bearer {bearer_token}"}
    try:
        return client.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS)
    except httpx.RequestError as error:
        raise StoreUnavailableError(f"request failed with {type(error).__name__}") from error


def check_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"store answered status={response.status_code}")


def parse_body(response: httpx.Response, body_class: type[Body]) -> Body:
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError:
        message = f"response with status={response.status_code} is not a {body_class.__name__}"
        raise StoreUnavailableError(message) from None
