"""The command line of each child process."""

import sys

from dev.settings import ROOT_DIRECTORY, SERVER_DIRECTORY, DevSettings
from dev.stack.options import StackOptions
from dev.stack.processes import Command


def list_commands(options: StackOptions) -> list[Command]:
    commands = [build_api_command(options.settings), build_worker_command(options)]
    if options.has_metro:
        commands.append(build_metro_command(options.settings))
    if options.has_preview:
        commands.append(build_preview_command(options.settings))
    return commands


def build_api_command(settings: DevSettings) -> Command:
    arguments = [
        "gunicorn",
        f"--bind={settings.host}:{settings.api_port}",
        "--workers=1",
        "--graceful-timeout=1",
        "--log-level=warning",
        "dev.app:create_app()",
    ]
    return build_python_command("api", arguments, settings)


def build_worker_command(options: StackOptions) -> Command:
    # A fixture feed answers at once; a real one can occupy a process until its timeout.
    pool_flag = "--pool=solo" if options.has_fixtures else "--concurrency=8"
    arguments = [
        "celery",
        "--app=dev.worker",
        "--quiet",
        "worker",
        pool_flag,
        # The PostgreSQL transport sleeps for 1 s whenever the prefetch limit is reached.
        "--prefetch-multiplier=16",
    ]
    return build_python_command("worker", arguments, options.settings)


def build_python_command(name: str, arguments: list[str], settings: DevSettings) -> Command:
    environment = {"DEV_DATABASE_NAME": settings.database_name}
    return Command(name, [sys.executable, "-m", *arguments], SERVER_DIRECTORY, environment)


def build_metro_command(settings: DevSettings) -> Command:
    arguments = build_npm_arguments("start", settings.metro_port)
    host_flag = "--localhost" if settings.host.is_loopback else "--lan"
    environment = {
        "DEV_API_URL": settings.api_url,
        "EXPO_NO_TELEMETRY": "1",
        "EXPO_OFFLINE": "1",
        "EXPO_UNSTABLE_HEADLESS": "1",
    }
    return Command("metro", [*arguments, host_flag], ROOT_DIRECTORY, environment)


def build_preview_command(settings: DevSettings) -> Command:
    # At the default level, Vite prints its URL before the API has data.
    arguments = [*build_npm_arguments("preview", settings.preview_port), "--logLevel", "warn"]
    environment = {"DEV_API_URL": settings.api_url, "DEV_SERVICES_URL": settings.services_url}
    return Command("preview", arguments, ROOT_DIRECTORY, environment)


def build_npm_arguments(script_name: str, port: int) -> list[str]:
    return ["npm", "run", "--silent", script_name, "--", "--port", str(port)]
