import secrets
import sys

import pytest

from benchmarks.deployment.processes import ChildProcess
from dev.settings import LOOPBACK_HOST, SERVER_DIRECTORY
from dev.stack.ports import is_port_open
from dev.stack.processes import Command
from tests.support.ports import find_free_port


@pytest.fixture(scope="module")
def port():
    return find_free_port()


@pytest.fixture(scope="module")
def gunicorn(migrated_app, base_settings, tmp_path_factory, port):
    environment = {name.upper(): str(value) for name, value in base_settings} | {
        "CELERY_BROKER_URL": "redis://broker.invalid/0",
        "SECRET_KEY": secrets.token_hex(),
        "SMTP_HOST": "mail.invalid",
        "SMTP_SENDER": "codes@example.com",
    }
    arguments = [sys.executable, "-m", "gunicorn", f"--bind={LOOPBACK_HOST}:{port}", "--workers=1"]
    command = Command("gunicorn", arguments, SERVER_DIRECTORY, environment)
    process = ChildProcess(command, tmp_path_factory.mktemp("gunicorn") / "output.log")
    try:
        process.wait_until(lambda: is_port_open(LOOPBACK_HOST, port), "gunicorn")
        yield process
    finally:
        process.kill()
