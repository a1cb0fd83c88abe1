from datetime import UTC, datetime, timedelta

import pytest

from changeover.core.push import PushPayload
from changeover.notifications.channels.transport import PushTransport
from dev.fakes.clock import FakeClock
from tests.support.push_server import MockPushServer
from tests.support.servers import run_server
from tests.support.signing_keys import generate_signing_key


@pytest.fixture
def push_server():
    with run_server(MockPushServer()) as server:
        yield server


@pytest.fixture
def transport(push_server):
    return PushTransport(push_server.client_context)


@pytest.fixture
def signing_key():
    return generate_signing_key()


@pytest.fixture
def clock():
    """Starts at the system time, against which PyJWT validates claims."""
    return FakeClock(datetime.now(UTC))


@pytest.fixture
def payload(clock):
    return PushPayload(
        title="Świątek v Gauff has started",
        body="Australian Open · Final",
        url="changeover://match/1",
        collapse_id="match1",
        expires_at=clock.get_time() + timedelta(minutes=30),
    )
