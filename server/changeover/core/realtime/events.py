"""Declares and publishes events."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, cast, func, select

from changeover.core.database import db

NOTIFY_CHANNEL = "changeover_events"


@dataclass(frozen=True)
class EventType:
    """An event that is emitted to the room `{room_prefix}:{room_id}`.

    `load_payload(room_id, record_id)` runs in each web process that has a subscriber. It returns
    None to emit nothing.
    """

    name: str
    room_prefix: str
    load_payload: Callable[[str, str], BaseModel | None]


class EventMessage(BaseModel):
    """The NOTIFY payload. It holds ids only, because PostgreSQL limits it to 8,000 bytes."""

    name: str
    room_id: str
    record_id: str


def publish_event(event_type: EventType, room_id: object, record_id: object) -> None:
    """Queue an event in the current transaction. PostgreSQL delivers it only on commit."""
    publish_events(event_type, [(room_id, record_id)])


def publish_events(event_type: EventType, id_pairs: Iterable[tuple[object, object]]) -> None:
    """Queue one event per `(room_id, record_id)` pair, in a single statement."""
    messages = [
        EventMessage(name=event_type.name, room_id=str(room_id), record_id=str(record_id))
        for room_id, record_id in id_pairs
    ]
    payloads = cast([message.model_dump_json() for message in messages], ARRAY(Text))
    db.session.execute(
        select(func.pg_notify(NOTIFY_CHANNEL, func.unnest(payloads).column_valued()))
    )
