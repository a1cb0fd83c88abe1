import pytest
from pydantic import Field

from changeover.app import create_app
from changeover.core.clock import SystemClock
from changeover.core.schemas import RequestSchema
from dev.databases import build_database_url
from dev.fakes.dependencies import create_fake_dependencies


class ExampleRequest(RequestSchema):
    display_name: str = Field(min_length=3)


@pytest.fixture(scope="module")
def client(base_settings):
    """A client of an application that has no database and one route that raises."""
    database_url = build_database_url("changeover_missing_database")
    settings = base_settings.model_copy(update={"database_url": database_url})
    app = create_app(settings, create_fake_dependencies(SystemClock()))

    @app.post("/example")
    @app.input(ExampleRequest, arg_name="body")
    def raise_error(body):
        raise RuntimeError("internal detail")

    return app.test_client()


def test_unknown_path_returns_404_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json) == (404, {"field": None, "message": "Not Found"})


def test_unhandled_exception_returns_500_without_details(client):
    response = client.post("/example", json={"displayName": "valid"})

    assert response.status_code == 500
    assert response.json == {"field": None, "message": "Internal Server Error"}


@pytest.mark.parametrize("display_name", ["a", "nul\x00byte", "surrogate\ud800", 7, None])
def test_invalid_input_names_camel_case_field(client, display_name):
    response = client.post("/example", json={"displayName": display_name})

    assert (response.status_code, response.json["field"]) == (422, "displayName")


def test_length_error_has_user_facing_message(client):
    response = client.post("/example", json={"displayName": "a"})

    assert response.json["message"] == "Use at least 3 characters."


def test_malformed_json_returns_400_error_body(client):
    response = client.post("/example", data="{", content_type="application/json")

    assert (response.status_code, response.json["field"]) == (400, None)


def test_oversized_json_body_names_limit(client):
    response = client.post("/example", json={"displayName": "a" * 300_000})

    assert response.status_code == 413
    assert response.json["message"] == "request body exceeds max_bytes=262144"


def test_oversized_chunked_json_body_returns_413(client):
    response = client.post(
        "/example",
        json={"displayName": "a" * 300_000},
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413


def test_deeply_nested_json_returns_400(client):
    response = client.post("/example", data="[" * 200_000, content_type="application/json")

    assert response.status_code == 400
    assert response.json["message"] == "request body exceeds the maximum JSON nesting depth"


def test_unreachable_database_returns_503(client):
    response = client.get("/health")

    assert (response.status_code, response.json["field"]) == (503, None)
