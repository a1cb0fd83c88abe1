import re

import pytest

from changeover.production.app import create_production_app
from changeover.production.settings import ConfigurationError
from dev.settings import DevSettings


def get_startup_error():
    with pytest.raises(ConfigurationError) as error:
        create_production_app()
    return str(error.value)


def list_reported_names():
    return set(re.findall(r"^  (\w+): ", get_startup_error(), re.MULTILINE))


def test_one_message_names_every_missing_variable(monkeypatch, required_variables):
    for name in required_variables:
        monkeypatch.setenv(name, "")

    assert list_reported_names() == set(required_variables)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "development-secret-key-not-for-production"),
        ("DATABASE_URL", "mysql://user:hunter2@database.invalid/changeover"),
        ("CELERY_BROKER_URL", "memory://"),
        ("PUBLIC_URL", "http://api.example.com"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    assert list_reported_names() == {name}
    assert value not in get_startup_error()


def test_partly_configured_group_names_its_other_variables(monkeypatch):
    monkeypatch.setenv("APNS_KEY_ID", "KEY1")

    assert list_reported_names() == {"APNS_KEY_FILE", "APNS_TEAM_ID", "APNS_BUNDLE_ID"}


@pytest.mark.parametrize(
    "name",
    ["WEB_PUSH_KEY_FILE", "APP_STORE_ROOT_CERTIFICATE_FILE", "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"],
)
def test_malformed_credential_file_is_named(monkeypatch, tmp_path, name):
    path = tmp_path / "credential"
    path.write_text("{}")
    monkeypatch.setenv(name, str(path))

    assert name in list_reported_names()


def test_env_example_lists_every_setting(setting_names, pytestconfig):
    dev_names = {f"DEV_{field_name.upper()}" for field_name in DevSettings.model_fields}
    example = (pytestconfig.rootpath.parent / ".env.example").read_text()

    listed_names = set(re.findall(r"^(?:# )?(\w+)=", example, re.MULTILINE))

    assert (setting_names | dev_names | {"WEB_CONCURRENCY"}) - listed_names == set()
