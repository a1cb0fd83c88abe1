"""A mock store API on loopback."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class MockStoreServer(ThreadingHTTPServer):
    """`responses` maps a method and a path to a status and a JSON body. Others get 404."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StoreHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        # The Authorization header of each received method and path.
        self.authorizations = {}


class StoreHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        route = (self.command, self.path)
        self.server.authorizations[route] = self.headers["Authorization"]
        status, body = self.server.responses.get(route, (404, {}))
        self.send_response_only(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()
