import io

import httpx
import pytest

from dev.settings import LOOPBACK_HOST

CHUNK = b" " * 1024 * 1024
CHUNK_COUNT = 200


@pytest.fixture
def http_client(app, gunicorn, port):
    with httpx.Client(
        base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=120, trust_env=False
    ) as client:
        yield client


@pytest.mark.parametrize("headers", [{}, {"Content-Length": str(CHUNK_COUNT * len(CHUNK))}])
def test_huge_body_is_refused_without_being_read(http_client, headers):
    chunks = iter([CHUNK] * CHUNK_COUNT)

    response = http_client.post(
        "/auth/request", content=chunks, headers=headers | {"Content-Type": "application/json"}
    )

    assert response.status_code == 413
    assert len(list(chunks)) > CHUNK_COUNT / 2


def test_slightly_oversized_image_is_received_in_full_and_refused(http_client):
    file = io.BytesIO(CHUNK * 19)

    response = http_client.post("/media", files={"file": file})

    assert (response.status_code, response.json()["field"]) == (413, "file")
    assert not file.read(1)
