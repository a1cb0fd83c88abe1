"""Orders the recent clusters by score."""

import heapq
from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import NamedTuple

from changeover.feed.candidates import Candidate
from changeover.feed.cards import Card, FeedCriteria, build_card
from changeover.feed.cursor import RankKey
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
        while heap and -heap[0].key.negated_score > max_score:
            yield heapq.heappop(heap)
        card = build_card(entries, criteria)
        if card is not None and card.newest_entry.published_at >= start_time:
            key = RankKey(-calculate_card_score(card, criteria), card.newest_entry.id)
            heapq.heappush(heap, RankedCard(key, card))
    yield from sorted(heap)
