from datetime import timedelta

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.posts.lifecycle import add_comment, add_post
from changeover.posts.models import Comment, Post, PostType
from changeover.posts.polls import build_poll_options
from tests.factories.members import create_member


def create_post(author=None, *, age=timedelta(0), **overrides):
    """Create a story, with its reputation, by a new member unless `author` is given."""
    defaults = {
        "author_id": (author or create_member()).id,
        "type": PostType.STORY,
        "title": "A day on the outside courts",
        "body": "Six matches in nine hours.",
        "created_at": get_current_time() - age,
    }
    post = Post(**defaults | overrides)
    add_post(post)
    db.session.flush()
    return post


def create_poll(author=None, options=("Hard", "Clay", "Grass"), **overrides):
    poll_options = build_poll_options(PostType.POLL, options)
    return create_post(author, type=PostType.POLL, poll_options=poll_options, **overrides)


def create_comment(post=None, author=None, *, age=timedelta(0), **overrides):
    defaults = {
        "post": post or create_post(),
        "author_id": (author or create_member()).id,
        "body": "What a rally.",
        "created_at": get_current_time() - age,
    }
    comment = Comment(**defaults | overrides)
    add_comment(comment)
    db.session.flush()
    return comment
