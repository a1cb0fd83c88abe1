import pytest

from changeover.ingest.clustering.index import (
    MAX_CANDIDATE_COUNT,
    TITLE_MATCH_SIMILARITY,
    DocumentIndex,
)
from tests.support.documents import build_document

MATCHING_TITLES = {
    "60% of words": ("Council backs stadium roof plan", "Council backs stadium despite protests"),
    "player as one word": ("Alex de Minaur opens school", "De Minaur opens academy"),
    "one common word": ("Roof vote", "The roof"),
}
DIFFERENT_TITLES = {
    "under 60% of words": (
        "Council backs stadium roof plan",
        "Council backs stadium despite loud protests",
    ),
    "template words": ("Wimbledon odds and betting tips: Ruud", "Wimbledon odds and betting tips"),
    "round name": ("Final: Ruud v Rublev – live", "Ruud and Rublev share taxi home after final"),
    "different players": ("Ruud opens new school in Spain", "Rublev opens new school in Spain"),
    "different opponents": ("Ruud beats Rublev in three sets", "Ruud beats Fritz in three sets"),
    "different dates": ("Matches to follow, June 3", "Matches to follow, June 4"),
    "different tournaments": ("Wimbledon raises prize money", "US Open raises prize money"),
    "preview and report": ("Ruud vs Rublev preview", "Ruud beats Rublev"),
    "preview and commentary": ("Ruud vs Rublev preview", "Ruud praises Rublev"),
}


def is_title_match(index, stored, document):
    return index.compute_similarities(document).get(stored.article_id) == TITLE_MATCH_SIMILARITY


def count_title_matches(titles):
    """Count over both orders of arrival."""
    documents = [build_document(title) for title in titles]
    return sum(
        is_title_match(DocumentIndex([stored]), stored, document)
        for stored, document in (documents, documents[::-1])
    )


@pytest.mark.parametrize("titles", MATCHING_TITLES.values(), ids=MATCHING_TITLES)
def test_titles_match(titles):
    assert count_title_matches(titles) == 2


@pytest.mark.parametrize("titles", DIFFERENT_TITLES.values(), ids=DIFFERENT_TITLES)
def test_titles_do_not_match(titles):
    assert count_title_matches(titles) == 0


def test_title_match_is_found_beyond_candidate_limit():
    stored = build_document("Council backs stadium roof plan")
    nearer_documents = [
        build_document("Stadium roof leaks during heavy storm", delay_hours=30)
        for _ in range(MAX_CANDIDATE_COUNT)
    ]
    document = build_document("Council backs stadium roof plan", delay_hours=30)

    assert is_title_match(DocumentIndex([stored, *nearer_documents]), stored, document)
