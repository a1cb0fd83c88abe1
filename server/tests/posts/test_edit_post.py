from datetime import timedelta

import pytest

from tests.factories.media import create_media_url
from tests.factories.posts import create_poll, create_post
from tests.support.community import send_decision, send_request, send_vote


@pytest.fixture
def send_edit(client):
    return lambda post, **body: send_request(
        client, post.author, "PATCH", f"/posts/{post.id}", body
    )


def test_edit_changes_only_given_fields_and_marks_post(send_edit):
    post = send_edit(create_post(body="Unchanged"), title="A better title").json

    assert (post["title"], post["body"]) == ("A better title", "Unchanged")
    assert post["editedAt"] is not None


def test_edit_without_change_does_not_mark_post(send_edit):
    post = create_post()

    assert send_edit(post, title=post.title).json["editedAt"] is None


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23.99, 200), (24, 409)])
def test_edit_window_is_24_hours(send_edit, age_hours, expected_status):
    post = create_post(age=timedelta(hours=age_hours))

    assert send_edit(post, body="Changed").status_code == expected_status


@pytest.mark.parametrize(
    ("age_hours", "is_author", "is_editable"),
    [(1, True, True), (24, True, False), (1, False, False)],
)
def test_response_says_whether_viewer_can_edit(client, age_hours, is_author, is_editable):
    post = create_post(age=timedelta(hours=age_hours))

    response = send_request(client, post.author if is_author else None, "GET", f"/posts/{post.id}")

    assert (response.json["editableUntil"] is not None) is is_editable


def test_options_change_before_first_vote(send_edit):
    poll = send_edit(create_poll(), pollOptions=["Day", "Night"]).json["poll"]

    assert [option["text"] for option in poll["options"]] == ["Day", "Night"]


def test_first_vote_locks_options(client, send_edit):
    poll = create_poll()
    send_vote(client, poll, 0)

    response = send_edit(poll, pollOptions=["Day", "Night"])

    assert (response.status_code, response.json["field"]) == (409, "pollOptions")


def test_edit_with_unchanged_options_keeps_votes(client, send_edit):
    poll = create_poll()
    send_vote(client, poll, 0)

    response = send_edit(poll, title="A better title", pollOptions=poll.poll_option_texts)

    assert response.json["poll"]["voteCount"] == 1


def test_omitted_image_is_deleted(client, send_edit):
    post = create_post()
    image_urls = [create_media_url(post.author) for _ in range(2)]
    send_edit(post, imageUrls=image_urls)

    send_edit(post, imageUrls=image_urls[:1])

    assert [client.get(url).status_code for url in image_urls] == [200, 404]


def test_hidden_post_cannot_be_edited(client, send_edit):
    post = create_post()
    send_decision(client, "hide", post)

    assert send_edit(post, body="Changed").status_code == 409
