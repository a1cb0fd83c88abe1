"""Creates, edits and deletes posts."""

import uuid
from datetime import timedelta

from changeover.articles.models import Article
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import InvalidInputError
from changeover.core.rate_limits import RateLimit, consume_rate_limit
from changeover.media.service import attach_media
from changeover.members.models import Member
from changeover.posts import authorship
from changeover.posts.lifecycle import add_post, erase_posts
from changeover.posts.locks import lock_community_writes, lock_post
from changeover.posts.models import Post
from changeover.posts.polls import build_poll_options, replace_poll_options
from changeover.posts.request_schemas import CreatePostRequest, EditPostRequest

POST_RATE_LIMIT = RateLimit("post", 5, timedelta(days=1), "You’ve reached the daily post limit.")


def create_post(author: Member, request: CreatePostRequest) -> Post:
    lock_community_writes(author)
    if existing_post := authorship.reserve_content_id(Post, request.id, author):
        return existing_post
    authorship.check_rules_accepted(author)
    consume_rate_limit(POST_RATE_LIMIT, author.rate_limit_key)
    if request.linked_article_id is not None:
        lock_linked_article(request.linked_article_id)
    post = Post(
        id=request.id,
        author_id=author.id,
        type=request.type,
        title=request.title,
        body=request.body,
        linked_article_id=request.linked_article_id,
        poll_options=build_poll_options(request.type, request.poll_options or []),
        created_at=get_current_time(),
    )
    add_post(post)
    replace_images(post, request.image_urls)
    return post


def edit_post(member: Member, post_id: uuid.UUID, request: EditPostRequest) -> Post:
    lock_community_writes(member)
    post = lock_post(post_id)
    authorship.check_editable(post, member, get_current_time())
    previous_values = get_editable_values(post)
    if request.title is not None:
        post.title = request.title
    if request.body is not None:
        post.body = request.body
    if request.poll_options is not None:
        replace_poll_options(post, request.poll_options)
    if request.image_urls is not None:
        replace_images(post, request.image_urls)
    if get_editable_values(post) != previous_values:
        post.edited_at = get_current_time()
    return post


def delete_post(member: Member, post_id: uuid.UUID) -> None:
    lock_community_writes(member)
    post = lock_post(post_id)
    authorship.check_author(post, member)
    erase_posts([post])


def get_editable_values(post: Post) -> tuple[object, ...]:
    return post.title, post.body, post.image_ids, post.poll_option_texts


def replace_images(post: Post, urls: list[str]) -> None:
    post.image_ids = attach_media(
        urls, post.author_id, field="imageUrls", current_ids=post.image_ids
    )


def lock_linked_article(article_id: uuid.UUID) -> None:
    """FOR KEY SHARE keeps pruning from deleting the article before the post is inserted."""
    lock_options = {"read": True, "key_share": True}
    if db.session.get(Article, article_id, with_for_update=lock_options) is None:
        raise InvalidInputError("That article is no longer available.", field="linkedArticleId")
