import threading
from collections.abc import Iterator
from contextlib import contextmanager

from apiflask import APIFlask
from flask import Flask
from werkzeug.serving import make_server

from changeover.auth.sessions import register_token_loaders
from changeover.core.error_handlers import register_error_handlers
from changeover.core.extensions import configure_database
from dev.publishers import routes as publisher_routes
from dev.services import routes
from dev.services.state import ServicesState
from dev.simulator import routes as simulator_routes


def create_services_app(api_app: Flask, state: ServicesState) -> APIFlask:
    """The result has the database, settings and dependencies of `api_app`, but not its routes."""
    app = APIFlask(__name__, enable_openapi=False)
    app.extensions["settings"] = api_app.extensions["settings"]
    app.extensions["dependencies"] = api_app.extensions["dependencies"]
    app.extensions["services_state"] = state
    configure_database(app, app.extensions["settings"])
    register_error_handlers(app)
    register_token_loaders(app)
    for module in (routes, publisher_routes, simulator_routes):
        app.register_blueprint(module.blueprint)
    return app


@contextmanager
def run_http_server(app: Flask, host: str, port: int) -> Iterator[None]:
    server = make_server(host, port, app, threaded=True)
    threading.Thread(target=server.serve_forever, name="services", daemon=True).start()
    try:
        yield
    finally:
        server.shutdown()
