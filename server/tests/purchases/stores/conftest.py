import httpx
import pytest

from tests.support.servers import run_server
from tests.support.store_server import MockStoreServer


@pytest.fixture
def store_server():
    with run_server(MockStoreServer()) as server:
        yield server


@pytest.fixture(scope="module")
def http_client():
    with httpx.Client() as client:
        yield client
