from datetime import timedelta

import pytest

from changeover.core.database import db
from changeover.members.models import Member
from changeover.members.service import find_member_by_email
from changeover.moderation.models import Report
from changeover.posts.models import Comment, Post
from changeover.reputation.models import ReputationEvent
from dev.community.fixtures import load_post_fixtures, load_tag_fixtures
from dev.community.seed import seed_community
from dev.publishers.records import read_publishers
from tests.factories.articles import create_article
from tests.factories.topics import create_topic
from tests.support.community import STORY_BODY, count_rows, list_items, send_request
from tests.support.community_invariants import (
    assert_counters_equal_rows,
    assert_reputation_equals_ledger,
)


def list_article_titles():
    return {fixture.article for fixture in [*load_post_fixtures(), *load_tag_fixtures()]} - {None}


@pytest.fixture
def seeded_member(app):
    for title in list_article_titles():
        create_article(title)
    for fixture in load_tag_fixtures():
        create_topic(fixture.topic_id)
    seed_community()
    db.session.commit()
    return find_member_by_email("member@example.com")


def test_linked_and_tagged_articles_are_publisher_fixtures():
    publishers = read_publishers().values()

    titles = {article.title for publisher in publishers for article in publisher.articles}
    assert list_article_titles() <= titles


def test_seed_creates_consistent_community(client, seeded_member):
    queue = list_items(client, "/moderation/queue", find_member_by_email("moderator@example.com"))
    polls = [post["poll"] for post in list_items(client, "/posts") if post["poll"]]

    assert seeded_member.display_name == "moonball_kim"
    assert {item["targetType"] for item in queue} == {"post", "comment", "profile"}
    assert {poll["isClosed"] for poll in polls} == {True, False}
    assert_counters_equal_rows()
    assert_reputation_equals_ledger()


def test_seed_leaves_daily_post_limit_unused(client, seeded_member):
    for _ in range(5):
        assert send_request(client, seeded_member, "POST", "/posts", STORY_BODY).status_code == 201


def test_second_run_refreshes_dates_and_keeps_user_changes(client, clock, seeded_member):
    path = f"/members/{seeded_member.id}/posts"
    open_poll, deleted_post, *_ = list_items(client, path)
    send_request(client, seeded_member, "DELETE", f"/posts/{deleted_post['id']}")
    own_post = send_request(client, seeded_member, "POST", "/posts", STORY_BODY).json
    models = [Member, Post, Comment, Report, ReputationEvent]
    expected_row_counts = list(map(count_rows, models))
    clock.advance_time(timedelta(days=10))

    seed_community()

    posts = {post["id"]: post for post in list_items(client, path)}
    assert list(map(count_rows, models)) == expected_row_counts
    assert not posts[open_poll["id"]]["poll"]["isClosed"]
    assert posts[own_post["id"]]["createdAt"] == own_post["createdAt"]
    assert deleted_post["id"] not in posts
