from contextlib import contextmanager
from threading import Thread

SHUTDOWN_POLL_SECONDS = 0.01


@contextmanager
def run_server(server):
    """Serve a `socketserver` server in a thread until the block ends."""
    with server:
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
