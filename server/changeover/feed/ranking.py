"""Orders the recent clusters by score."""

import heapq
from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import NamedTuple

from changeover.feed.candidates import Candidate
from changeover.feed.cards import Card, FeedCriteria, build_card
from changeover.feed.cursor import RankKey
from changeover.feed.diversity import SourceQuota
from changeover.feed.scoring import calculate_card_score


class RankedCard(NamedTuple):
    key: RankKey
    card: Card


def rank_cards(
    candidates: Iterable[Candidate], criteria: FeedCriteria, start_time: datetime
) -> Iterator[RankedCard]:
    """Yield the cards dated `start_time` or later, best first, reading `candidates` lazily."""
    heap: list[RankedCard] = []
    for max_score, entries in candidates:
        yield from pop_cards_above(heap, max_score)
        card = build_card(entries, criteria)
        if card is not None and card.newest_entry.published_at >= start_time:
            key = RankKey(-calculate_card_score(card, criteria), card.newest_entry.id)
            heapq.heappush(heap, RankedCard(key, card))
    yield from sorted(heap)


def diversify_cards(cards: Iterable[RankedCard], criteria: FeedCriteria) -> Iterator[RankedCard]:
    """Reorder ranked `cards` by their score after the source penalty, reading them lazily."""
    quota = SourceQuota(criteria)
    heap: list[RankedCard] = []
    for key, card in cards:
        yield from pop_cards_above(heap, -key.negated_score)
        penalized_key = RankKey(key.negated_score + quota.charge_card(card), key.article_id)
        heapq.heappush(heap, RankedCard(penalized_key, card))
    yield from sorted(heap)


def pop_cards_above(heap: list[RankedCard], score: float) -> Iterator[RankedCard]:
    while heap and -heap[0].key.negated_score > score:
        yield heapq.heappop(heap)
