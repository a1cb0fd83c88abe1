import uuid
from datetime import timedelta

import pytest

from changeover.posts.models import Comment
from changeover.reputation.models import ReputationEvent
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_post
from tests.support.community import (
    count_rows,
    list_items,
    list_items_by_page,
    send_decision,
    send_deletion,
    send_request,
)
from tests.support.sockets import connect_socket, wait_for_events


@pytest.fixture
def post(app):
    return create_post()


@pytest.fixture
def author(app):
    return create_member()


@pytest.fixture
def send_comment(client, post, author):
    body = {"postId": post.id, "body": "Great point."}
    return lambda **fields: send_request(client, author, "POST", "/comments", body | fields)


def test_comment_is_counted_and_earns_two_points(send_comment, post, author):
    assert send_comment().status_code == 201
    assert (post.comment_count, author.reputation) == (1, 2)


@pytest.mark.parametrize("body", [" \n", "a" * 1001], ids=["blank", "too_long"])
def test_invalid_body_is_refused(send_comment, body):
    assert send_comment(body=body).json["field"] == "body"


def test_comment_requires_accepted_rules(send_comment, author):
    author.rules_accepted_at = None

    assert send_comment().json["field"] == "rulesAccepted"


def test_retry_creates_one_comment_and_one_reputation_event(send_comment, author):
    comment_id = uuid.uuid4()

    assert send_comment(id=comment_id).json == send_comment(id=comment_id).json
    assert count_rows(Comment) == count_rows(ReputationEvent, member_id=author.id) == 1


def test_sixty_first_comment_is_refused_with_retry_time(send_comment):
    *accepted_responses, response = [send_comment() for _ in range(61)]

    assert (accepted_responses[-1].status_code, response.status_code) == (201, 429)
    assert response.json["message"].endswith("Try again in 24 hours.")


def test_removed_post_accepts_no_comment(client, send_comment, post):
    create_comment(post)
    send_deletion(client, post)

    assert send_comment().status_code == 409


@pytest.mark.parametrize(("age_hours", "expected_body"), [(23, "Changed"), (24, "Original")])
def test_edit_window_is_24_hours(client, age_hours, expected_body):
    comment = create_comment(body="Original", age=timedelta(hours=age_hours))

    send_request(client, comment.author, "PATCH", f"/comments/{comment.id}", {"body": "Changed"})

    assert comment.body == expected_body


def test_deletion_reverses_count_and_points(client, post, author):
    send_deletion(client, create_comment(post, author))

    assert (post.comment_count, author.reputation) == (0, 0)


def test_hidden_and_then_deleted_comment_decrements_count_once(client, post):
    comment, _ = create_comment(post), create_comment(post)

    send_decision(client, "hide", comment)
    send_deletion(client, comment)

    assert (post.comment_count, comment.author.reputation) == (1, 0)


@pytest.mark.parametrize(("sort", "expected"), [("oldest", "321"), ("newest", "123")])
def test_pages_follow_sort_order(client, post, sort, expected):
    for age_hours in (2, 3, 1):
        create_comment(post, body=str(age_hours), age=timedelta(hours=age_hours))

    comments = list_items_by_page(client, f"/posts/{post.id}/comments", sort=sort)

    assert [comment["body"] for comment in comments] == list(expected)


def test_member_comments_include_post_title(client, post, author):
    create_comment(post, author)
    create_comment(post)

    [comment] = list_items(client, f"/members/{author.id}/comments")

    assert comment["postTitle"] == post.title


def test_socket_event_holds_ids_only(app, send_comment, post):
    socket = connect_socket(app, f"post:{post.id}")

    comment_id = send_comment().json["id"]

    expected = {"postId": str(post.id), "commentId": comment_id}
    assert wait_for_events(socket, "post.comment") == [expected]
