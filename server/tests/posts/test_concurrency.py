"""Concurrent community writes, each on its own PostgreSQL connection."""

import uuid
from functools import partial

import pytest
from flask.testing import FlaskClient

from changeover.posts.models import Comment, PollVote, Post
from changeover.reputation.models import ReputationEvent
from tests.factories.articles import create_article
from tests.factories.members import create_auth_headers, create_member
from tests.factories.posts import create_comment, create_poll, create_post
from tests.factories.topics import create_topic
from tests.support.community import (
    STORY_BODY,
    build_target_body,
    build_vote_body,
    count_rows,
    create_moderator,
    send_request,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def send_concurrently(app):
    """Send `(member, method, path, body)` requests and return their sorted status codes."""

    def prepare_request(member, method, path, body=None):
        client, headers = FlaskClient(app, app.response_class), create_auth_headers(member)
        return partial(client.open, path, method=method, json=body, headers=headers)

    def send_requests(requests):
        responses = run_concurrently(app, [prepare_request(*request) for request in requests])
        return sorted(response.status_code for response in responses)

    return send_requests


def test_votes_for_different_options_count_once(send_concurrently):
    poll, voter = create_poll(), create_member()
    requests = [(voter, "POST", "/votes", build_vote_body(poll, index)) for index in range(3)]

    assert send_concurrently(requests) == [200] * 3
    assert count_rows(PollVote) == poll.poll_vote_count == 1


def test_votes_of_different_members_all_count(send_concurrently):
    poll = create_poll()
    body = build_vote_body(poll, 0)

    send_concurrently([(create_member(), "POST", "/votes", body) for _ in range(5)])

    assert poll.poll_vote_count == 5


def test_upvotes_of_one_member_count_once(send_concurrently):
    post = create_post()
    request = (create_member(), "PUT", f"/posts/{post.id}/upvote")

    assert send_concurrently([request] * 4) == [200] * 4
    assert (post.score, post.author.reputation) == (1, 6)


def test_mutual_upvotes_do_not_deadlock(send_concurrently):
    posts = [create_post() for _ in range(4)]
    requests = [
        (post.author, "PUT", f"/posts/{other_post.id}/upvote")
        for post, other_post in zip(posts, reversed(posts), strict=True)
    ]

    assert send_concurrently(requests) == [200] * 4


def test_posts_cannot_exceed_daily_limit(send_concurrently):
    request = (create_member(), "POST", "/posts", STORY_BODY)

    assert send_concurrently([request] * 7) == [201] * 5 + [429] * 2
    assert count_rows(Post) == 5


def test_comments_cannot_exceed_daily_limit(client, send_concurrently):
    author = create_member()
    bodies = [{"postId": create_post().id, "body": "Agreed."} for _ in range(3)]
    requests = [(author, "POST", "/comments", body) for body in bodies]
    for _ in range(59):
        send_request(client, *requests[0])

    assert send_concurrently(requests) == [201, 429, 429]


@pytest.mark.parametrize(("model", "path"), [(Post, "/posts"), (Comment, "/comments")])
def test_retries_create_one_record(send_concurrently, model, path):
    author = create_member()
    body = STORY_BODY | {"id": uuid.uuid4(), "postId": create_post().id, "body": "Agreed."}

    assert send_concurrently([(author, "POST", path, body)] * 4) == [201] * 4
    assert count_rows(model, author_id=author.id) == 1
    assert count_rows(ReputationEvent, member_id=author.id) == 1


def test_reports_hide_and_penalize_once(send_concurrently):
    body = build_target_body(create_post(create_member(reputation=50))) | {"reason": "Spam"}
    requests = [(create_member(), "POST", "/reports", body) for _ in range(5)]

    assert send_concurrently(requests) == [201] * 3 + [404] * 2
    assert count_rows(ReputationEvent, points=-10) == 1


def test_moderators_penalize_and_refund_once(send_concurrently):
    post = create_post(create_member(reputation=50))
    moderators, body = [create_moderator() for _ in range(4)], build_target_body(post)

    send_concurrently([(member, "POST", "/moderation/hide", body) for member in moderators])
    assert post.author.reputation == 45
    send_concurrently([(member, "POST", "/moderation/restore", body) for member in moderators])
    assert post.author.reputation == 55


def test_hiding_and_deleting_decrement_comment_count_once(send_concurrently):
    comment = create_comment()
    create_comment(comment.post)
    hide_request = (create_moderator(), "POST", "/moderation/hide", build_target_body(comment))

    send_concurrently([hide_request, (comment.author, "DELETE", f"/comments/{comment.id}")])

    assert comment.post.comment_count == 1


def test_tag_rewards_three_members_once(send_concurrently):
    members = [create_member() for _ in range(5)]
    body = {"articleId": create_article().id, "topicId": create_topic("Coco Gauff").id}

    status_codes = send_concurrently([(member, "POST", "/tags", body) for member in members])

    assert status_codes == [200] * 3 + [409] * 2
    assert sorted(member.reputation for member in members) == [0, 0, 3, 3, 3]
