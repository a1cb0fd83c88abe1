"""HTTP requests to push services, with failures classified by whether a retry is safe."""

import queue
import ssl
from collections.abc import Mapping

import httpx

from changeover.core.push import PushConnectionError, PushTimeoutError

DEFAULT_TIMEOUT_SECONDS = 5
CONNECTION_LIMITS = httpx.Limits(keepalive_expiry=60)


class PushTransport:
    """Uses one client per concurrent request, because httpx's HTTP/2 is not thread-safe."""

    def __init__(
        self, ssl_context: ssl.SSLContext, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        self._ssl_context = ssl_context
        self._timeout_seconds = timeout_seconds
        self._idle_clients: queue.LifoQueue[httpx.Client] = queue.LifoQueue()

    def post(self, url: str, headers: Mapping[str, str], content: bytes) -> httpx.Response:
        """Errors name only the exception's class, because `url` contains the token."""
        client = self._acquire_client()
        try:
            return client.post(url, headers=headers, content=content)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.ProxyError) as error:
            raise PushConnectionError(f"connection failed with {type(error).__name__}") from error
        except httpx.RequestError as error:
            raise PushTimeoutError(f"request failed with {type(error).__name__}") from error
        finally:
            self._idle_clients.put(client)

    def _acquire_client(self) -> httpx.Client:
        try:
            return self._idle_clients.get_nowait()
        except queue.Empty:
            return httpx.Client(
                http2=True,
                verify=self._ssl_context,
                timeout=self._timeout_seconds,
                limits=CONNECTION_LIMITS,
                follow_redirects=False,
            )
