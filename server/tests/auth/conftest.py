import re

import pytest


@pytest.fixture
def request_code(client, mailer):
    """Request a sign-in code and return it as read from the email."""

    def read_requested_code(email="kim@example.com"):
        assert client.post("/auth/request", json={"email": email}).status_code == 200
        return re.search(r"\b\d{6}\b", mailer.messages[-1].body)[0]

    return read_requested_code
