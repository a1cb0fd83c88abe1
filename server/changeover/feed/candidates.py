"""Lists clusters by the highest score they can reach, so that a request scores only a few."""

import heapq
from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import NamedTuple

from changeover.feed.cards import FeedCriteria
from changeover.feed.entries import ClusterEntries
from changeover.feed.scoring import (
    FOLLOWED_TOPIC_WEIGHT,
    RECENCY_WEIGHT,
    calculate_recency_score,
    calculate_score,
)

# Keeps an upper bound above its exact score despite floating-point rounding.
ROUNDING_MARGIN = 1e-9


class Candidate(NamedTuple):
    max_score: float
    entries: ClusterEntries


class CandidateIndex:
    """Clusters in descending order of their score at `built_at` with no follows or blocks.

    Blocks, filters and the passing of time only lower that score.
    """

    def __init__(self, clusters: Iterable[ClusterEntries], built_at: datetime) -> None:
        self.built_at = built_at
        self.candidates = [
            Candidate(calculate_score(built_at - entries[0].published_at, 0, len(entries)), entries)
            for entries in clusters
        ]
        self.candidates.sort(key=lambda candidate: candidate.max_score, reverse=True)
        self.indexes_by_topic: dict[str, set[int]] = defaultdict(set)
        for index, candidate in enumerate(self.candidates):
            for entry in candidate.entries:
                for topic_id in entry.topic_ids:
                    self.indexes_by_topic[topic_id].add(index)

    def iterate_candidates(self, criteria: FeedCriteria) -> Iterator[Candidate]:
        """Yield each cluster once, in descending order of an upper bound on its score."""
        # For a cursor older than the index, add the most that a score can have decayed since.
        max_decay = RECENCY_WEIGHT - calculate_recency_score(self.built_at - criteria.ranked_at)
        streams = [
            self.iterate_bounds(indexes, FOLLOWED_TOPIC_WEIGHT * follow_count + max_decay)
            for follow_count, indexes in enumerate(self.group_by_follow_count(criteria))
        ]
        seen_indexes = set()
        for max_score, index in heapq.merge(*streams, key=lambda bound: -bound[0]):
            if index not in seen_indexes:
                seen_indexes.add(index)
                yield Candidate(max_score, self.candidates[index].entries)

    def iterate_bounds(self, indexes: Iterable[int], bonus: float) -> Iterator[tuple[float, int]]:
        for index in indexes:
            yield self.candidates[index].max_score + bonus + ROUNDING_MARGIN, index

    def group_by_follow_count(self, criteria: FeedCriteria) -> list[Iterable[int]]:
        """Item n holds the ascending indexes of the clusters with at least n followed topics."""
        groups: list[set[int]] = []
        for topic_id in criteria.content_filter.followed_topic_ids:
            indexes = self.indexes_by_topic.get(topic_id, set())
            for group in groups:
                repeated_indexes = group & indexes
                group |= indexes
                indexes = repeated_indexes
            if indexes:
                groups.append(set(indexes))
        if criteria.topic_id is None:
            return [range(len(self.candidates)), *map(sorted, groups)]
        scope = self.indexes_by_topic.get(criteria.topic_id, set())
        return [sorted(scope), *(sorted(group & scope) for group in groups)]
