import enum
from dataclasses import dataclass

from changeover.reputation.models import ReputationReason


class BadgeRule(enum.StrEnum):
    """The value that is compared with a badge's threshold."""

    REPUTATION = "reputation"
    POST_COUNT = "post_count"
    COMMENT_COUNT = "comment_count"
    TAG_COUNT = "tag_count"
    UPVOTE_COUNT = "upvote_count"


@dataclass(frozen=True)
class Badge:
    id: str
    name: str
    description: str
    rule: BadgeRule
    threshold: int


RULES_BY_REASON = {
    ReputationReason.POST: BadgeRule.POST_COUNT,
    ReputationReason.COMMENT: BadgeRule.COMMENT_COUNT,
    ReputationReason.TAG_ACCEPTED: BadgeRule.TAG_COUNT,
    ReputationReason.UPVOTE_RECEIVED: BadgeRule.UPVOTE_COUNT,
}

# In display order. MemberBadge rows store these ids, so an id never changes.
BADGES = (
    Badge("first-serve", "First Serve", "First post", BadgeRule.POST_COUNT, 1),
    Badge("seeded", "Seeded", "100 points", BadgeRule.REPUTATION, 100),
    Badge("long-rally", "Long Rally", "50 comments", BadgeRule.COMMENT_COUNT, 50),
    Badge("line-judge", "Line Judge", "10 accepted tags", BadgeRule.TAG_COUNT, 10),
    Badge("first-return", "First Return", "First comment", BadgeRule.COMMENT_COUNT, 1),
    Badge("good-call", "Good Call", "First accepted tag", BadgeRule.TAG_COUNT, 1),
    Badge("crowd-pleaser", "Crowd Pleaser", "25 upvotes", BadgeRule.UPVOTE_COUNT, 25),
    Badge("tour-regular", "Tour Regular", "25 posts", BadgeRule.POST_COUNT, 25),
    Badge("show-court", "Show Court", "250 upvotes", BadgeRule.UPVOTE_COUNT, 250),
    Badge("grand-slam", "Grand Slam", "2,000 points", BadgeRule.REPUTATION, 2000),
)
