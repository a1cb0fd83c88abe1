import logging
import sys
from contextlib import ExitStack

from dev.services.routes import TEST_LOGIN_EMAILS
from dev.stack.errors import StackError
from dev.stack.options import StackOptions, parse_options
from dev.stack.runner import start_stack
from dev.stack.shutdown import exit_on_stop_signal


def run_stack(options: StackOptions) -> None:
    print(f"Starting Changeover on the database {options.settings.database_name}…", flush=True)
    with ExitStack() as exit_stack:
        supervisor = start_stack(options, exit_stack)
        print(format_summary(options), flush=True)
        supervisor.monitor_processes()


def format_summary(options: StackOptions) -> str:
    settings = options.settings
    rows = {
        "Preview": settings.preview_url if options.has_preview else None,
        "API": settings.api_url,
        "Dev services": settings.services_url,
        "Test logins": ", ".join(TEST_LOGIN_EMAILS) if options.has_fixtures else None,
    }
    lines = [f"  {label:<14}{value}" for label, value in rows.items() if value]
    heading = "\nChangeover is ready. Sign-in codes appear here, and Ctrl-C stops everything."
    return "\n".join([heading, *lines, ""])


def main() -> None:
    logging.basicConfig(level=logging.WARNING)
    # Unless it has a level, this logger sets itself to INFO and logs every request.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    exit_on_stop_signal()
    try:
        run_stack(parse_options(sys.argv[1:]))
    except StackError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
