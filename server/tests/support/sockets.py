import gevent

EVENT_TIMEOUT_SECONDS = 10


def connect_socket(app, *rooms):
    """Return a Socket.IO test client that is subscribed to `rooms`, with the listener running."""
    app.extensions["event_listener"].stop()
    socket = app.extensions["socketio"].test_client(app)
    wait_for_events(socket, "resync")
    for room in rooms:
        socket.emit("subscribe", room)
    return socket


def wait_for_events(socket, name, count=1):
    """Return the payloads of the next `count` or more events that are called `name`."""
    payloads = []
    with gevent.Timeout(EVENT_TIMEOUT_SECONDS, TimeoutError(f"no event with name={name!r}")):
        while len(payloads) < count:
            gevent.sleep(0.005)
            events = [event for event in socket.get_received() if event["name"] == name]
            payloads += [event["args"][0] if event["args"] else None for event in events]
    return payloads
