"""Conditions that hold after any sequence of community writes."""

from sqlalchemy import select

from changeover.core.database import db
from changeover.members.models import Member
from changeover.posts.models import Comment, ContentStatus, PollOption, PollVote, Post, Upvote
from changeover.reputation.models import ReputationEvent, ReputationReason


def load_rows(model):
    return db.session.scalars(select(model)).all()


def assert_counters_equal_rows():
    comments, upvotes, votes = load_rows(Comment), load_rows(Upvote), load_rows(PollVote)
    visible_comments = [comment for comment in comments if comment.status is ContentStatus.VISIBLE]
    for post in load_rows(Post):
        assert post.comment_count == sum(comment.post_id == post.id for comment in visible_comments)
        assert post.score == sum(upvote.post_id == post.id for upvote in upvotes)
    for option in load_rows(PollOption):
        assert option.vote_count == sum(vote.option_id == option.id for vote in votes)


def assert_reputation_equals_ledger():
    events = load_rows(ReputationEvent)
    for member in load_rows(Member):
        ledger_total = sum(event.points for event in events if event.member_id == member.id)
        assert member.reputation == ledger_total >= 0
    penalties = [event for event in events if event.reason is ReputationReason.HIDDEN_PENALTY]
    for target in {event.target for event in penalties}:
        assert sum(event.quantity for event in penalties if event.target == target) in (0, 1)
