import uuid
from unittest.mock import DEFAULT, Mock

import pytest
from sqlalchemy import exc, func, select, text

from changeover.app import create_app
from changeover.core.database import db
from changeover.core.realtime.events import NOTIFY_CHANNEL, publish_event
from changeover.core.realtime.server import MAX_SUBSCRIPTION_COUNT
from changeover.scores.events import MATCH_UPDATED
from changeover.scores.serializers import serialize_match
from tests.factories.scores import create_match
from tests.support.sockets import connect_socket, wait_for_events


@pytest.fixture
def socket(app):
    return connect_socket(app, "scores:first")


def commit_event(room_id):
    """Return the id of the match in the event."""
    match = create_match(f"Player {uuid.uuid4().hex}")
    publish_event(MATCH_UPDATED, room_id, match.id)
    db.session.commit()
    return str(match.id)


def assert_only_next_event_is_received(socket):
    """Events arrive in commit order, so an earlier one would precede this one."""
    match_id = commit_event("first")
    assert [event["id"] for event in wait_for_events(socket, "match.updated")] == [match_id]


def test_event_of_another_room_is_not_received(socket):
    commit_event("second")

    assert_only_next_event_is_received(socket)


def test_unsubscribe_stops_the_events_of_a_room(socket):
    socket.emit("subscribe", "scores:second")
    socket.emit("unsubscribe", "scores:second")
    commit_event("second")

    assert_only_next_event_is_received(socket)


def test_rolled_back_event_is_not_emitted(socket):
    match = create_match()
    db.session.commit()
    publish_event(MATCH_UPDATED, "first", match.id)
    db.session.rollback()

    assert_only_next_event_is_received(socket)


def test_event_of_a_deleted_record_is_skipped(socket):
    publish_event(MATCH_UPDATED, "first", uuid.uuid4())

    assert_only_next_event_is_received(socket)


def test_event_reaches_a_socket_of_another_application_instance(app, base_settings):
    other_app = create_app(base_settings, app.extensions["dependencies"])
    try:
        assert_only_next_event_is_received(connect_socket(other_app, "scores:first"))
    finally:
        other_app.extensions["event_listener"].stop()


def test_listener_reconnects_and_emits_resync(socket):
    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )

    wait_for_events(socket, "resync")

    assert_only_next_event_is_received(socket)


def test_event_is_emitted_after_a_pool_timeout(socket, monkeypatch):
    serializer = Mock(wraps=serialize_match, side_effect=[exc.TimeoutError(), DEFAULT])
    monkeypatch.setattr("changeover.scores.events.serialize_match", serializer)

    assert_only_next_event_is_received(socket)


def test_listener_recovers_from_a_malformed_notification(socket):
    db.session.execute(select(func.pg_notify(NOTIFY_CHANNEL, "not JSON")))
    db.session.commit()

    wait_for_events(socket, "resync")

    assert_only_next_event_is_received(socket)


def test_client_that_subscribes_again_after_a_restart_receives_events(app, socket):
    socket.disconnect()
    app.extensions["event_listener"].stop()

    socket.connect()
    socket.emit("subscribe", "scores:first")
    wait_for_events(socket, "resync")

    assert_only_next_event_is_received(socket)


@pytest.mark.parametrize(
    "arguments", [(), (None,), (7, 8), ({"room": "x"},), ("other:1",), ("scores:" + "a" * 65,)]
)
def test_malformed_message_is_refused_and_the_socket_stays_usable(socket, arguments):
    socket.emit("unsubscribe", *arguments)

    assert socket.emit("subscribe", *arguments, callback=True)["field"] == "room"
    assert_only_next_event_is_received(socket)


def test_subscription_above_the_limit_is_refused(app):
    socket = connect_socket(app, *(f"scores:{index}" for index in range(MAX_SUBSCRIPTION_COUNT)))

    assert not socket.emit("subscribe", "scores:0", callback=True)
    assert "max_subscription" in socket.emit("subscribe", "scores:x", callback=True)["message"]
