from datetime import timedelta

import pytest

from changeover.ingest.clustering.features import stem_word
from changeover.ingest.clustering.rules import has_matching_title
from changeover.ingest.clustering.similarity import compute_similarity
from tests.support.documents import build_document, count_clusters

ONE_STORY_TEXTS = {
    "reports of one match": ("Ruud edges Rublev in a thriller", "Weary Rublev falls to Ruud"),
    "previews of one match": (
        "Ruud vs Rublev prediction: expect long clay rallies",
        "Rublev faces Ruud under Friday night lights",
    ),
    "previewed players in excerpt": (
        "Rublev faces Ruud under Friday night lights",
        "Our final prediction | Casper Ruud meets Andrey Rublev for the trophy.",
    ),
    "reported players in excerpt": (
        "Ruud edges Rublev in a thriller",
        "Norwegian top seed advances | Casper Ruud beat Andrey Rublev on Friday.",
    ),
    "next opponent in title": (
        "Ruud rallies to set up Fritz meeting | Casper Ruud needed three sets against Rublev.",
        "Weary Rublev falls to Ruud",
    ),
    "quotations of one player": (
        "Rublev explains costly loss to Ruud",
        "Rublev: nerves caused painful late loss against Ruud",
    ),
    "event type": ("Ruud pulls out of Wimbledon", "Shoulder injury sidelines Casper Ruud"),
    "words and player": (
        "Ruud funds a library for Oslo schoolchildren",
        "Books before backhands as Ruud unveils library | The building stands in Oslo.",
    ),
    "words without player": (
        "Tennis umpires form union over wages",
        "New union promises umpires wage rise",
    ),
}
TWO_STORY_TEXTS = {
    "different opponents": ("Ruud beats Rublev in three sets", "Ruud beats Fritz in three sets"),
    "preview and report": ("Ruud vs Rublev preview", "Ruud beats Rublev"),
    "report and quotation": ("Ruud edges Rublev in a thriller", "Rublev explains costly loss"),
    "quotations of both players": (
        "Rublev explains costly loss to Ruud",
        "Ruud credits new strings for narrow victory over Rublev",
    ),
    "player without words": ("Ruud funds a library in Oslo", "Ruud signs racket contract"),
    "few words without player": (
        "Council approves stadium roof despite protests",
        "Stadium roof leaks during heavy overnight storm",
    ),
}


@pytest.mark.parametrize("texts", ONE_STORY_TEXTS.values(), ids=ONE_STORY_TEXTS)
def test_articles_share_cluster_without_title_match(texts):
    first, second = build_document(texts[0]), build_document(texts[1], delay_hours=1)

    assert not has_matching_title(first.features, second.features)
    assert count_clusters([first, second]) == count_clusters([second, first]) == 1


@pytest.mark.parametrize("texts", TWO_STORY_TEXTS.values(), ids=TWO_STORY_TEXTS)
def test_articles_stay_apart(texts):
    assert count_clusters(map(build_document, texts)) == 2


@pytest.mark.parametrize(("delay_hours", "expected_count"), [(6, 1), (24, 2)])
def test_interval_separates_reports_without_opponent(delay_hours, expected_count):
    first = build_document("Ruud storms into last eight")
    second = build_document("Patient Ruud advances", delay_hours)

    assert count_clusters([first, second]) == expected_count


def test_different_tournaments_lower_similarity():
    features = build_document("Ruud pulls out of Wimbledon").features
    same_similarity, different_similarity = (
        compute_similarity(features, build_document(title).features, timedelta())
        for title in ("Ruud to miss Wimbledon", "Ruud to miss the US Open")
    )

    assert 0 < different_similarity < same_similarity


@pytest.mark.parametrize("words", [("serve", "serves", "serving"), ("withdraws", "withdrawal")])
def test_word_forms_have_one_stem(words):
    assert len(set(map(stem_word, words))) == 1
