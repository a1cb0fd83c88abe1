"""Real WebSockets to gunicorn, because the Socket.IO test client sends no frames."""

import json
from contextlib import ExitStack, closing

import pytest
import websocket
from websocket import ABNF

from changeover.core.realtime.socket_guard import MAX_MESSAGE_LENGTH
from dev.settings import LOOPBACK_HOST
from tests.factories.scores import create_match, create_operator_headers
from tests.support.operator import OperatorClient

TIMEOUT_SECONDS = 120
PING, PONG, CONNECT = "2", "3", "40"


@pytest.fixture
def open_socket(gunicorn, port):
    url = f"ws://{LOOPBACK_HOST}:{port}/socket.io/?EIO=4&transport=websocket"

    def connect_socket(**options):
        socket = websocket.create_connection(url, TIMEOUT_SECONDS, http_no_proxy=["*"], **options)
        stack.enter_context(closing(socket))
        socket.send(CONNECT)
        assert read_message(socket, CONNECT)
        return socket

    gunicorn.log_path.write_text("")
    with ExitStack() as stack:
        yield connect_socket


def read_message(socket, prefix):
    """Return the next message that starts with `prefix`, or "" if the socket closes first."""
    while (message := socket.recv()) and not message.startswith(prefix):
        if message == PING:
            socket.send(PONG)
    return message


def subscribe_socket(socket, room="scores:first"):
    """Return whether the server accepts the subscription."""
    try:
        socket.send(f'421["subscribe","{room}"]')
        return read_message(socket, "431") == "431[]"
    except (ConnectionError, websocket.WebSocketConnectionClosedException):
        return False


@pytest.mark.parametrize(
    "message",
    [
        *["", "x", "\x00", "🎾", "9", "b!", "4", "4x", "4[]", "44", "49", "40[", "42", "42{}"],
        *["42[]", "42[[]]", '42["subscribe"', '451-["subscribe",{"_placeholder":true,"num":9}]'],
        pytest.param(f'42{"9" * 200}["subscribe"]', id="huge-id"),
        pytest.param('42["subscribe",' + "[" * 4000, id="deep-nesting"),
        pytest.param(b"\x04\x00", id="binary"),
    ],
)
def test_malformed_message_closes_only_its_socket(gunicorn, open_socket, message):
    socket, other_socket = open_socket(), open_socket()

    socket.send(message, ABNF.OPCODE_BINARY if isinstance(message, bytes) else ABNF.OPCODE_TEXT)

    assert not subscribe_socket(socket)
    assert subscribe_socket(other_socket)
    assert "Traceback" not in gunicorn.log_path.read_text()


@pytest.mark.parametrize(
    "event", [["unknown"], ["connect"], ["disconnect", 1, 2], ["subscribe", "scores:\ud800\x00🎾"]]
)
def test_unexpected_event_leaves_the_socket_usable(gunicorn, open_socket, event):
    socket = open_socket()

    socket.send(f"42{json.dumps(event)}")

    assert subscribe_socket(socket)
    assert "Traceback" not in gunicorn.log_path.read_text()


def test_oversized_message_is_refused_before_it_ends(gunicorn, open_socket):
    fragment = "4" * (MAX_MESSAGE_LENGTH + 1)

    open_socket().send_frame(ABNF.create_frame(fragment, ABNF.OPCODE_TEXT, fin=0))

    gunicorn.wait_until(gunicorn.log_path.read_text, "a log line")
    assert f"exceeds max_length={MAX_MESSAGE_LENGTH}" in gunicorn.log_path.read_text()


def test_fragmented_message_is_accepted(open_socket):
    socket = open_socket()

    socket.send_frame(ABNF.create_frame('427["subscribe",', ABNF.OPCODE_TEXT, fin=0))
    socket.send_frame(ABNF.create_frame('"scores:first"]', ABNF.OPCODE_CONT))

    assert read_message(socket, "437") == "437[]"


def test_compression_is_declined(open_socket):
    socket = open_socket(header={"Sec-WebSocket-Extensions": "permessage-deflate"})

    assert "sec-websocket-extensions" not in socket.headers


def test_replacement_of_a_killed_worker_emits_scores(client, gunicorn, open_socket):
    match = create_match(status="live")
    open_socket()
    [worker] = gunicorn.list_workers()

    worker.kill()
    worker.wait(TIMEOUT_SECONDS)
    socket = open_socket()
    assert read_message(socket, '42["resync"')
    assert subscribe_socket(socket, f"scores:{match.tournament_id}")
    OperatorClient(client, create_operator_headers()).update_match(match)

    assert '"version":2' in read_message(socket, '42["match.updated"')
