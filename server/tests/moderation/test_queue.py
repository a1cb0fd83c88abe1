from datetime import timedelta

import pytest

from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_post
from tests.support.community import (
    create_moderator,
    list_items_by_page,
    send_decision,
    send_deletion,
    send_report,
    send_reports,
    send_request,
)


@pytest.fixture
def load_list(client):
    return lambda name: list_items_by_page(client, f"/moderation/{name}", create_moderator())


@pytest.mark.parametrize("path", ["/moderation/queue", "/moderation/hidden"])
def test_only_moderators_can_read(client, path):
    assert send_request(client, create_member(), "GET", path).status_code == 403


def test_queue_lists_each_target_once_by_oldest_report(client, clock, load_list):
    targets = [create_comment(), create_member(), create_post()]
    for target in [*targets, *reversed(targets)]:
        send_report(client, target)
        clock.advance_time(timedelta(minutes=1))

    assert [item["targetType"] for item in load_list("queue")] == ["comment", "profile", "post"]


def test_queue_counts_reasons(client, load_list):
    post = create_post()
    for reason in ("Abuse", "Spam", "Spam"):
        send_report(client, post, reason=reason)

    assert load_list("queue")[0]["reasons"] == [
        {"reason": "Spam", "reportCount": 2},
        {"reason": "Abuse", "reportCount": 1},
    ]


def test_queue_shows_text_as_reported(client, load_list):
    post = create_post(body="Rude")
    send_reports(client, post, 2)
    send_request(client, post.author, "PATCH", f"/posts/{post.id}", {"body": "Polite"})

    [item] = load_list("queue")

    assert [text["body"] for text in item["reportedTexts"]] == ["Rude"]
    assert item["currentText"]["body"] == "Polite"


def test_hide_moves_items_to_hidden_list_newest_first(client, clock, load_list):
    targets = [create_post(), create_comment(), create_post()]
    for target in reversed(targets):
        send_report(client, target)
        send_decision(client, "hide", target)
        clock.advance_time(timedelta(minutes=1))

    assert load_list("queue") == []
    assert [item["targetId"] for item in load_list("hidden")] == [str(item.id) for item in targets]


@pytest.mark.parametrize("create_content", [create_post, create_comment])
def test_deleted_item_leaves_both_lists(client, load_list, create_content):
    content = create_content()
    send_reports(client, content, 3)

    send_deletion(client, content)

    assert load_list("queue") == load_list("hidden") == []
