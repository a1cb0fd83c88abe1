import math
from collections import Counter
from collections.abc import Sequence

from changeover.ingest.clustering.assignment import ClusterMember


def select_lead(members: Sequence[ClusterMember]) -> ClusterMember:
    """Prefer an image, then the title whose words the other titles use most, then the newest."""
    word_counts = Counter(
        word for member in members for word in member.document.features.title_words
    )

    def compute_centrality(member: ClusterMember) -> float:
        words = member.document.features.title_words
        return sum(word_counts[word] - 1 for word in words) / math.sqrt(len(words) or 1)

    return max(
        members,
        key=lambda member: (
            member.has_image,
            compute_centrality(member),
            member.document.published_at,
        ),
    )
