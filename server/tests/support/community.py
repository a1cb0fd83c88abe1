"""Requests and queries that the tests of posts, moderation, tags and reputation share."""

import uuid

from sqlalchemy import func, select

from changeover.core.database import db
from changeover.members.models import MemberRole
from changeover.moderation.targets import get_target_key
from tests.factories.members import create_auth_headers, create_member

STORY_BODY = {"type": "story", "title": "Night sessions start too late"}
POLL_BODY = {"type": "poll", "title": "Best surface?", "pollOptions": ["Hard", "Clay", "Grass"]}


def create_moderator(**overrides):
    return create_member(role=MemberRole.MODERATOR, **overrides)


def send_request(client, member, method, path, body=None):
    """`member` is None for a signed-out reader."""
    headers = create_auth_headers(member) if member else {}
    return client.open(path, method=method, json=body, headers=headers)


def list_items(client, path, viewer=None):
    return send_request(client, viewer, "GET", path).json["items"]


def list_items_by_page(client, path, viewer=None, **parameters):
    """Follow `nextCursor` with one item per page."""
    headers = create_auth_headers(viewer) if viewer else {}
    items, cursor = [], ""
    while cursor is not None:
        query = parameters | {"limit": 1, "cursor": cursor}
        page = client.get(path, query_string=query, headers=headers).json
        items += page["items"]
        cursor = page["nextCursor"]
    return items


def build_target_body(target):
    target_type, target_id = get_target_key(target)
    return {"targetType": target_type, "targetId": target_id}


def build_vote_body(poll, option_index):
    return {"postId": poll.id, "optionId": poll.poll_options[option_index].id}


def send_report(client, target, reporter=None, reason="Spam"):
    body = build_target_body(target) | {"reason": reason}
    return send_request(client, reporter or create_member(), "POST", "/reports", body)


def send_reports(client, target, report_count):
    for _ in range(report_count):
        send_report(client, target)


def send_decision(client, action, target):
    path = f"/moderation/{action}"
    return send_request(client, create_moderator(), "POST", path, build_target_body(target))


def count_rows(model, **filters):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**filters))


def send_vote(client, poll, option_index, voter=None):
    body = build_vote_body(poll, option_index)
    return send_request(client, voter or create_member(), "POST", "/votes", body)


def send_upvote(client, post, voter=None):
    return send_request(client, voter or create_member(), "PUT", f"/posts/{post.id}/upvote")


def send_deletion(client, content):
    """Delete a post or a comment as its author."""
    return send_request(client, content.author, "DELETE", f"/{content.__tablename__}/{content.id}")


def list_ids(client, path, viewer=None):
    return [uuid.UUID(item["id"]) for item in list_items(client, path, viewer)]
