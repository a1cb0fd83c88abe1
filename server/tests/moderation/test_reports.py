import pytest

from changeover.moderation.models import Report
from changeover.moderation.reports import REPORT_RATE_LIMIT
from changeover.posts.models import ContentStatus
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_post
from tests.support.community import (
    count_rows,
    create_moderator,
    list_ids,
    list_items,
    send_decision,
    send_report,
    send_reports,
    send_request,
)
from tests.support.rate_limits import exhaust_rate_limit


def test_third_report_moves_post_from_feed_to_queue(client):
    post = create_post()
    send_reports(client, post, 2)
    assert list_ids(client, "/posts") == [post.id]

    send_report(client, post)

    [item] = list_items(client, "/moderation/queue", create_moderator())
    assert (item["targetId"], item["reportCount"]) == (str(post.id), 3)
    assert list_ids(client, "/posts") == []


def test_third_report_hides_comment(client):
    comment = create_comment()

    send_reports(client, comment, 3)

    assert (comment.status, comment.post.comment_count) == (ContentStatus.HIDDEN, 0)


def test_profile_reports_neither_hide_nor_penalize(client):
    post = create_post()

    send_reports(client, post.author, 4)

    assert count_rows(Report) == 4
    assert (list_ids(client, "/posts"), post.author.reputation) == ([post.id], 5)


def test_member_cannot_report_again_after_dismissal(client):
    post, reporter = create_post(), create_member()
    send_report(client, post, reporter)
    send_decision(client, "dismiss", post)

    assert send_report(client, post, reporter).status_code == 409
    assert count_rows(Report) == 1


def test_dismissed_reports_do_not_count_toward_auto_hide(client):
    post = create_post()
    send_reports(client, post, 2)
    send_decision(client, "dismiss", post)

    send_reports(client, post, 2)

    assert post.status is ContentStatus.VISIBLE


def test_reports_of_deleted_accounts_do_not_count_toward_auto_hide(client):
    post = create_post()

    for _ in range(3):
        reporter = create_member(email="kim@example.com")
        send_report(client, post, reporter)
        send_request(client, reporter, "DELETE", "/me")

    assert (count_rows(Report), post.status) == (3, ContentStatus.VISIBLE)


def test_reports_are_limited_per_day(client):
    reporter = create_member()
    exhaust_rate_limit(REPORT_RATE_LIMIT, reporter.rate_limit_key)

    assert send_report(client, create_post(), reporter).status_code == 429


def test_member_cannot_report_own_post_or_profile(client):
    post = create_post()

    for target in (post, post.author):
        assert send_report(client, target, post.author).status_code == 403


@pytest.mark.parametrize("reason", [" ", "a" * 301], ids=["blank", "too_long"])
def test_invalid_reason_is_refused(client, reason):
    assert send_report(client, create_post(), reason=reason).json["field"] == "reason"
