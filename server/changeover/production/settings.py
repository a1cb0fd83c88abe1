"""Loads settings, and describes every invalid one in a single message."""

import os
from collections.abc import Iterable
from typing import Literal
from urllib.parse import urlsplit

from pydantic import EmailStr, SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from changeover.core.config import Settings

MIN_DISTINCT_SECRET_CHARACTER_COUNT = 8
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
BROKER_SCHEMES = ["redis", "rediss", "amqp", "amqps", "sqla+postgresql+psycopg2"]


class ConfigurationError(Exception):
    """The message names each missing or invalid environment variable, but no secret value."""


class ProductionSettings(Settings):
    contact_email: EmailStr
    log_level: Literal["DEBUG", "INFO", "WARNING"] = "INFO"

    @field_validator("secret_key")
    @classmethod
    def check_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(set(value)) < MIN_DISTINCT_SECRET_CHARACTER_COUNT or "not-for-production" in value:
            raise ValueError("must be random; generate it with `openssl rand -hex 32`")
        return secret_key

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        message = "must have the form postgresql://user:password@host:port/database"
        try:
            backend_name = make_url(url).get_backend_name()
        except (ArgumentError, ValueError) as error:
            raise ValueError(message) from error
        if backend_name not in {"postgres", "postgresql"}:
            raise ValueError(message)
        return url

    @field_validator("celery_broker_url")
    @classmethod
    def check_broker_url(cls, url: str) -> str:
        if urlsplit(url).scheme not in BROKER_SCHEMES:
            raise ValueError(f"must be a URL with a scheme in {BROKER_SCHEMES}")
        return url

    @field_validator("public_url")
    @classmethod
    def check_public_url(cls, url: str) -> str:
        parts = urlsplit(url)
        schemes = {"https", "http"} if parts.hostname in LOOPBACK_HOSTS else {"https"}
        if not parts.hostname or parts.scheme not in schemes:
            raise ValueError("must be an https:// URL, or an http:// URL on loopback")
        return url


def is_configured(settings_class: type[BaseSettings]) -> bool:
    prefix = settings_class.model_config["env_prefix"]
    return any(name.startswith(prefix) and value for name, value in os.environ.items())


def check_settings(settings_classes: Iterable[type[BaseSettings]]) -> None:
    problems = [problem for item in settings_classes for problem in list_problems(item)]
    if problems:
        heading = "Changeover cannot start. Fix these environment variables (see .env.example):"
        raise ConfigurationError("\n  ".join([heading, *problems]))


def list_problems(settings_class: type[BaseSettings]) -> list[str]:
    try:
        settings_class()
    except ValidationError as validation_error:
        prefix = settings_class.model_config["env_prefix"]
        return [describe_error(prefix, error) for error in validation_error.errors()]
    return []


def describe_error(prefix: str, error: ErrorDetails) -> str:
    field_name = str(error["loc"][0]) if error["loc"] else "*"
    reason = "not set" if error["type"] == "missing" else error["msg"].removeprefix("Value error, ")
    return f"{prefix}{field_name.upper()}: {reason}"
