import pytest

from changeover.reputation.badges import list_badges
from changeover.reputation.models import ReputationReason
from changeover.reputation.service import ReputationChange, apply_reputation_changes
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_post
from tests.support.community import send_deletion


def get_badge(member, badge_id):
    return next(badge for badge in list_badges(member) if badge.id == badge_id)


@pytest.mark.parametrize(
    ("badge_id", "reason", "event_count"),
    [
        ("first-serve", ReputationReason.POST, 1),
        ("seeded", ReputationReason.UPVOTE_RECEIVED, 100),
        ("long-rally", ReputationReason.COMMENT, 50),
        ("line-judge", ReputationReason.TAG_ACCEPTED, 10),
        ("crowd-pleaser", ReputationReason.UPVOTE_RECEIVED, 25),
    ],
)
def test_badge_is_granted_at_threshold(app, badge_id, reason, event_count):
    member = create_member()
    apply_reputation_changes(ReputationChange(member.id, reason, "post:1", event_count - 1))
    badge = get_badge(member, badge_id)
    assert (badge.progress, badge.earned_at) == (event_count - 1, None)

    apply_reputation_changes(ReputationChange(member.id, reason, "post:2"))

    assert get_badge(member, badge_id).earned_at is not None


def test_badge_is_kept_after_deletion(client):
    post = create_post()

    send_deletion(client, post)

    assert get_badge(post.author, "first-serve").earned_at is not None


def test_deleted_comment_adds_no_progress(client):
    author = create_comment().author

    send_deletion(client, create_comment(author=author))

    assert get_badge(author, "long-rally").progress == 1
