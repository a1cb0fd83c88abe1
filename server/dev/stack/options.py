"""The stack's command-line flags and environment variables."""

import argparse
from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import ValidationError

from dev.settings import DevSettings
from dev.stack.errors import StackError

REAL_SOURCES_SUFFIX = "_real_sources"


@dataclass(frozen=True)
class StackOptions:
    settings: DevSettings
    has_metro: bool
    has_preview: bool
    has_fixtures: bool
    should_reset: bool


def parse_options(arguments: Sequence[str]) -> StackOptions:
    parser = argparse.ArgumentParser(prog="npm run dev --", allow_abbrev=False)
    for flag, description in (
        ("--no-metro", "do not start Metro"),
        ("--no-preview", "do not start the browser preview"),
        ("--reset", "first delete the database and its state directory"),
        ("--real-sources", "poll the real catalog into a separate database, with no fixtures"),
    ):
        parser.add_argument(flag, action="store_true", help=description)
    flags = parser.parse_args(arguments)
    return StackOptions(
        settings=read_settings(REAL_SOURCES_SUFFIX if flags.real_sources else ""),
        has_metro=not flags.no_metro,
        has_preview=not flags.no_preview,
        has_fixtures=not flags.real_sources,
        should_reset=flags.reset,
    )


def read_settings(database_suffix: str) -> DevSettings:
    try:
        return DevSettings(database_name=DevSettings().database_name + database_suffix)
    except ValidationError as error:
        details = error.errors()[0]
        name = f"DEV_{details['loc'][0]}".upper()
        raise StackError(f"{name}={details['input']} is invalid. {details['msg']}.") from error
