import secrets

import pytest

from changeover.production.app import OPTIONAL_SETTINGS, REQUIRED_SETTINGS


@pytest.fixture
def setting_names():
    return {
        f"{settings_class.model_config['env_prefix']}{field_name.upper()}"
        for settings_class in REQUIRED_SETTINGS + OPTIONAL_SETTINGS
        for field_name in settings_class.model_fields
    }


@pytest.fixture(autouse=True)
def required_variables(monkeypatch, setting_names, base_settings):
    """Sets a valid value for each required variable, and unsets the others."""
    variables = {
        "DATABASE_URL": base_settings.database_url,
        "CELERY_BROKER_URL": "redis://broker.invalid/0",
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://api.example.com",
        "CONTACT_EMAIL": "support@example.com",
        "MEDIA_DIRECTORY": str(base_settings.media_directory),
        "SMTP_HOST": "mail.invalid",
        "SMTP_SENDER": "codes@example.com",
    }
    for name in setting_names:
        monkeypatch.delenv(name, raising=False)
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables
