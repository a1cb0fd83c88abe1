"""Forwards PostgreSQL notifications to the sockets of this process."""

import logging
from collections.abc import Sequence
from contextlib import closing, suppress

import gevent
import psycopg2
from flask import Flask
from flask_socketio import SocketIO
from gevent.select import select
from pydantic import BaseModel
from sqlalchemy import exc

from changeover.core.database import db
from changeover.core.realtime.events import NOTIFY_CHANNEL, EventMessage, EventType

RESYNC_EVENT = "resync"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 10

logger = logging.getLogger(__name__)


class EventListener:
    def __init__(self, app: Flask, socketio: SocketIO, event_types: Sequence[EventType]) -> None:
        self._app = app
        self._socketio = socketio
        self._event_types = {event_type.name: event_type for event_type in event_types}
        self._greenlet: gevent.Greenlet[[], None] | None = None

    def start(self) -> None:
        if self._greenlet is None:
            self._greenlet = gevent.spawn(self._listen_with_retries)

    def stop(self) -> None:
        if self._greenlet is not None:
            self._greenlet.kill()
            self._greenlet = None

    def _listen_with_retries(self) -> None:
        while True:
            try:
                self._forward_notifications()
            except Exception:
                logger.exception("event listener failed; retry_delay=%ss", RECONNECT_DELAY_SECONDS)
                gevent.sleep(RECONNECT_DELAY_SECONDS)

    def _open_connection(self) -> psycopg2.extensions.connection:
        """Open a connection outside the pool, because LISTEN keeps it for the process's life."""
        with self._app.app_context():
            _, parameters = db.engine.dialect.create_connect_args(db.engine.url)
        connect_args = self._app.config["SQLALCHEMY_ENGINE_OPTIONS"]["connect_args"]
        connection: psycopg2.extensions.connection = psycopg2.connect(
            **{**connect_args, **parameters}
        )
        connection.autocommit = True
        return connection

    def _forward_notifications(self) -> None:
        with closing(self._open_connection()) as connection, connection.cursor() as cursor:
            cursor.execute(f"LISTEN {NOTIFY_CHANNEL}")
            # Notifications sent before LISTEN are lost, so clients must refetch.
            self._socketio.emit(RESYNC_EVENT)
            while True:
                readable, _, _ = select([connection], [], [], KEEPALIVE_INTERVAL_SECONDS)
                if not readable:
                    cursor.execute("SELECT 1")
                connection.poll()
                while connection.notifies:
                    payload = connection.notifies.pop(0).payload
                    self._emit_event(EventMessage.model_validate_json(payload))

    def _emit_event(self, message: EventMessage) -> None:
        event_type = self._event_types[message.name]
        room = f"{event_type.room_prefix}:{message.room_id}"
        if not self._has_subscribers(room):
            return
        payload = self._load_payload(event_type, message)
        if payload is not None:
            data = payload.model_dump(mode="json", by_alias=True)
            self._socketio.emit(event_type.name, data, to=room)

    def _load_payload(self, event_type: EventType, message: EventMessage) -> BaseModel | None:
        """Retry while the pool is exhausted, because a resync would add to the load."""
        while True:
            with suppress(exc.TimeoutError), self._app.app_context():
                return event_type.load_payload(message.room_id, message.record_id)

    def _has_subscribers(self, room: str) -> bool:
        manager = self._app.extensions["socketio"].server.manager
        return any(manager.get_participants("/", room))
