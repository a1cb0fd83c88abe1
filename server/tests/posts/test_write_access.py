"""Refusals for every write of posts, tags and moderation."""

from datetime import timedelta

import pytest

from tests.factories.articles import create_article
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_poll, create_post
from tests.factories.topics import create_topic
from tests.support.community import (
    STORY_BODY,
    build_target_body,
    build_vote_body,
    create_moderator,
    send_request,
)

MEMBER_WRITES = [
    "create_post",
    "create_comment",
    "cast_vote",
    "add_upvote",
    "withdraw_upvote",
    "apply_tag",
    "create_report",
]
AUTHOR_WRITES = ["edit_post", "delete_post", "edit_comment", "delete_comment"]
MODERATOR_WRITES = [
    "hide_item",
    "dismiss_reports",
    "restore_item",
    "reset_member_name",
    "reset_member_avatar",
    "suspend_member",
    "lift_suspension",
]
ALL_WRITES = MEMBER_WRITES + AUTHOR_WRITES + MODERATOR_WRITES


@pytest.fixture
def authorized_member(app):
    return create_moderator()


@pytest.fixture
def send_write(client, clock, authorized_member):
    own_post, other_poll = create_post(authorized_member), create_poll()
    own_comment = create_comment(other_poll, authorized_member)
    target_body = build_target_body(other_poll)
    tag_body = {"articleId": create_article().id, "topicId": create_topic("Coco Gauff").id}
    member_path = f"/moderation/members/{other_poll.author_id}"
    suspension_body = {"until": (clock.time + timedelta(days=1)).isoformat()}
    requests = {
        "create_post": ("POST", "/posts", STORY_BODY),
        "create_comment": ("POST", "/comments", {"postId": other_poll.id, "body": "Agreed."}),
        "cast_vote": ("POST", "/votes", build_vote_body(other_poll, 0)),
        "add_upvote": ("PUT", f"/posts/{other_poll.id}/upvote"),
        "withdraw_upvote": ("DELETE", f"/posts/{other_poll.id}/upvote"),
        "apply_tag": ("POST", "/tags", tag_body),
        "create_report": ("POST", "/reports", target_body | {"reason": "Spam"}),
        "edit_post": ("PATCH", f"/posts/{own_post.id}", {"body": "Changed"}),
        "delete_post": ("DELETE", f"/posts/{own_post.id}"),
        "edit_comment": ("PATCH", f"/comments/{own_comment.id}", {"body": "Changed"}),
        "delete_comment": ("DELETE", f"/comments/{own_comment.id}"),
        "hide_item": ("POST", "/moderation/hide", target_body),
        "dismiss_reports": ("POST", "/moderation/dismiss", target_body),
        "restore_item": ("POST", "/moderation/restore", target_body),
        "reset_member_name": ("DELETE", f"{member_path}/name"),
        "reset_member_avatar": ("DELETE", f"{member_path}/avatar"),
        "suspend_member": ("PUT", f"{member_path}/suspension", suspension_body),
        "lift_suspension": ("DELETE", f"{member_path}/suspension"),
    }
    return lambda operation, member: send_request(client, member, *requests[operation])


def test_every_write_route_is_listed(app):
    operations = {
        rule.endpoint.split(".")[-1]
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith(("posts.", "moderation.", "tags."))
        and "GET" not in rule.methods
    }

    assert operations == set(ALL_WRITES)


@pytest.mark.parametrize("operation", ALL_WRITES)
def test_signed_out_reader_is_refused(send_write, operation):
    assert send_write(operation, None).status_code == 401


@pytest.mark.parametrize("operation", ALL_WRITES)
def test_member_is_refused_until_suspension_ends(send_write, clock, authorized_member, operation):
    authorized_member.suspended_until = clock.time + timedelta(hours=1)
    assert send_write(operation, authorized_member).status_code == 403

    clock.advance_time(timedelta(hours=1))

    assert send_write(operation, authorized_member).status_code in (200, 201, 204)


@pytest.mark.parametrize("operation", AUTHOR_WRITES + MODERATOR_WRITES)
def test_another_member_is_refused(send_write, operation):
    assert send_write(operation, create_member()).status_code == 403


@pytest.mark.parametrize("operation", AUTHOR_WRITES)
def test_moderator_cannot_act_as_author(send_write, operation):
    assert send_write(operation, create_moderator()).status_code == 403
