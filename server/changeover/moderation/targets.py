"""Loads what a report names: a post, a comment or a member's profile."""

import uuid
from collections.abc import Collection

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.errors import InvalidInputError, NotFoundError
from changeover.members.models import Member
from changeover.members.service import lock_member
from changeover.moderation.models import ReportTargetType, TargetKey
from changeover.moderation.schemas import TargetRequest, TextSnapshotSchema
from changeover.posts.comment_queries import select_comments
from changeover.posts.locks import lock_comment, lock_post
from changeover.posts.models import Comment, ContentStatus, Post
from changeover.posts.post_queries import select_posts

Target = Post | Comment | Member

TARGET_TYPES_BY_MODEL: dict[type[Target], ReportTargetType] = {
    Post: ReportTargetType.POST,
    Comment: ReportTargetType.COMMENT,
    Member: ReportTargetType.PROFILE,
}


class TargetNotFoundError(NotFoundError):
    def __init__(self, target_type: ReportTargetType) -> None:
        super().__init__(f"This {target_type} is no longer available.")


def get_target_key(target: Target) -> TargetKey:
    return TARGET_TYPES_BY_MODEL[type(target)], target.id


def lock_target(request: TargetRequest) -> Target:
    if request.target_type is ReportTargetType.PROFILE:
        return lock_member(request.target_id)
    return lock_content(request)


def lock_content(request: TargetRequest) -> Post | Comment:
    if request.target_type is ReportTargetType.PROFILE:
        raise InvalidInputError("targetType must be 'post' or 'comment'", field="targetType")
    is_post = request.target_type is ReportTargetType.POST
    content = lock_post(request.target_id) if is_post else lock_comment(request.target_id)
    if content.status is ContentStatus.DELETED:
        raise TargetNotFoundError(request.target_type)
    return content


def load_targets(target_ids: Collection[uuid.UUID]) -> dict[TargetKey, Target]:
    targets: list[Target] = [
        *db.session.scalars(select_posts().where(Post.id.in_(target_ids))),
        *db.session.scalars(select_comments().where(Comment.id.in_(target_ids))),
        *db.session.scalars(select(Member).where(Member.id.in_(target_ids))),
    ]
    return {get_target_key(target): target for target in targets}


def build_text_snapshot(target: Target) -> TextSnapshotSchema:
    if isinstance(target, Member):
        return TextSnapshotSchema(title=target.display_name, body="", poll_options=[])
    if isinstance(target, Comment):
        return TextSnapshotSchema(title="", body=target.body, poll_options=[])
    return TextSnapshotSchema(
        title=target.title, body=target.body, poll_options=target.poll_option_texts
    )
