"""Creates the fixture posts through the production services, so that the ledger is exact."""

import random
import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import update

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.members.models import Member
from changeover.moderation.models import Report
from changeover.moderation.reports import has_target
from changeover.posts.lifecycle import add_comment, add_post
from changeover.posts.models import Comment, Post, PostType
from changeover.posts.polls import build_poll_options, cast_vote
from changeover.posts.service import replace_images
from changeover.posts.upvotes import add_upvote
from changeover.reputation.models import MemberBadge
from dev.community.fixtures import ContentFixture, PostFixture
from dev.community.members import MembersByName, create_reports, upload_artwork

POST_ID_NAMESPACE = uuid.uuid5(uuid.NAMESPACE_DNS, "community.changeover.example")


def seed_post(fixture: PostFixture, members: MembersByName, voters: Sequence[Member]) -> Post:
    post_id = uuid.uuid5(POST_ID_NAMESPACE, fixture.title)
    post = db.session.get(Post, post_id)
    if post is None:
        post = create_post(post_id, fixture, members[fixture.author])
        create_votes(post, fixture, voters)
        create_comments(post, fixture, members)
        create_reports(post, fixture.reports, members)
        backdate_new_badges(post.created_at, calculate_creation_time(fixture))
    refresh_dates(post, fixture, members)
    for index, comment_fixture in enumerate(fixture.comments):
        if comment := db.session.get(Comment, build_comment_id(post, index)):
            refresh_dates(comment, comment_fixture, members)
    return post


def create_post(post_id: uuid.UUID, fixture: PostFixture, author: Member) -> Post:
    """The post starts at the current time, so that its poll accepts votes."""
    post_type = PostType.POLL if fixture.options else PostType.STORY
    post = Post(
        id=post_id,
        author_id=author.id,
        type=post_type,
        title=fixture.title,
        body=fixture.body,
        poll_options=build_poll_options(post_type, [option.text for option in fixture.options]),
        created_at=get_current_time(),
    )
    add_post(post)
    replace_images(post, [upload_artwork(name, author) for name in fixture.images])
    return post


def create_votes(post: Post, fixture: PostFixture, voters: Sequence[Member]) -> None:
    generator = random.Random(fixture.title)
    other_voters = [voter for voter in voters if not post.is_authored_by(voter)]
    for voter in generator.sample(other_voters, fixture.upvote_count):
        add_upvote(voter, post.id)
    option_ids = [
        option.id
        for option, option_fixture in zip(post.poll_options, fixture.options, strict=True)
        for _ in range(option_fixture.vote_count)
    ]
    for voter, option_id in zip(generator.sample(voters, len(option_ids)), option_ids, strict=True):
        cast_vote(voter, post.id, option_id)


def create_comments(post: Post, fixture: PostFixture, members: MembersByName) -> None:
    for index, comment_fixture in enumerate(fixture.comments):
        comment = Comment(
            id=build_comment_id(post, index),
            post=post,
            author_id=members[comment_fixture.author].id,
            body=comment_fixture.body,
            created_at=get_current_time(),
        )
        add_comment(comment)
        create_reports(comment, comment_fixture.reports, members)


def build_comment_id(post: Post, index: int) -> uuid.UUID:
    return uuid.uuid5(post.id, str(index))


def calculate_creation_time(fixture: ContentFixture) -> datetime:
    return get_current_time() - timedelta(hours=fixture.age_hours)


def backdate_new_badges(start_time: datetime, earned_at: datetime) -> None:
    statement = update(MemberBadge).where(MemberBadge.earned_at >= start_time)
    db.session.execute(statement.values(earned_at=earned_at))


def refresh_dates(content: Post | Comment, fixture: ContentFixture, members: MembersByName) -> None:
    content.created_at = calculate_creation_time(fixture)
    if not fixture.reports:
        return
    reported_at = content.created_at + timedelta(hours=fixture.age_hours / 2)
    reporter_ids = [members[report.reporter].id for report in fixture.reports]
    statement = update(Report).where(has_target(content), Report.reporter_id.in_(reporter_ids))
    db.session.execute(statement.values(created_at=reported_at))
    if content.hidden_at is not None:
        content.hidden_at = reported_at
