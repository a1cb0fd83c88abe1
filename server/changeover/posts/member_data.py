"""A member's posts, comments and votes, for the profile, account export and account deletion."""

import uuid
from collections.abc import Sequence

from sqlalchemy import Select, delete, func, select, union, update
from sqlalchemy.orm import selectinload

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.service import lock_members
from changeover.posts.export_schemas import PostsExportSchema
from changeover.posts.lifecycle import erase_comments, erase_posts
from changeover.posts.models import (
    POLL_DURATION,
    Comment,
    Content,
    ContentModel,
    ContentStatus,
    PollOption,
    PollVote,
    Post,
    Upvote,
)
from changeover.posts.upvotes import adjust_scores


def count_posts(member_id: uuid.UUID) -> int:
    return count_visible_content(Post, member_id)


def count_comments(member_id: uuid.UUID) -> int:
    return count_visible_content(Comment, member_id)


def count_visible_content(model: type[Content], member_id: uuid.UUID) -> int:
    query = select(func.count()).where(
        model.author_id == member_id, model.status == ContentStatus.VISIBLE
    )
    return db.session.execute(query).scalar_one()


def export_member_data(member_id: uuid.UUID) -> PostsExportSchema:
    return PostsExportSchema(
        posts=load_posts(member_id),
        comments=db.session.scalars(select_undeleted_content(Comment, member_id)).all(),
        poll_votes=db.session.scalars(select(PollVote).filter_by(member_id=member_id)).all(),
        upvotes=db.session.scalars(select(Upvote).filter_by(member_id=member_id)).all(),
    )


def delete_member_data(member_id: uuid.UUID, *, erase_content: bool) -> None:
    """Foreign keys anonymize the remaining posts and comments, and the votes in closed polls."""
    lock_related_posts(member_id)
    remove_upvotes(member_id)
    remove_open_poll_votes(member_id)
    if erase_content:
        query = select_undeleted_content(Comment, member_id).options(selectinload(Comment.post))
        erase_comments(db.session.scalars(query).all())
        erase_posts(load_posts(member_id))


def lock_related_posts(member_id: uuid.UUID) -> None:
    """The caller holds the member's community lock, so this set of posts cannot grow."""
    post_ids = union(
        select(Post.id).filter_by(author_id=member_id),
        select(Comment.post_id).filter_by(author_id=member_id),
        select(PollVote.post_id).filter_by(member_id=member_id),
        select(Upvote.post_id).filter_by(member_id=member_id),
    )
    query = select(Post.id).where(Post.id.in_(post_ids)).order_by(Post.id)
    db.session.execute(query.with_for_update())


def select_undeleted_content(
    model: type[ContentModel], member_id: uuid.UUID
) -> Select[ContentModel]:
    return (
        select(model)
        .where(model.author_id == member_id, model.status != ContentStatus.DELETED)
        .order_by(model.created_at)
    )


def load_posts(member_id: uuid.UUID) -> Sequence[Post]:
    query = select_undeleted_content(Post, member_id).options(selectinload(Post.poll_options))
    return db.session.scalars(query).all()


def remove_upvotes(member_id: uuid.UUID) -> None:
    posts = list(db.session.scalars(select(Post).join(Upvote).where(Upvote.member_id == member_id)))
    # The deletion changes the member's row later, so it must be in the same ordered lock.
    lock_members({member_id, *(post.author_id for post in posts if post.author_id)})
    adjust_scores(posts, -1)
    db.session.execute(delete(Upvote).filter_by(member_id=member_id))


def remove_open_poll_votes(member_id: uuid.UUID) -> None:
    option_ids = db.session.scalars(
        delete(PollVote)
        .where(
            PollVote.member_id == member_id,
            PollVote.post_id == Post.id,
            Post.created_at > get_current_time() - POLL_DURATION,
        )
        .returning(PollVote.option_id)
    ).all()
    db.session.execute(
        update(PollOption)
        .where(PollOption.id.in_(option_ids))
        .values(vote_count=PollOption.vote_count - 1)
    )
