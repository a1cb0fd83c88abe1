"""Upvotes. Adding or withdrawing one a second time changes nothing."""

import uuid

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ForbiddenError
from changeover.members.models import Member
from changeover.posts.lifecycle import build_reputation_change
from changeover.posts.locks import lock_community_writes
from changeover.posts.models import Post, Upvote
from changeover.posts.visibility import lock_visible_post
from changeover.reputation.models import ReputationReason
from changeover.reputation.service import apply_reputation_changes


def add_upvote(member: Member, post_id: uuid.UUID) -> Post:
    lock_community_writes(member)
    post = lock_visible_post(post_id, member)
    if post.is_authored_by(member):
        raise ForbiddenError("You can’t upvote your own post.")
    if db.session.get(Upvote, (member.id, post.id)) is None:
        db.session.add(Upvote(member_id=member.id, post_id=post.id, created_at=get_current_time()))
        adjust_scores([post], 1)
    return post


def withdraw_upvote(member: Member, post_id: uuid.UUID) -> Post:
    lock_community_writes(member)
    post = lock_visible_post(post_id, member)
    if upvote := db.session.get(Upvote, (member.id, post.id)):
        db.session.delete(upvote)
        adjust_scores([post], -1)
    return post


def adjust_scores(posts: list[Post], delta: int) -> None:
    for post in posts:
        post.score += delta
    apply_reputation_changes(
        *(build_reputation_change(post, ReputationReason.UPVOTE_RECEIVED, delta) for post in posts)
    )
