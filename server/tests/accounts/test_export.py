import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.notifications.models import PushToken


@pytest.fixture
def response(client, headers, member_data):
    return client.get("/me/export", headers=headers)


def test_export_holds_account_and_preferences(response):
    assert response.json["account"]["email"] == "kim@example.com"
    assert response.json["preferences"]["followedTopicIds"] == ["wimbledon"]


def test_export_holds_only_own_private_records(response):
    expected = {"blockedMembers": 1, "media": 4, "feedback": 1, "devices": 1, "purchases": 1}

    assert {name: len(response.json[name]) for name in expected} == expected


def test_export_holds_only_own_community_records(response):
    export = response.json
    sections = export["community"] | export["tagging"] | export["moderation"] | export["reputation"]
    expected = {
        "posts": 1,
        "comments": 1,
        "pollVotes": 1,
        "upvotes": 1,
        "tags": 1,
        "reports": 2,
        "events": 3,
    }

    assert {name: len(sections[name]) for name in expected} == expected


def test_export_omits_credentials_and_other_emails(response, member, other_member):
    push_token = db.session.scalar(select(PushToken).filter_by(member_id=member.id))

    for secret in (str(push_token.device_id), push_token.token, other_member.email):
        assert secret not in response.text
