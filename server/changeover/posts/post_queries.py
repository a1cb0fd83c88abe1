"""Lists and looks up posts."""

import uuid
from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import Select, select, tuple_
from sqlalchemy.orm import aliased, selectinload

from changeover.articles.models import Article
from changeover.articles.service import get_article
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.pagination import Page, PageQuery, build_page, decode_cursor
from changeover.members.models import Member
from changeover.posts.keyset import TimeCursor, UtcDatetime, load_content_page
from changeover.posts.models import ContentStatus, Post
from changeover.posts.request_schemas import PostListQuery, PostSort
from changeover.posts.visibility import is_post_listed, is_unblocked, is_visible_or_own

TOP_WINDOW = timedelta(days=7)
MAX_SCORE = 2**31 - 1


class TopCursor(TimeCursor):
    score: int = Field(ge=0, le=MAX_SCORE)
    # Fixed by the first page, so that a post cannot appear as both recent and older.
    window_start: UtcDatetime


def select_posts() -> Select[Post]:
    return select(Post).options(selectinload(Post.author), selectinload(Post.poll_options))


def list_posts(viewer: Member | None, query: PostListQuery) -> Page[Post]:
    statement = select_posts().where(is_post_listed(viewer))
    if query.sort is PostSort.TOP:
        return load_top_page(statement, query)
    return load_content_page(Post, statement, query)


def list_member_posts(member_id: uuid.UUID, viewer: Member | None, query: PageQuery) -> Page[Post]:
    statement = select_posts().where(
        Post.author_id == member_id,
        is_visible_or_own(Post, viewer),
        is_unblocked(member_id, viewer),
    )
    return load_content_page(Post, statement, query)


def load_top_page(statement: Select[Post], query: PageQuery) -> Page[Post]:
    """Order the posts within `TOP_WINDOW` by score, and then the older posts by score."""
    cursor = decode_cursor(query.cursor, TopCursor)
    window_start = cursor.window_start if cursor else get_current_time() - TOP_WINDOW
    posts: list[Post] = []
    for partition in select_top_partitions(statement, window_start, cursor):
        posts += db.session.scalars(partition.limit(query.limit + 1 - len(posts)))
        if len(posts) > query.limit:
            break

    def build_cursor(post: Post) -> TopCursor:
        return TopCursor(
            score=post.score, time=post.created_at, id=post.id, window_start=window_start
        )

    return build_page(posts, query.limit, build_cursor)


def select_top_partitions(
    statement: Select[Post], window_start: datetime, cursor: TopCursor | None
) -> list[Select[Post]]:
    """Query recent and older posts separately, because no index holds their combined order."""
    statement = statement.order_by(Post.score.desc(), Post.created_at.desc(), Post.id.desc())
    recent_posts = statement.where(Post.created_at > window_start)
    older_posts = statement.where(Post.created_at <= window_start)
    if cursor is None:
        return [recent_posts, older_posts]
    position = (cursor.score, cursor.time, cursor.id)
    is_after_cursor = tuple_(Post.score, Post.created_at, Post.id) < position
    if cursor.time > window_start:
        return [recent_posts.where(is_after_cursor), older_posts]
    return [older_posts.where(is_after_cursor)]


def find_discussion_post(article_id: uuid.UUID, viewer: Member | None) -> Post | None:
    """Return the oldest visible post that links to any article of the article's cluster."""
    cluster_id = get_article(article_id).cluster_id
    linked_posts = (
        select(Post)
        .join(Article, Article.id == Post.linked_article_id)
        .where(
            Article.cluster_id == cluster_id,
            Post.status == ContentStatus.VISIBLE,
            is_unblocked(Post.author_id, viewer),
        )
        .cte()
        # Otherwise PostgreSQL can scan all posts in time order for the first match.
        .prefix_with("MATERIALIZED")
    )
    post = aliased(Post, linked_posts)
    return db.session.scalar(select(post).order_by(post.created_at, post.id).limit(1))
