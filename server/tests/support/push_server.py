"""A mock push service on loopback. Like APNs, it accepts only HTTP/2 over TLS."""

import contextlib
import ssl
from dataclasses import dataclass, field
from socketserver import BaseRequestHandler, ThreadingTCPServer

import trustme
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


@dataclass
class PushRequest:
    headers: dict
    body: bytes = b""


@dataclass
class PushResponse:
    status: int
    headers: dict = field(default_factory=dict)
    body: bytes = b""


class MockPushServer(ThreadingTCPServer):
    """Answers every request with `response`, or never if that is None."""

    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), Http2Handler)
        self.host = f"127.0.0.1:{self.server_address[1]}"
        self.requests = []
        self.response = PushResponse(200)
        authority = trustme.CA()
        self.server_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.server_context.set_alpn_protocols(["h2"])
        authority.issue_cert("127.0.0.1").configure_cert(self.server_context)
        self.client_context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
        authority.configure_trust(self.client_context)


class Http2Handler(BaseRequestHandler):
    def handle(self):
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.requests_by_stream = {}
        self.connection.initiate_connection()
        with (
            # Some tests make the client abort the handshake or the connection.
            contextlib.suppress(OSError),
            self.server.server_context.wrap_socket(self.request, server_side=True) as tls_socket,
        ):
            while data := tls_socket.recv(65_536):
                for event in self.connection.receive_data(data):
                    self.handle_event(event)
                tls_socket.sendall(self.connection.data_to_send())

    def handle_event(self, event):
        if isinstance(event, RequestReceived):
            self.requests_by_stream[event.stream_id] = PushRequest(dict(event.headers))
        elif isinstance(event, DataReceived):
            self.requests_by_stream[event.stream_id].body += event.data
        elif isinstance(event, StreamEnded):
            self.server.requests.append(self.requests_by_stream.pop(event.stream_id))
            if response := self.server.response:
                headers = [(":status", str(response.status)), *response.headers.items()]
                self.connection.send_headers(event.stream_id, headers)
                self.connection.send_data(event.stream_id, response.body, end_stream=True)
