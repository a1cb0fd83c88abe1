"""Runs the real stack through npm, on a database and ports of its own."""

import os
import random
import shutil
import subprocess
import uuid

import httpx
import pytest

from dev.databases import drop_database
from dev.settings import LOOPBACK_HOST, ROOT_DIRECTORY, DevSettings
from dev.stack.ports import is_port_open

STOP_TIMEOUT_SECONDS = 60


@pytest.fixture
def settings():
    # The resulting ports are above a developer's and below the ephemeral range.
    port_offset = random.randrange(10_000, 20_000, 100)
    settings = DevSettings(port_offset=port_offset, database_name=f"stack_{uuid.uuid4().hex}")
    yield settings
    drop_database(settings.database_name)
    shutil.rmtree(settings.state_directory)


@pytest.fixture
def npm_process(settings):
    environment = {
        "DEV_PORT_OFFSET": str(settings.port_offset),
        "DEV_DATABASE_NAME": settings.database_name,
    }
    with subprocess.Popen(
        ["npm", "run", "dev", "--", "--no-metro", "--no-preview"],
        cwd=ROOT_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        text=True,
    ) as process:
        yield process
        process.terminate()


def test_stack_serves_fixtures_from_ready_message_until_sigterm(npm_process, settings):
    assert any("Changeover is ready" in line for line in npm_process.stdout)
    with httpx.Client(base_url=settings.api_url, trust_env=False, timeout=None) as client:
        assert client.get(f"{settings.services_url}/dev/ready").status_code == 200
        assert client.get("/feed").json()["items"]
        assert client.get("/scores?view=live").json()["tournaments"]
        assert client.get("/posts").json()["items"]

    npm_process.terminate()
    # Returns when the stack, which inherited the pipe, has exited.
    npm_process.communicate(timeout=STOP_TIMEOUT_SECONDS)

    assert not is_port_open(LOOPBACK_HOST, settings.api_port)
