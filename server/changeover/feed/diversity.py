"""Limits the share of the ranking that one source, betting tips or other sports can take."""

import itertools
import math
from collections import Counter
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from changeover.feed.cards import Card, FeedCriteria
from changeover.feed.cursor import RankKey
from changeover.feed.ranking import RankedCard
from changeover.feed.scoring import FOLLOWED_TOPIC_WEIGHT, count_followed_topics
from changeover.topics.models import BETTING_TOPIC_ID

# Bounds the work per card when few sources exist.
MAX_LOOKAHEAD_COUNT = 100
# Below the bonus for one follow, so a followed card still outranks equally recent others.
MAX_FOLLOWED_SCORE_LOSS = 0.9 * FOLLOWED_TOPIC_WEIGHT


class Quota(NamedTuple):
    """Allows `initial_count` cards, and one more after every `interval` cards of the ranking."""

    initial_count: int
    interval: int

    def calculate_min_index(self, used_count: int) -> int:
        """Return the index in the ranking from which a further card is allowed."""
        return (used_count + 1 - self.initial_count) * self.interval


SOURCE_QUOTA = Quota(initial_count=3, interval=8)
BETTING_QUOTA = Quota(initial_count=1, interval=30)
# An article without any topic is often about another sport, or an advertisement.
NO_TOPIC_CARD_WEIGHT = 3


class PendingCard(NamedTuple):
    ranked_card: RankedCard
    source_id: str
    has_one_source: bool
    has_topic: bool
    is_unfollowed_betting: bool
    is_followed: bool


class QuotaUsage:
    def __init__(self) -> None:
        self.card_count = 0
        self.betting_count = 0
        self.counts_by_source: Counter[str] = Counter()

    def add_card(self, card: PendingCard) -> None:
        self.card_count += 1
        self.betting_count += card.is_unfollowed_betting
        self.counts_by_source[card.source_id] += 1 if card.has_topic else NO_TOPIC_CARD_WEIGHT

    def calculate_delay(self, card: PendingCard) -> int:
        """Return the number of cards that must be added before `card` is within the quotas."""
        min_index = self.card_count
        if card.has_one_source:
            used_count = self.counts_by_source[card.source_id]
            min_index = max(min_index, SOURCE_QUOTA.calculate_min_index(used_count))
        if card.is_unfollowed_betting:
            min_index = max(min_index, BETTING_QUOTA.calculate_min_index(self.betting_count))
        return min_index - self.card_count


def diversify_cards(cards: Iterable[RankedCard], criteria: FeedCriteria) -> Iterator[RankedCard]:
    """Defer each of the ranked `cards` that exceeds a quota, reading them lazily."""
    unread_cards = (classify_card(card, criteria) for card in cards)
    buffer: list[PendingCard] = []
    usage = QuotaUsage()
    key = None
    while (index := select_next_index(iterate_buffered(buffer, unread_cards), usage)) is not None:
        card = buffer.pop(index)
        usage.add_card(card)
        key = build_next_key(card.ranked_card.key, key)
        yield RankedCard(key, card.ranked_card.card)


def classify_card(ranked_card: RankedCard, criteria: FeedCriteria) -> PendingCard:
    card = ranked_card.card
    return PendingCard(
        ranked_card,
        source_id=card.newest_entry.source_id,
        has_one_source=card.source_count == 1,
        has_topic=any(entry.topic_ids for entry in card.scoped_entries),
        is_unfollowed_betting=is_unfollowed_betting(card, criteria),
        is_followed=count_followed_topics(card, criteria) > 0,
    )


def is_unfollowed_betting(card: Card, criteria: FeedCriteria) -> bool:
    if BETTING_TOPIC_ID in criteria.content_filter.followed_topic_ids:
        return False
    return all(BETTING_TOPIC_ID in entry.topic_ids for entry in card.scoped_entries)


def iterate_buffered(
    buffer: list[PendingCard], unread_cards: Iterator[PendingCard]
) -> Iterator[PendingCard]:
    """Yield the cards in `buffer`, then extend it on demand up to `MAX_LOOKAHEAD_COUNT`."""
    yield from buffer
    for card in itertools.islice(unread_cards, MAX_LOOKAHEAD_COUNT - len(buffer)):
        buffer.append(card)
        yield card


def select_next_index(cards: Iterable[PendingCard], usage: QuotaUsage) -> int | None:
    """Return the index of the first card with the smallest delay, or None without cards.

    The first followed card is selected instead, if it would lose too much of its score.
    """
    delays = []
    followed_index, min_score = None, -math.inf
    for index, card in enumerate(cards):
        score = -card.ranked_card.key.negated_score
        if score < min_score:
            return followed_index
        delays.append(usage.calculate_delay(card))
        if delays[index] == 0:
            return index
        if card.is_followed and followed_index is None:
            followed_index, min_score = index, score - MAX_FOLLOWED_SCORE_LOSS
    return delays.index(min(delays)) if delays else None


def build_next_key(key: RankKey, previous_key: RankKey | None) -> RankKey:
    """Keys must ascend for cursors, so a deferred card takes the next score after the previous."""
    if previous_key is None or key > previous_key:
        return key
    return RankKey(math.nextafter(previous_key.negated_score, math.inf), key.article_id)
