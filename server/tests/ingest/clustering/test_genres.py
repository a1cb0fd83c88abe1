import pytest

from changeover.ingest.clustering.genres import Genre, classify_genre
from tests.support.catalog import annotate_with_catalog


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Ruud vs Rublev prediction: who wins?", Genre.PREVIEW),
        ("Ruud faces Rublev on Friday", Genre.PREVIEW),
        ("Ruud and Rublev set up a final", Genre.PREVIEW),
        ("Ruud edges Rublev and says he was lucky", Genre.REPORT),
        ("Ruud sets up a final with Rublev", Genre.REPORT),
        ("Ruud bamboozles Rublev", Genre.REPORT),
        ("Ruud v Rublev – live", Genre.REPORT),
        ("Rublev explains his loss to Ruud", Genre.REACTION),
        ("Rublev: that defeat hurt", Genre.REACTION),
        ("Rublev goes sailing after early exit", Genre.REACTION),
        ("Rublev takes heart from narrow defeat", Genre.REACTION),
        ("Ruud faces a tax bill", Genre.OTHER),
        ("Ruud and Rublev go sailing", Genre.OTHER),
        ("Ruud", Genre.OTHER),
        ("…", Genre.OTHER),
    ],
)
def test_title_selects_genre(title, expected):
    assert classify_genre(annotate_with_catalog(title)) is expected


@pytest.mark.parametrize(
    ("excerpt", "expected"),
    [("Ruud beat Rublev 6-4, 7-5.", Genre.REPORT), ("Ruud beat Rublev last May.", Genre.OTHER)],
)
def test_result_in_excerpt_needs_score(excerpt, expected):
    assert (
        classify_genre(annotate_with_catalog("A night to remember for Ruud", excerpt)) is expected
    )
