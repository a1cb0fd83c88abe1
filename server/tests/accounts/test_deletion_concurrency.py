"""Requests that arrive while the transaction of an account deletion is open."""

from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from flask.testing import FlaskClient
from sqlalchemy import text

from changeover.accounts.deletion import delete_member
from changeover.core.database import db
from tests.factories.articles import create_article
from tests.factories.members import create_auth_headers, create_member
from tests.factories.notifications import build_registration
from tests.factories.posts import create_comment, create_poll, create_post
from tests.factories.topics import create_topic
from tests.support.community import (
    STORY_BODY,
    build_target_body,
    build_vote_body,
    create_moderator,
    send_request,
    send_upvote,
    send_vote,
)

POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def start_request_during_deletion(app, member):
    """Delete `member` without a commit, and return the request's future once it ends or blocks."""

    def start_request(sender, method, path, body=None):
        client, headers = FlaskClient(app, app.response_class), create_auth_headers(sender)
        db.session.commit()
        delete_member(member, erase_content=False)
        db.session.flush()
        future = executor.submit(client.open, path, method=method, json=body, headers=headers)
        while not future.done() and not db.session.scalar(IS_BLOCKING_QUERY):
            wait([future], timeout=POLL_INTERVAL_SECONDS)
        return future

    with ThreadPoolExecutor(1) as executor:
        yield start_request
        db.session.rollback()


@pytest.fixture
def send_during_deletion(start_request_during_deletion):
    def send_and_commit(*request):
        future = start_request_during_deletion(*request)
        db.session.commit()
        response = future.result()
        db.session.expire_all()
        return response

    return send_and_commit


def test_write_to_unrelated_post_does_not_wait(start_request_during_deletion, member, other_member):
    create_post(member)
    path = f"/posts/{create_post().id}/upvote"

    future = start_request_during_deletion(other_member, "PUT", path)

    assert future.result(timeout=0).status_code == 200


def test_upvote_of_deleted_members_post_counts(send_during_deletion, member, other_member):
    path = f"/posts/{create_post(member).id}/upvote"

    assert send_during_deletion(other_member, "PUT", path).json["score"] == 1


def test_score_omits_upvote_of_deleted_member(client, send_during_deletion, member, other_member):
    post = create_post()
    send_upvote(client, post, member)

    send_during_deletion(other_member, "PUT", f"/posts/{post.id}/upvote")

    assert (post.score, post.author.reputation) == (1, 6)


def test_poll_omits_vote_of_deleted_member(client, send_during_deletion, member, other_member):
    poll = create_poll()
    send_vote(client, poll, 0, member)

    response = send_during_deletion(other_member, "POST", "/votes", build_vote_body(poll, 0))

    assert response.json["voteCount"] == 1


def test_comment_of_deleted_member_can_be_hidden(send_during_deletion, member):
    body = build_target_body(create_comment(author=member))

    response = send_during_deletion(create_moderator(), "POST", "/moderation/hide", body)

    assert response.status_code == 204


def test_tag_of_deleted_member_does_not_count(client, send_during_deletion, member, other_member):
    body = {"articleId": create_article().id, "topicId": create_topic("Coco Gauff").id}
    for tagger in (member, other_member):
        send_request(client, tagger, "POST", "/tags", body)

    [tag] = send_during_deletion(create_member(), "POST", "/tags", body).json["items"]

    assert (tag["memberCount"], other_member.reputation) == (2, 0)


def test_profile_of_deleted_member_cannot_be_reported(send_during_deletion, member, other_member):
    body = build_target_body(member) | {"reason": "Spam"}

    assert send_during_deletion(other_member, "POST", "/reports", body).status_code == 404


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/posts", STORY_BODY),
        ("PATCH", "/me", {"displayName": "kim"}),
        ("DELETE", "/me", None),
        ("PUT", "/push/token", build_registration()),
        ("POST", "/purchases/verify", {"store": "app_store", "receipt": "fake:active:1"}),
    ],
)
def test_write_of_deleted_member_is_refused(send_during_deletion, member, method, path, body):
    assert send_during_deletion(member, method, path, body).status_code in (401, 404)


def test_deleted_member_cannot_be_blocked(send_during_deletion, member, other_member):
    assert send_during_deletion(other_member, "PUT", f"/me/blocks/{member.id}").status_code == 404
