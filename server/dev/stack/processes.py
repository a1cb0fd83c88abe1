"""Starts, watches and stops the stack's child processes."""

import os
import signal
import subprocess
import threading
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO, NoReturn

import psutil

from dev.stack.errors import StackError
from dev.stack.shutdown import LauncherMonitor, stop_event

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
        self._launcher_monitor = LauncherMonitor()

    def start_process(self, command: Command) -> None:
        child = psutil.Popen(
            command.arguments,
            cwd=command.working_directory,
            env={**os.environ, **command.environment},
            stdin=subprocess.DEVNULL,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            errors="replace",
        )
        self._children[command.name] = child
        threading.Thread(
            target=relay_output, args=(command.name, child.stdout), daemon=True
        ).start()

    def wait_until(self, condition: Callable[[], bool], description: str) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not condition():
            self._check_processes()
            if time.monotonic() > deadline:
                raise StackError(
                    f"Waiting for {description} exceeded timeout_seconds={START_TIMEOUT_SECONDS}."
                )
            time.sleep(START_POLL_SECONDS)

    def monitor_processes(self) -> NoReturn:
        # Recorded now, because the children of a process that has exited cannot be listed.
        self._record_descendants()
        while True:
            self._check_processes()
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

    def _check_processes(self) -> None:
        self._launcher_monitor.exit_if_orphaned()
        for name, child in self._children.items():
            if (exit_code := child.poll()) is not None:
                raise StackError(f"{name} exited with exit_code={exit_code}. See [{name}] above.")


def relay_output(process_name: str, stream: IO[str]) -> None:
    """Drop output after a stop signal, because a child prints a traceback on Ctrl-C."""
    with stream:
        for line in stream:
            if line.strip() and not stop_event.is_set():
                print(f"[{process_name}] {line}", end="", flush=True)
