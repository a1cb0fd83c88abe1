"""Recognizes an article that its publisher reissued under a new URL with a corrected headline.

The conditions are strict, because a wrong match would overwrite an article. A correction that
they miss is stored as a new article, and clustering shows both on one card.
"""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from sqlalchemy import select

from changeover.articles.models import Article
from changeover.core.database import db
from changeover.ingest.parsing.entries import FeedEntry
from changeover.ingest.parsing.urls import normalize_url

MAX_CORRECTION_DELAY = timedelta(hours=2)
MIN_TITLE_WORD_COUNT = 5


def load_withdrawn_articles(source_id: str, entries: Sequence[FeedEntry]) -> list[Article]:
    """Return the articles that the document omits although they are not older than its entries."""
    dates = [entry.published_at for entry in entries if entry.published_at is not None]
    if not dates:
        return []
    articles = db.session.scalars(
        select(Article)
        .where(
            Article.source_id == source_id,
            Article.published_at >= min(dates),
            Article.url.not_in([entry.url for entry in entries]),
        )
        .order_by(Article.published_at.desc())
        # One old pinned entry would otherwise load the source's whole history.
        .limit(len(entries))
    )
    listed_urls = {entry.normalized_url for entry in entries}
    return [article for article in articles if normalize_url(article.url) not in listed_urls]


def find_corrected_article(
    entry: FeedEntry, withdrawn_articles: Iterable[Article]
) -> Article | None:
    if entry.published_at is None:
        return None
    for article in withdrawn_articles:
        delay = abs(entry.published_at - article.published_at)
        if delay <= MAX_CORRECTION_DELAY and is_title_correction(article.title, entry.title):
            return article
    return None


def is_title_correction(old_title: str, new_title: str) -> bool:
    """Accept one changed word. A changed number ("Day 4", "Day 5") marks a series instead."""
    old_words, new_words = old_title.split(), new_title.split()
    if len(old_words) != len(new_words) or len(old_words) < MIN_TITLE_WORD_COUNT:
        return False
    changed_words = [new for old, new in zip(old_words, new_words, strict=True) if old != new]
    return len(changed_words) == 1 and not any(map(str.isdigit, changed_words[0]))
