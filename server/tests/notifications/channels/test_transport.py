import socket
import ssl

import pytest

from changeover.core.push import PushConnectionError, PushTimeoutError
from changeover.notifications.channels.transport import PushTransport
from tests.support.push_server import PushResponse


def test_unanswered_request_times_out_without_naming_token(push_server):
    push_server.response = None
    transport = PushTransport(push_server.client_context, timeout_seconds=1)

    with pytest.raises(PushTimeoutError, match=r"^request failed with ReadTimeout$"):
        transport.post(f"https://{push_server.host}/token", {}, b"{}")


def test_refused_connection_is_retryable(transport):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))

        with pytest.raises(PushConnectionError):
            transport.post(f"https://127.0.0.1:{unlistening_socket.getsockname()[1]}/", {}, b"{}")


def test_server_with_untrusted_certificate_gets_no_request(push_server):
    transport = PushTransport(ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT))

    with pytest.raises(PushConnectionError):
        transport.post(f"https://{push_server.host}/token", {}, b"{}")

    assert push_server.requests == []


def test_redirect_is_not_followed(push_server, transport):
    push_server.response = PushResponse(307, {"location": f"https://{push_server.host}/other"})

    response = transport.post(f"https://{push_server.host}/token", {}, b"{}")

    assert (response.status_code, len(push_server.requests)) == (307, 1)
