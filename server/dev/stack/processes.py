"""Starts, watches and stops the stack's child processes."""

import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import NoReturn

import psutil

from dev.stack.errors import StackError

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 2
START_POLL_SECONDS = 0.2
MONITOR_POLL_SECONDS = 1


@dataclass(frozen=True)
class Command:
    name: str
    arguments: Sequence[str]
    working_directory: Path
    environment: Mapping[str, str]


class Supervisor:
    """The children stay in the caller's process group, so killing that group also ends them."""

    def __init__(self) -> None:
        self._children: dict[str, psutil.Popen] = {}
        self._descendants: set[psutil.Process] = set()

    def start_process(self, command: Command) -> None:
        self._children[command.name] = psutil.Popen(
            command.arguments,
            cwd=command.working_directory,
            env={**os.environ, **command.environment},
            stdin=subprocess.DEVNULL,
        )

    def wait_until(self, condition: Callable[[], bool], description: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not condition():
            self._check_children()
            if time.monotonic() > deadline:
                raise StackError(
                    f"Waiting for {description} exceeded timeout_seconds={START_TIMEOUT_SECONDS}."
                )
            time.sleep(START_POLL_SECONDS)

    def monitor_processes(self) -> NoReturn:
        # Recorded now, because the children of a process that has exited cannot be listed.
        self._record_descendants()
        while True:
            self._check_children()
            time.sleep(MONITOR_POLL_SECONDS)

    def stop_processes(self) -> None:
        """Signal every descendant, because `npm run` does not pass SIGTERM on to all of them."""
        self._record_descendants()
        processes = [*self._children.values(), *self._descendants]
        for stop_signal in (signal.SIGTERM, signal.SIGKILL):
            for process in processes:
                with suppress(psutil.NoSuchProcess):
                    process.send_signal(stop_signal)
            _, processes = psutil.wait_procs(processes, timeout=STOP_TIMEOUT_SECONDS)

    def _record_descendants(self) -> None:
        for child in self._children.values():
            with suppress(psutil.NoSuchProcess):
                self._descendants.update(child.children(recursive=True))

    def _check_children(self) -> None:
        for name, child in self._children.items():
            if (exit_code := child.poll()) is not None:
                raise StackError(f"{name} exited with exit_code={exit_code}. See its output above.")


def exit_on_stop_signal() -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)


def handle_stop_signal(*_arguments: object) -> None:
    # Ctrl-C arrives from the terminal and again from the launcher; a repeat must not end clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    sys.exit(0)
