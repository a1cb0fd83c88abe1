import uuid
from datetime import UTC, datetime, timedelta

import pytest

from changeover.ingest.clustering.assignment import ClusterAssignment, ClusterMember
from changeover.ingest.clustering.features import extract_features
from changeover.ingest.clustering.index import MAX_RARE_WORD_FREQUENCY, Document, DocumentIndex
from changeover.ingest.clustering.lead import select_lead
from tests.support.catalog import annotate_with_catalog

PUBLISHED_AT = datetime(2027, 1, 27, tzinfo=UTC)
# " | " separates a title from its excerpt.
LINKED_TEXTS = {
    "60% of words": (
        "Council backs stadium roof plan",
        "Council backs stadium despite protests",
    ),
    "player as one word": ("Alex de Minaur opens school", "De Minaur opens academy"),
    "reports of one match": ("Ruud edges Rublev in a thriller", "Weary Rublev falls to Ruud"),
    "previews of one match": (
        "Ruud vs Rublev prediction: expect long clay rallies",
        "Rublev faces Ruud under Friday night lights",
    ),
    "previewed players in excerpt": (
        "Rublev faces Ruud under Friday night lights",
        "Our final prediction | Casper Ruud meets Andrey Rublev for the trophy.",
    ),
    "opponent in excerpt": (
        "Ruud edges Rublev in a thriller",
        "Norwegian top seed advances | Casper Ruud beat Andrey Rublev on Friday.",
    ),
    "next opponent in title": (
        "Ruud rallies to set up Fritz meeting | Casper Ruud needed three sets against Rublev.",
        "Weary Rublev falls to Ruud",
    ),
    "reactions of one player": (
        "Rublev explains costly loss to Ruud",
        "Rublev: nerves caused painful defeat against Ruud",
    ),
    "inferred opponent": (
        "Ruud edges Rublev in a thriller",
        "Patient Ruud advances | He equalled a record of Roger Federer.",
    ),
    "player event": ("Ruud pulls out of Wimbledon", "Shoulder injury sidelines Casper Ruud"),
    "tournament event": ("Wimbledon raises prize money", "Record purse awaits at Wimbledon"),
    "rare words and player": (
        "Ruud funds a library for Oslo schoolchildren",
        "Books before backhands as Ruud unveils library | The building stands in Oslo.",
    ),
    "three rare words": (
        "Tennis umpires form union over stagnant wages and long hours",
        "New union promises tennis umpires better wages from next season",
    ),
}
UNLINKED_TEXTS = {
    "under 60% of words": (
        "Council backs stadium roof plan",
        "Council backs stadium despite loud protests",
    ),
    "template words": ("Wimbledon odds and betting tips: Ruud", "Wimbledon odds and betting tips"),
    "different players": ("Ruud opens new school in Spain", "Rublev opens new school in Spain"),
    "different matches": (
        "Ruud beats Rublev in straight sets",
        "Ruud beats Fritz in straight sets",
    ),
    "preview and report": ("Ruud vs Rublev preview", "Ruud beats Rublev"),
    "different dates": ("Matches to follow, June 3", "Matches to follow, June 4"),
    "different tournaments": ("Wimbledon raises prize money", "US Open raises prize money"),
    "reactions of both players": (
        "Rublev explains costly loss to Ruud",
        "Ruud credits new strings for narrow victory over Rublev",
    ),
    "event of another player": ("Ruud pulls out of Wimbledon", "Ruud saddened by Rublev injury"),
    "one rare word": (
        "Ruud funds a library for schoolchildren",
        "Ruud has a deep library of shots",
    ),
    "rare words outside tennis": (
        "Manchester United sign Premier League top scorer",
        "Premier League fines Manchester rivals for crowd trouble",
    ),
}


def build_document(text, delay_hours=0):
    title, _, excerpt = text.partition(" | ")
    features = extract_features(annotate_with_catalog(title, excerpt))
    return Document(uuid.uuid4(), PUBLISHED_AT + timedelta(hours=delay_hours), features)


def count_links(texts):
    """Count the links in both orders of arrival."""
    first, second = map(build_document, texts)
    first_ids = DocumentIndex([first]).find_linked_ids(second)
    return len(first_ids | DocumentIndex([second]).find_linked_ids(first))


@pytest.mark.parametrize("texts", LINKED_TEXTS.values(), ids=LINKED_TEXTS)
def test_articles_are_linked(texts):
    assert count_links(texts) == 2


@pytest.mark.parametrize("texts", UNLINKED_TEXTS.values(), ids=UNLINKED_TEXTS)
def test_articles_are_not_linked(texts):
    assert count_links(texts) == 0


@pytest.mark.parametrize(("delay_hours", "expected_count"), [(8, 1), (9, 0)])
def test_reports_without_opponent_link_within_result_window(delay_hours, expected_count):
    index = DocumentIndex([build_document("Ruud storms into last eight")])
    document = build_document("Patient Ruud reaches quarter-finals", delay_hours)

    assert len(index.find_linked_ids(document)) == expected_count


def test_frequent_words_are_not_rare():
    first, second = LINKED_TEXTS["three rare words"]
    index = DocumentIndex(build_document(first) for _ in range(MAX_RARE_WORD_FREQUENCY + 1))

    assert index.find_linked_ids(build_document(second)) == set()


def test_vague_title_does_not_merge_conflicting_clusters():
    titles = ["Ruud opens new school", "Rublev opens new school", "New school opens"]
    index = DocumentIndex()
    assignment = ClusterAssignment()

    for document in map(build_document, titles):
        member = ClusterMember(document, has_image=False)
        assignment.add_member(member, index.find_linked_ids(document))
        index.add_document(document)

    assert len(set(assignment.clusters_by_article_id.values())) == 2


def test_lead_has_most_representative_title():
    titles = ["Roof vote", "Council approves stadium roof", "Council approves stadium budget"]
    members = [ClusterMember(build_document(title), has_image=True) for title in titles]

    assert select_lead(members) is members[1]
