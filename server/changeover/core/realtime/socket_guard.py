"""Closes a WebSocket whose client sends a malformed or oversized message.

python-engineio buffers a whole message before it checks the size, and logs a traceback for one
that it cannot decode. No option changes either, so this checks the bytes before it reads them.
"""

import json
import logging
import re
from collections.abc import Iterable
from socket import socket
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from wsproto.connection import Connection, ConnectionType
from wsproto.events import BytesMessage, TextMessage

MAX_MESSAGE_LENGTH = 4096
# Engine.IO's CLOSE and PONG, and Socket.IO's CONNECT, DISCONNECT and EVENT.
MESSAGE_PATTERN = re.compile(r'1|3|40(?P<auth>\{.*)?|41|42[0-9]{0,16}(?P<event>\[".*)', re.DOTALL)

logger = logging.getLogger(__name__)


class GuardedSocket:
    def __init__(self, client_socket: socket) -> None:
        self._socket = client_socket
        self._parser = Connection(ConnectionType.SERVER)
        self._message = ""

    def __getattr__(self, name: str) -> object:
        return getattr(self._socket, name)

    def recv(self, max_bytes: int) -> bytes:
        """Report the end of the stream instead of returning invalid data."""
        data = self._socket.recv(max_bytes)
        try:
            self._check_data(data)
        except (ValueError, RecursionError) as error:
            logger.info("closed a socket after an invalid message: %s", error)
            return b""
        return data

    def _check_data(self, data: bytes) -> None:
        self._parser.receive_data(data)
        for event in self._parser.events():
            if isinstance(event, BytesMessage):
                raise ValueError("message must be text")
            if isinstance(event, TextMessage):
                self._check_fragment(event)

    def _check_fragment(self, fragment: TextMessage) -> None:
        self._message += fragment.data
        if len(self._message) > MAX_MESSAGE_LENGTH:
            raise ValueError(f"message exceeds max_length={MAX_MESSAGE_LENGTH}")
        if fragment.message_finished:
            check_message(self._message)
            self._message = ""


def check_message(message: str) -> None:
    match = MESSAGE_PATTERN.fullmatch(message)
    if match is None:
        raise ValueError("message must be a Socket.IO packet for the default namespace")
    if payload := match["auth"] or match["event"]:
        json.loads(payload)


def guard_sockets(wsgi_app: WSGIApplication) -> WSGIApplication:
    def call_app(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ and "gunicorn.socket" in environ:
            environ["gunicorn.socket"] = GuardedSocket(environ["gunicorn.socket"])
            # Declines compression, which hides a message's size and triples a socket's memory.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return call_app
