from datetime import timedelta

import pytest

from changeover.media.avatars import set_avatar
from changeover.moderation.models import Report, ReportStatus
from changeover.posts.models import ContentStatus
from tests.factories.media import create_media_url
from tests.factories.members import create_member
from tests.factories.posts import create_post
from tests.support.community import (
    STORY_BODY,
    count_rows,
    create_moderator,
    send_decision,
    send_deletion,
    send_report,
    send_reports,
    send_request,
)


@pytest.fixture
def post(app):
    """The author has 25 points."""
    return create_post(create_member(reputation=20))


def send_member_action(client, method, member, resource, body=None):
    path = f"/moderation/members/{member.id}/{resource}"
    return send_request(client, create_moderator(), method, path, body)


def send_suspension(client, member, end_time):
    return send_member_action(client, "PUT", member, "suspension", {"until": end_time.isoformat()})


def test_hiding_auto_hidden_item_costs_ten_points_once(client, post):
    send_reports(client, post, 3)

    send_decision(client, "hide", post)

    assert post.author.reputation == 15
    assert count_rows(Report, status=ReportStatus.ACTIONED) == 3


def test_dismiss_restores_and_refunds_auto_hidden_item(client, post):
    send_reports(client, post, 3)

    send_decision(client, "dismiss", post)

    assert (post.status, post.author.reputation) == (ContentStatus.VISIBLE, 25)
    assert count_rows(Report, status=ReportStatus.DISMISSED) == 3


def test_dismiss_does_not_undo_hide_of_another_moderator(client, post):
    send_report(client, post)
    send_decision(client, "hide", post)

    send_decision(client, "dismiss", post)

    assert post.status is ContentStatus.HIDDEN


def test_restore_refunds_only_deducted_points(client):
    post = create_post()
    reputations = []

    for action in ("hide", "restore", "restore", "hide", "restore"):
        send_decision(client, action, post)
        reputations.append(post.author.reputation)

    assert reputations == [0, 5, 5, 0, 5]


def test_deleted_item_is_neither_restored_nor_refunded(client, post):
    send_decision(client, "hide", post)
    send_deletion(client, post)

    assert send_decision(client, "restore", post).status_code == 404
    assert post.author.reputation == 10


def test_profile_cannot_be_hidden(client):
    assert send_decision(client, "hide", create_member()).json["field"] == "targetType"


def test_name_reset_closes_profile_reports(client):
    member = create_member(display_name="Rude name")
    send_report(client, member)

    response = send_member_action(client, "DELETE", member, "name")

    assert response.json["displayName"] == member.display_name != "Rude name"
    assert count_rows(Report, status=ReportStatus.ACTIONED) == 1


def test_avatar_reset_deletes_image(client):
    member = create_member()
    avatar_url = create_media_url(member)
    set_avatar(member, avatar_url)

    assert send_member_action(client, "DELETE", member, "avatar").json["avatarUrl"] is None
    assert client.get(avatar_url).status_code == 404


def test_suspended_member_can_read_but_not_write(client, clock):
    member = create_member()

    send_suspension(client, member, clock.time + timedelta(days=7))

    response = send_request(client, member, "POST", "/posts", STORY_BODY)
    assert response.json["message"] == "Your account is suspended until 3 February 2027."
    assert send_request(client, member, "GET", "/posts").status_code == 200


def test_lifted_suspension_allows_writes(client, clock):
    member = create_member(suspended_until=clock.time + timedelta(days=7))

    send_member_action(client, "DELETE", member, "suspension")

    assert send_request(client, member, "POST", "/posts", STORY_BODY).status_code == 201


@pytest.mark.parametrize("day_count", [0, 4000])
def test_suspension_end_out_of_range_is_refused(client, clock, day_count):
    response = send_suspension(client, create_member(), clock.time + timedelta(days=day_count))

    assert response.json["field"] == "until"


def test_moderator_cannot_be_suspended(client, clock):
    response = send_suspension(client, create_moderator(), clock.time + timedelta(days=1))

    assert response.status_code == 403
