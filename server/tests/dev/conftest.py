import random

import httpx
import pytest

from changeover.catalog.service import load_topics
from changeover.core.database import db
from dev.services.app import create_services_app
from dev.services.state import ServicesState
from dev.simulator.client import OperatorClient, rotate_simulator_token
from dev.simulator.controls import SimulatorControls
from dev.simulator.engine import Simulator
from dev.smtp import Inbox
from tests.support.ports import find_free_port


@pytest.fixture
def simulator(app):
    def serve_in_own_session(environ, start_response):
        with app.app_context():
            return app(environ, start_response)

    transport = httpx.WSGITransport(serve_in_own_session)
    with httpx.Client(base_url="http://localhost", transport=transport) as http_client:
        client = OperatorClient(http_client, rotate_simulator_token())
        db.session.commit()
        yield Simulator(client, random.Random(1))


@pytest.fixture
def loaded_simulator(simulator):
    load_topics()
    simulator.load_fixtures()
    return simulator


@pytest.fixture
def services_state(simulator, clock, push_sender):
    return ServicesState(
        base_url=f"http://127.0.0.1:{find_free_port()}",
        start_time=clock.get_time(),
        inbox=Inbox(),
        push_sender=push_sender,
        controls=SimulatorControls(simulator),
    )


@pytest.fixture
def services_app(app, services_state):
    services_app = create_services_app(app, services_state)
    services_app.test_client_class = app.test_client_class
    yield services_app
    with services_app.app_context():
        db.engine.dispose()


@pytest.fixture
def services_client(services_app):
    return services_app.test_client()
