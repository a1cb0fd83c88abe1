import subprocess
import sys

import pytest

from changeover.core.errors import InvalidInputError
from changeover.core.push import DeviceToken, PushPlatform
from changeover.core.receipts import PurchaseStore, StoreNotConfiguredError
from changeover.production.app import create_production_app
from tests.support.signing_keys import encode_public_key, generate_signing_key, write_key_file

VAPID_KEY = generate_signing_key()


@pytest.fixture
def dependencies(monkeypatch, tmp_path):
    monkeypatch.setenv("WEB_PUSH_KEY_FILE", str(write_key_file(VAPID_KEY, tmp_path)))
    return create_production_app().extensions["dependencies"]


@pytest.mark.parametrize("store", PurchaseStore)
def test_unconfigured_store_does_not_accept_fake_receipt(dependencies, store):
    with pytest.raises(StoreNotConfiguredError):
        dependencies.receipt_verifier.verify_receipt(store, "fake:active:1")


def test_vapid_public_key_comes_from_key_file(dependencies):
    assert dependencies.push_sender.get_vapid_public_key() == encode_public_key(VAPID_KEY)


def test_unlisted_web_push_host_is_refused_by_default(dependencies):
    token = DeviceToken(PushPlatform.ANDROID, "https://other.example/1")

    with pytest.raises(InvalidInputError, match="WEB_PUSH_ALLOWED_HOSTS"):
        dependencies.push_sender.validate_token(token)


@pytest.mark.parametrize("command", ["gunicorn --bind 127.0.0.1:0", "celery -A worker report"])
def test_process_without_secret_exits_with_one_message(monkeypatch, pytestconfig, command):
    monkeypatch.delenv("SECRET_KEY")

    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=pytestconfig.rootpath,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode == 1
    assert result.stderr.count("SECRET_KEY: not set") == 1
    assert "Traceback" not in result.stderr
