"""A seeded property test over random sequences of community requests."""

import random
from datetime import timedelta

import pytest

from changeover.core.database import db
from changeover.posts.models import Comment, Post
from changeover.reputation.models import MemberBadge, ReputationEvent, ReputationReason
from tests.factories.articles import create_article
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_poll
from tests.factories.topics import create_topic
from tests.support import community
from tests.support.community import POLL_BODY, send_request
from tests.support.community_invariants import (
    assert_counters_equal_rows,
    assert_reputation_equals_ledger,
    load_rows,
)

STEP_COUNT = 150


class Simulation:
    def __init__(self, client, seed):
        self.client = client
        self.generator = random.Random(seed)
        self.members = [create_member() for _ in range(4)]
        self.posts = [create_poll(self.members[0])]
        self.comments = [create_comment(self.posts[0], self.members[1])]
        topic_id = create_topic("Coco Gauff").id
        self.tag_bodies = [
            {"articleId": create_article().id, "topicId": topic_id} for _ in range(2)
        ]

    def run_random_action(self):
        client, choose = self.client, self.generator.choice
        member, post = choose(self.members), choose(self.posts[-3:])
        content = choose([post, choose(self.comments[-3:])])
        actions = [
            lambda: self.create_post(member),
            lambda: self.create_comment(member, post),
            lambda: self.cast_vote(member, post),
            lambda: self.report_content(content),
            lambda: community.send_upvote(client, post, member),
            lambda: send_request(client, member, "DELETE", f"/posts/{post.id}/upvote"),
            lambda: send_request(client, member, "POST", "/tags", choose(self.tag_bodies)),
            lambda: community.send_deletion(client, content),
            lambda: community.send_decision(client, "hide", content),
            lambda: community.send_decision(client, choose(["dismiss", "restore"]), content),
        ]
        [action] = self.generator.choices(actions, weights=[2, 3, 4, 2, 4, 2, 2, 1, 1, 3])
        return action()

    def create_post(self, member):
        response = send_request(self.client, member, "POST", "/posts", POLL_BODY)
        if response.status_code == 201:
            self.posts.append(db.session.get(Post, response.json["id"]))
        return response

    def create_comment(self, member, post):
        body = {"postId": post.id, "body": "Agreed."}
        response = send_request(self.client, member, "POST", "/comments", body)
        if response.status_code == 201:
            self.comments.append(db.session.get(Comment, response.json["id"]))
        return response

    def cast_vote(self, member, post):
        # A deleted poll has no options, so its vote names an invalid id.
        option = self.generator.choice(post.poll_options or [post])
        body = {"postId": post.id, "optionId": option.id}
        return send_request(self.client, member, "POST", "/votes", body)

    def report_content(self, content):
        reporters = self.generator.sample(self.members, self.generator.randint(1, 4))
        responses = [community.send_report(self.client, content, member) for member in reporters]
        return max(responses, key=lambda response: response.status_code)


@pytest.mark.parametrize("seed", range(3))
def test_invariants_hold_after_every_random_action(client, clock, seed):
    simulation = Simulation(client, seed)
    previous_badges = set()

    for _ in range(STEP_COUNT):
        assert simulation.run_random_action().status_code < 500
        assert_counters_equal_rows()
        assert_reputation_equals_ledger()
        badges = {(badge.member_id, badge.badge_id) for badge in load_rows(MemberBadge)}
        assert badges >= previous_badges
        previous_badges = badges
        clock.advance_time(timedelta(hours=simulation.generator.randrange(8)))

    assert {event.reason for event in load_rows(ReputationEvent)} == set(ReputationReason)
