"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    celery_broker_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    contact_email: str
    media_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)
    database_pool_size: int = Field(default=10, ge=1)
    article_retention_days: int = Field(default=90, ge=7)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
