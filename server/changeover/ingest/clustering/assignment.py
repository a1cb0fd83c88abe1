"""Turns the similarities between articles into clusters, by average linkage."""

import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import product

from changeover.ingest.clustering.index import MAX_CANDIDATE_COUNT, Document, Similarities
from changeover.ingest.clustering.rules import MAX_CLUSTER_DURATION, has_conflict

# The mean similarity to a cluster's members with which an article joins that cluster.
MIN_JOIN_SIMILARITY = 0.35
# Merging a further cluster needs more, because an error affects all the members of both.
MIN_MERGE_SIMILARITY = 0.5
# Added to the member count in the mean, because one similar article is weaker evidence than many.
MEMBER_COUNT_SMOOTHING = 0.5
MAX_CONFLICT_FRACTION = 0.5


@dataclass(frozen=True, slots=True)
class ClusterMember:
    document: Document
    has_image: bool


@dataclass(eq=False)
class ClusterState:
    """A cluster in memory, with all its members."""

    id: uuid.UUID
    is_stored: bool
    members: list[ClusterMember]
    # The stored clusters that were merged into this one.
    merged_ids: list[uuid.UUID] = field(default_factory=list)

    def __post_init__(self) -> None:
        times = [member.document.published_at for member in self.members]
        self.start_time, self.end_time = min(times), max(times)

    def add_cluster(self, other: "ClusterState") -> None:
        self.members += other.members
        self.start_time = min(self.start_time, other.start_time)
        self.end_time = max(self.end_time, other.end_time)
        if other.is_stored:
            self.merged_ids += [other.id, *other.merged_ids]


class ClusterAssignment:
    """Maps articles to clusters while a batch is added."""

    def __init__(self, stored_clusters: Iterable[ClusterState] = ()) -> None:
        self.clusters_by_article_id = {
            member.document.article_id: cluster
            for cluster in stored_clusters
            for member in cluster.members
        }

    def get_cluster(self, article_id: uuid.UUID) -> ClusterState:
        return self.clusters_by_article_id[article_id]

    def add_member(self, member: ClusterMember, similarities: Similarities) -> None:
        """Put `member` in the most similar cluster, and merge the others that it bridges."""
        # The id is not random, so that repeating an assignment changes no article.
        cluster = ClusterState(member.document.article_id, is_stored=False, members=[member])
        self.clusters_by_article_id[member.document.article_id] = cluster
        for similarity, other in self.rank_clusters(similarities):
            is_similar = len(cluster.members) == 1 or similarity >= MIN_MERGE_SIMILARITY
            if is_similar and can_merge_clusters(other, cluster):
                cluster = self.merge_clusters(other, cluster)

    def rank_clusters(self, similarities: Similarities) -> list[tuple[float, ClusterState]]:
        """Return the clusters that reach `MIN_JOIN_SIMILARITY`, most similar and newest first."""
        totals: dict[ClusterState, float] = defaultdict(float)
        for article_id, similarity in similarities.items():
            # An article is absent if it was deleted or its cluster was not loaded.
            if cluster := self.clusters_by_article_id.get(article_id):
                totals[cluster] += similarity
        means = ((compute_mean(total, cluster), cluster) for cluster, total in totals.items())
        return sorted(
            ((mean, cluster) for mean, cluster in means if mean >= MIN_JOIN_SIMILARITY),
            key=lambda item: (item[0], item[1].start_time, item[1].id),
            reverse=True,
        )

    def merge_clusters(self, first: ClusterState, second: ClusterState) -> ClusterState:
        """A stored cluster survives an unsaved one, and otherwise the larger one survives."""
        survivor, merged = sorted(
            (first, second), key=lambda cluster: (not cluster.is_stored, -len(cluster.members))
        )
        survivor.add_cluster(merged)
        for member in merged.members:
            self.clusters_by_article_id[member.document.article_id] = survivor
        return survivor


def compute_mean(total_similarity: float, cluster: ClusterState) -> float:
    member_count = min(len(cluster.members), MAX_CANDIDATE_COUNT)
    return total_similarity / (member_count + MEMBER_COUNT_SMOOTHING)


def can_merge_clusters(first: ClusterState, second: ClusterState) -> bool:
    duration = max(first.end_time, second.end_time) - min(first.start_time, second.start_time)
    if duration > MAX_CLUSTER_DURATION:
        return False
    return compute_conflict_fraction(first, second) < MAX_CONFLICT_FRACTION


def compute_conflict_fraction(first: ClusterState, second: ClusterState) -> float:
    """Compare many members, so that one vague or misclassified title does not decide a merge."""
    pairs = product(first.members[-MAX_CANDIDATE_COUNT:], second.members[-MAX_CANDIDATE_COUNT:])
    conflicts = [
        has_conflict(member.document.features.subject, other.document.features.subject)
        for member, other in pairs
    ]
    return sum(conflicts) / len(conflicts)
