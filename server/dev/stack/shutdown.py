"""Turns each request to stop into SystemExit, which unwinds the stack's clean-up."""

import signal
import sys
import threading
from contextlib import suppress
from typing import NoReturn

import psutil

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)

stop_event = threading.Event()


def exit_on_stop_signal() -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: begin_shutdown())


def begin_shutdown() -> NoReturn:
    # Ctrl-C arrives from the terminal and again from the launcher; a repeat must not end clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    stop_event.set()
    sys.exit(0)


class LauncherMonitor:
    """npm passes SIGTERM to a shell, which exits without passing it on to the stack."""

    def __init__(self) -> None:
        self._launchers = list_ancestors_up_to_npm()

    def exit_if_orphaned(self) -> None:
        if psutil.Process().parents()[: len(self._launchers)] != self._launchers:
            begin_shutdown()


def list_ancestors_up_to_npm() -> list[psutil.Process]:
    """Return an empty list if npm did not start this process."""
    ancestors = psutil.Process().parents()
    with suppress(psutil.Error):
        for index, ancestor in enumerate(ancestors):
            if " ".join(ancestor.cmdline()).startswith("npm "):
                return ancestors[: index + 1]
    return []
