import uuid

import pytest

from changeover.auth.codes import issue_code
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.notifications.models import Notification, NotificationKind, NotificationMessage
from tests.factories.articles import create_article
from tests.factories.feedback import build_feedback_body
from tests.factories.media import create_media, create_media_url
from tests.factories.members import create_auth_headers, create_member
from tests.factories.notifications import create_push_token
from tests.factories.preferences import create_preferences
from tests.factories.purchases import create_purchase
from tests.factories.topics import create_topic


@pytest.fixture
def member(app):
    return create_member(email="kim@example.com", display_name="moonball_kim")


@pytest.fixture
def other_member(app):
    return create_member(email="dan@example.com", display_name="dropshot_dan")


@pytest.fixture
def headers(member):
    return create_auth_headers(member)


@pytest.fixture
def member_data(client, member, other_member):
    """Give both members rows in every table that can refer to a member."""

    def send_request(actor, method, path, body=None):
        response = client.open(path, method=method, json=body, headers=create_auth_headers(actor))
        assert response.status_code < 300, response.json
        return response.get_json(silent=True)

    for actor, target in [(member, other_member), (other_member, member)]:
        create_private_data(send_request, actor)
        create_community_data(send_request, actor, target)
    send_request(member, "PUT", f"/me/blocks/{other_member.id}")
    send_request(other_member, "PUT", f"/me/blocks/{member.id}")


def create_private_data(send_request, actor):
    send_request(actor, "PATCH", "/me", {"avatarUrl": create_media_url(actor)})
    feedback = build_feedback_body(screenshotUrl=create_media_url(actor))
    send_request(actor, "POST", "/feedback", feedback)
    create_media(actor)
    create_preferences(actor, followed_topic_ids=["wimbledon"])
    create_purchase(actor)
    create_notification(create_push_token(member_id=actor.id))
    issue_code(actor.email)


def create_notification(push_token):
    message = NotificationMessage(
        match_id=uuid.uuid4(),
        kind=NotificationKind.START,
        title="Live",
        body="Live",
        spoiler_free_title="Live",
        spoiler_free_body="Live",
        expires_at=get_current_time(),
    )
    db.session.add(
        Notification(
            message=message,
            device_id=push_token.device_id,
            member_id=push_token.member_id,
            push_service=push_token.push_service,
            due_at=get_current_time(),
        )
    )


def create_community_data(send_request, actor, author):
    poll = {
        "type": "poll",
        "title": "Best surface?",
        "pollOptions": ["Clay", "Grass"],
        "imageUrls": [create_media_url(author)],
    }
    post = send_request(author, "POST", "/posts", poll)
    vote = {"postId": post["id"], "optionId": post["poll"]["options"][0]["id"]}
    send_request(actor, "POST", "/votes", vote)
    send_request(actor, "POST", "/comments", {"postId": post["id"], "body": "Clay, always."})
    send_request(actor, "PUT", f"/posts/{post['id']}/upvote")
    for target_type, target_id in [("post", post["id"]), ("profile", author.id)]:
        report = {"targetType": target_type, "targetId": target_id, "reason": "Spam"}
        send_request(actor, "POST", "/reports", report)
    article = create_article()
    tag = {"articleId": article.id, "topicId": create_topic(f"Topic of {article.title}").id}
    send_request(actor, "POST", "/tags", tag)
