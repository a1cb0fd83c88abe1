"""The ranking formula."""

import math
from datetime import timedelta

from changeover.feed.cards import Card, FeedCriteria

RANKING_PERIOD = timedelta(hours=72)
RECENCY_HALF_LIFE = timedelta(hours=12)
RECENCY_WEIGHT = 10
FOLLOWED_TOPIC_WEIGHT = 2
COVERAGE_WEIGHT = 0.5


def calculate_recency_score(age: timedelta) -> float:
    return RECENCY_WEIGHT * math.pow(0.5, max(0, age / RECENCY_HALF_LIFE))


def calculate_score(age: timedelta, followed_topic_count: int, article_count: int) -> float:
    return (
        calculate_recency_score(age)
        + FOLLOWED_TOPIC_WEIGHT * followed_topic_count
        + COVERAGE_WEIGHT * math.log(article_count)
    )


def count_followed_topics(card: Card, criteria: FeedCriteria) -> int:
    topic_ids = {topic_id for entry in card.scoped_entries for topic_id in entry.topic_ids}
    return len(topic_ids & criteria.content_filter.followed_topic_ids)


def calculate_card_score(card: Card, criteria: FeedCriteria) -> float:
    return calculate_score(
        age=criteria.ranked_at - card.newest_entry.published_at,
        followed_topic_count=count_followed_topics(card, criteria),
        article_count=card.article_count,
    )
