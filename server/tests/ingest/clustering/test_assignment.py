import uuid

import pytest

from changeover.ingest.clustering.assignment import ClusterAssignment, ClusterMember, ClusterState
from changeover.ingest.clustering.index import MAX_CANDIDATE_COUNT, TITLE_MATCH_SIMILARITY
from changeover.ingest.clustering.lead import select_lead
from tests.support.documents import build_document, count_clusters

TITLE = "New school opens"


def build_member(title):
    return ClusterMember(build_document(title), has_image=True)


def build_cluster(titles):
    return ClusterState(uuid.uuid4(), is_stored=True, members=list(map(build_member, titles)))


def add_article(clusters, similarities, title=TITLE):
    """Return the size of the article's cluster. `similarities` are to the members, in order."""
    article_ids = [member.document.article_id for cluster in clusters for member in cluster.members]
    assignment = ClusterAssignment(clusters)
    member = build_member(title)
    assignment.add_member(member, dict(zip(article_ids, similarities, strict=False)))
    return len(assignment.get_cluster(member.document.article_id).members)


@pytest.mark.parametrize(
    ("similarities", "expected_size"),
    [([0.45] * 3, 4), ([0.9], 1), ([TITLE_MATCH_SIMILARITY], 4)],
)
def test_mean_similarity_or_title_match_joins_cluster(similarities, expected_size):
    assert add_article([build_cluster([TITLE] * 3)], similarities) == expected_size


def test_single_article_needs_higher_similarity():
    assert add_article([build_cluster([TITLE])], [0.45]) == 1


def test_members_beyond_candidate_limit_do_not_lower_mean():
    cluster = build_cluster([TITLE] * 99)

    assert add_article([cluster], [0.5] * MAX_CANDIDATE_COUNT) == 100


@pytest.mark.parametrize(("second_similarity", "expected_size"), [(0.6, 2), (0.8, 3)])
def test_merge_needs_higher_similarity_than_join(second_similarity, expected_size):
    clusters = [build_cluster([TITLE]), build_cluster([TITLE])]

    assert add_article(clusters, [0.9, second_similarity]) == expected_size


def test_one_conflicting_member_does_not_prevent_join():
    cluster = build_cluster(["Ruud beats Rublev", "Ruud edges Rublev", "Ruud wins as Fritz waits"])

    assert add_article([cluster], [0.9, 0.9], "Rublev falls to Ruud") == 4


def test_vague_title_does_not_merge_conflicting_clusters():
    titles = ["Ruud opens new school", "Rublev opens new school", TITLE]

    assert count_clusters(map(build_document, titles)) == 2


def test_lead_has_most_representative_title():
    titles = ["Roof vote", "Council approves stadium roof", "Council approves stadium budget"]
    members = list(map(build_member, titles))

    assert select_lead(members) is members[1]
