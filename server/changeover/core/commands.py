from collections.abc import Iterator
from contextlib import contextmanager

import click

from changeover.core.errors import ApiError


@contextmanager
def report_api_errors() -> Iterator[None]:
    """In a command, print a service's error without a traceback and exit with status 1."""
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.message) from error
