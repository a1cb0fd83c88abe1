"""Turns links between articles into clusters."""

import uuid
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field

from changeover.ingest.clustering.index import Document
from changeover.ingest.clustering.rules import MAX_CLUSTER_DURATION, has_conflict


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
        self.subjects = {member.document.features.subject for member in self.members}

    def add_cluster(self, other: "ClusterState") -> None:
        self.members += other.members
        self.subjects |= other.subjects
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

    def add_member(self, member: ClusterMember, linked_ids: Iterable[uuid.UUID]) -> None:
        """Put `member` in one cluster with every linked cluster that causes no conflict."""
        # The id is not random, so that repeating an assignment changes no article.
        cluster = ClusterState(member.document.article_id, is_stored=False, members=[member])
        self.clusters_by_article_id[member.document.article_id] = cluster
        for linked_cluster in self.rank_linked_clusters(linked_ids):
            if can_merge_clusters(linked_cluster, cluster):
                cluster = self.merge_clusters(linked_cluster, cluster)

    def rank_linked_clusters(self, linked_ids: Iterable[uuid.UUID]) -> list[ClusterState]:
        """Order by link count, then newest first. The id of a deleted article is ignored."""
        link_counts = Counter(filter(None, map(self.clusters_by_article_id.get, linked_ids)))
        return sorted(
            link_counts,
            key=lambda cluster: (link_counts[cluster], cluster.start_time, cluster.id),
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


def can_merge_clusters(first: ClusterState, second: ClusterState) -> bool:
    """Compare all members, so that a vague title cannot bridge two different events."""
    duration = max(first.end_time, second.end_time) - min(first.start_time, second.start_time)
    if duration > MAX_CLUSTER_DURATION:
        return False
    return not any(
        has_conflict(first_subject, second_subject)
        for first_subject in first.subjects
        for second_subject in second.subjects
    )
