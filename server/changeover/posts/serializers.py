"""Builds posts and comments for one viewer, with a query count that is constant per page."""

import uuid
from collections.abc import Sequence

from sqlalchemy import select

from changeover.articles.content_filter import ContentFilter
from changeover.articles.schemas import ArticleSchema
from changeover.articles.serialization import load_article_schemas
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.models import Member
from changeover.posts.authorship import get_edit_deadline
from changeover.posts.models import Comment, Content, ContentStatus, PollVote, Post, Upvote
from changeover.posts.polls import calculate_percentage
from changeover.posts.schemas import (
    CommentSchema,
    ContentSchema,
    MemberCommentSchema,
    PollOptionSchema,
    PollSchema,
    PostSchema,
)
from changeover.posts.visibility import is_post_readable


def serialize_posts(
    posts: Sequence[Post], viewer: Member | None, content_filter: ContentFilter
) -> list[PostSchema]:
    post_ids = [post.id for post in posts]
    upvoted_post_ids = load_upvoted_post_ids(viewer, post_ids) if viewer else set()
    voted_option_ids = load_voted_option_ids(viewer, post_ids) if viewer else {}
    linked_articles = load_linked_articles(posts, content_filter)
    return [
        PostSchema(
            **dict(serialize_content(post, viewer)),
            type=post.type,
            title=post.title,
            image_urls=post.image_urls,
            linked_article_id=post.linked_article_id,
            linked_article=linked_articles.get(post.linked_article_id),
            poll=serialize_poll(post, voted_option_ids.get(post.id)) if post.poll_options else None,
            comment_count=post.comment_count,
            score=post.score,
            has_upvoted=post.id in upvoted_post_ids,
        )
        for post in posts
    ]


def serialize_post(post: Post, viewer: Member | None, content_filter: ContentFilter) -> PostSchema:
    return serialize_posts([post], viewer, content_filter)[0]


def serialize_poll(post: Post, voted_option_id: uuid.UUID | None) -> PollSchema:
    total_count = post.poll_vote_count
    options = [
        PollOptionSchema(
            id=option.id,
            text=option.text,
            vote_count=option.vote_count,
            percentage=calculate_percentage(option.vote_count, total_count),
        )
        for option in post.poll_options
    ]
    return PollSchema(
        options=options,
        vote_count=total_count,
        voted_option_id=voted_option_id,
        closes_at=post.poll_closes_at,
        is_closed=post.is_poll_closed(get_current_time()),
    )


def serialize_comment(comment: Comment, viewer: Member | None) -> CommentSchema:
    return CommentSchema(**dict(serialize_content(comment, viewer)), post_id=comment.post_id)


def serialize_member_comments(
    comments: Sequence[Comment], viewer: Member | None
) -> list[MemberCommentSchema]:
    post_ids = {comment.post_id for comment in comments}
    query = select(Post.id, Post.title).where(Post.id.in_(post_ids), is_post_readable(viewer))
    titles = {row.id: row.title for row in db.session.execute(query)}
    return [
        MemberCommentSchema(
            **dict(serialize_comment(comment, viewer)), post_title=titles.get(comment.post_id)
        )
        for comment in comments
    ]


def serialize_content(content: Content, viewer: Member | None) -> ContentSchema:
    author = None if content.status is ContentStatus.DELETED else content.author
    return ContentSchema(
        id=content.id,
        author_id=author.id if author else None,
        author=author,
        body=content.body,
        status=content.status,
        created_at=content.created_at,
        edited_at=content.edited_at,
        is_own=author is not None and content.is_authored_by(viewer),
        editable_until=get_edit_deadline(content, viewer, get_current_time()),
    )


def load_linked_articles(
    posts: Sequence[Post], content_filter: ContentFilter
) -> dict[uuid.UUID | None, ArticleSchema]:
    article_ids = [post.linked_article_id for post in posts if post.linked_article_id]
    articles = load_article_schemas(article_ids, content_filter) if article_ids else []
    return {
        article.id: article
        for article in articles
        if content_filter.is_unblocked(article.source_id, tuple(article.topic_ids))
    }


def load_upvoted_post_ids(viewer: Member, post_ids: list[uuid.UUID]) -> set[uuid.UUID]:
    query = select(Upvote.post_id).filter_by(member_id=viewer.id)
    return set(db.session.scalars(query.where(Upvote.post_id.in_(post_ids))))


def load_voted_option_ids(viewer: Member, post_ids: list[uuid.UUID]) -> dict[uuid.UUID, uuid.UUID]:
    query = select(PollVote).filter_by(member_id=viewer.id).where(PollVote.post_id.in_(post_ids))
    return {vote.post_id: vote.option_id for vote in db.session.scalars(query)}
