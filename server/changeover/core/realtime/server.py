"""The Socket.IO server. A client sends `subscribe` or `unsubscribe` with a room name."""

import re
from collections.abc import Sequence
from typing import Any

from flask import Flask
from flask_socketio import SocketIO, join_room, leave_room, rooms

from changeover.core.realtime.events import EventType
from changeover.core.realtime.listener import EventListener
from changeover.core.realtime.socket_guard import MAX_MESSAGE_LENGTH, guard_sockets

MAX_SUBSCRIPTION_COUNT = 100
SERVER_OPTIONS: dict[str, Any] = {
    "async_mode": "gevent",
    # Without the polling transport, several workers need no sticky routing.
    "transports": ["websocket"],
    # A client detects a dead socket after the sum of these two. Its refetch must end within 15 s.
    "ping_interval": 7,
    "ping_timeout": 6,
    "max_http_buffer_size": MAX_MESSAGE_LENGTH,
}

# The acknowledgement of a refused message is `{field, message}`; an accepted one has no data.
Acknowledgement = dict[str, str] | None


def configure_realtime(app: Flask, event_types: Sequence[EventType]) -> None:
    socketio = SocketIO(app, **SERVER_OPTIONS)
    # Flask documents this assignment as the way to add WSGI middleware.
    app.wsgi_app = guard_sockets(app.wsgi_app)  # type: ignore[method-assign, assignment]
    listener = EventListener(app, socketio, event_types)
    app.extensions["event_listener"] = listener
    prefixes = "|".join(sorted({event_type.room_prefix for event_type in event_types}))
    room_pattern = re.compile(rf"({prefixes}):[a-z0-9-]{{1,64}}")

    def handle_connect(*_arguments: object) -> None:
        # Started on demand, because workers and commands create the app but have no sockets.
        listener.start()

    def handle_subscribe(room: object = None, *_arguments: object) -> Acknowledgement:
        if not isinstance(room, str) or not room_pattern.fullmatch(room):
            return {"field": "room", "message": f"room must match {room_pattern.pattern}"}
        subscribed_rooms = {name for name in rooms() if room_pattern.fullmatch(name)}
        if len(subscribed_rooms | {room}) > MAX_SUBSCRIPTION_COUNT:
            message = f"socket exceeds max_subscription_count={MAX_SUBSCRIPTION_COUNT}"
            return {"field": "room", "message": message}
        join_room(room)
        return None

    def handle_unsubscribe(room: object = None, *_arguments: object) -> None:
        if isinstance(room, str) and room_pattern.fullmatch(room):
            leave_room(room)

    socketio.on_event("connect", handle_connect)
    socketio.on_event("subscribe", handle_subscribe)
    socketio.on_event("unsubscribe", handle_unsubscribe)
