import socket

import pytest

from changeover.core.jobs import create_celery


@pytest.mark.parametrize("path", ["/health", "/health/broker"])
def test_reachable_service_returns_ok(client, path):
    assert client.get(path).json == {"status": "ok"}


def test_reachability_answers_head_with_204(client):
    assert client.head("/reachability").status_code == 204


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/health/broker", 503)])
def test_broker_outage_fails_only_broker_check(app, client, path, expected_status):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        broker_url = f"redis://127.0.0.1:{unlistening_socket.getsockname()[1]}/0"
        app.extensions["celery"] = create_celery(app, broker_url, {})

        assert client.get(path).status_code == expected_status
