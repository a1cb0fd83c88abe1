"""A publisher on loopback whose responses a test sets."""

from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from tests.support.feed_documents import build_feed

INTERVAL_SECONDS = 0.01


class FeedRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_headers.append(self.headers)
        with suppress(ConnectionError):
            self.server.responders[self.path](self)

    def send_body(self, body, status=200, headers=None):
        self.send_response_only(status)
        for name, value in ({"Content-Type": "application/xml"} | (headers or {})).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedRequestHandler)
        self.responders = {}
        self.request_headers = []
        self.release_event = Event()

    def build_url(self, path="/feed"):
        return f"http://127.0.0.1:{self.server_port}{path}"

    def set_response(self, body=b"", *, path="/feed", status=200, headers=None):
        self.responders[path] = lambda handler: handler.send_body(body, status, headers)

    def publish_items(self, *items, **options):
        self.set_response(build_feed(*items), **options)

    def set_endless_response(self, prefix, *, path="/feed"):
        """Send `prefix`, then one byte at a time until `release_event` is set."""

        def send_bytes(handler):
            handler.wfile.write(prefix)
            while not self.release_event.wait(INTERVAL_SECONDS):
                handler.wfile.write(b"x")

        self.responders[path] = send_bytes


@contextmanager
def run_feed_server(ssl_context=None):
    with FeedServer() as server:
        if ssl_context is not None:
            server.socket = ssl_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, args=(INTERVAL_SECONDS,)).start()
        try:
            yield server
        finally:
            server.release_event.set()
            server.shutdown()
