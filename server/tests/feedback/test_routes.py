import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.feedback.models import Feedback
from changeover.feedback.service import FEEDBACK_LIMIT
from changeover.media.models import MediaStatus
from tests.factories.feedback import build_feedback_body
from tests.factories.media import create_media, create_media_url
from tests.factories.members import create_auth_headers, create_member
from tests.support.concurrency import run_concurrently


def send_feedback(client, headers=None, **overrides):
    return client.post("/feedback", json=build_feedback_body(**overrides), headers=headers)


def list_messages():
    return db.session.scalars(select(Feedback.message)).all()


def test_reader_sends_feedback(client):
    assert send_feedback(client, message="More clay, please.").status_code == 201
    assert list_messages() == ["More clay, please."]


def test_feedback_is_linked_to_member(client):
    member = create_member()

    assert send_feedback(client, create_auth_headers(member)).json["memberId"] == str(member.id)


@pytest.mark.parametrize("message", ["x" * 9, " " * 10, "x" * 2001])
def test_message_length_is_field_error(client, message):
    response = send_feedback(client, message=message)

    assert (response.status_code, response.json["field"]) == (422, "message")


def test_screenshot_becomes_restricted(client):
    media = create_media(None)

    send_feedback(client, screenshotUrl=media.url)

    assert media.status is MediaStatus.RESTRICTED


def test_reader_cannot_attach_member_upload(client):
    response = send_feedback(client, screenshotUrl=create_media_url(create_member()))

    assert (response.status_code, response.json["field"]) == (422, "screenshotUrl")


def test_concurrent_retries_create_one_row(app):
    body = build_feedback_body(screenshotUrl=create_media_url(None))

    responses = run_concurrently(app, [lambda: send_feedback(app.test_client(), **body)] * 7)

    assert {response.status_code for response in responses} == {201}
    assert list_messages() == [body["message"]]


def test_retry_keeps_edited_message(client):
    feedback_id = send_feedback(client).json["id"]

    send_feedback(client, id=feedback_id, message="An edited message.")

    assert list_messages() == ["An edited message."]


def test_other_sender_cannot_reuse_id(client):
    feedback_id = send_feedback(client, create_auth_headers(create_member())).json["id"]

    assert send_feedback(client, id=feedback_id).status_code == 409


def test_feedback_is_rate_limited(client):
    for _ in range(FEEDBACK_LIMIT.max_count):
        send_feedback(client)

    assert send_feedback(client).status_code == 429
