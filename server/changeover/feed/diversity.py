"""Lowers the score of a source's repeated cards, so that no source dominates the ranking."""

from collections import Counter
from datetime import timedelta

from changeover.feed.cards import Card, FeedCriteria
from changeover.feed.entries import ArticleEntry
from changeover.feed.scoring import (
    FOLLOWED_TOPIC_WEIGHT,
    calculate_recency_score,
    count_followed_topics,
)
from changeover.topics.models import BETTING_TOPIC_ID

DEFAULT_CARD_COST = 1
LOW_RELEVANCE_CARD_COST = 3
FREE_COST_PER_SOURCE = 3
ADDED_AGE_PER_COST = timedelta(hours=2)
MAX_ADDED_AGE = timedelta(hours=24)
# Below the bonus for one follow, so a followed card still outranks equally recent others.
MAX_FOLLOWED_CARD_PENALTY = 0.9 * FOLLOWED_TOPIC_WEIGHT


class SourceQuota:
    """Accumulates each source's cost over one ranking. Cards must arrive best first."""

    def __init__(self, criteria: FeedCriteria) -> None:
        self.criteria = criteria
        self.costs_by_source: Counter[str] = Counter()

    def charge_card(self, card: Card) -> float:
        """Add the cost of `card` to its source and return the card's score penalty."""
        cost = self.calculate_cost(card)
        source_id = card.newest_entry.source_id
        self.costs_by_source[source_id] += cost
        excess_cost = self.costs_by_source[source_id] - FREE_COST_PER_SOURCE
        if cost == 0 or excess_cost <= 0:
            return 0
        return self.calculate_penalty(card, min(ADDED_AGE_PER_COST * excess_cost, MAX_ADDED_AGE))

    def calculate_cost(self, card: Card) -> int:
        if all(map(self.has_low_relevance, card.scoped_entries)):
            return LOW_RELEVANCE_CARD_COST
        return DEFAULT_CARD_COST if card.source_count == 1 else 0

    def has_low_relevance(self, entry: ArticleEntry) -> bool:
        """An article without any topic is usually about another sport, or an advertisement."""
        if BETTING_TOPIC_ID in entry.topic_ids:
            return BETTING_TOPIC_ID not in self.criteria.content_filter.followed_topic_ids
        return not entry.topic_ids

    def calculate_penalty(self, card: Card, added_age: timedelta) -> float:
        age = self.criteria.ranked_at - card.newest_entry.published_at
        penalty = calculate_recency_score(age) - calculate_recency_score(age + added_age)
        is_followed = count_followed_topics(card, self.criteria) > 0
        return min(penalty, MAX_FOLLOWED_CARD_PENALTY) if is_followed else penalty
