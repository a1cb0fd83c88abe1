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
        ("Ruud v Rublev – live", Genre.REPORT),
        ("Rublev explains his loss to Ruud", Genre.COMMENTARY),
        ("Rublev: that defeat hurt", Genre.COMMENTARY),
        ("Rublev goes sailing after early exit", Genre.COMMENTARY),
        ("Ruud faces a tax bill", Genre.NEWS),
        ("Ruud meets Gauff", Genre.NEWS),
        ("Ruud and Rublev go sailing", Genre.NEWS),
        ("Ruud", Genre.NEWS),
        ("…", Genre.NEWS),
    ],
)
def test_title_selects_genre(title, expected):
    assert classify_genre(annotate_with_catalog(title).title) is expected
