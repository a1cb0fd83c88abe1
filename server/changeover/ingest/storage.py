"""Stores a document's entries as new or updated articles."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from changeover.articles.models import Article, ArticleKind
from changeover.ingest import deduplication
from changeover.ingest.clustering.service import reassign_topics, store_articles
from changeover.ingest.corrections import find_corrected_article, load_withdrawn_articles
from changeover.ingest.deduplication import KeyedEntry
from changeover.ingest.parsing.entries import FeedEntry

Revision = tuple[Article, FeedEntry]


@dataclass(frozen=True)
class StorageResult:
    new_count: int
    updated_count: int


def store_entries(source_id: str, entries: Sequence[FeedEntry], now: datetime) -> StorageResult:
    """Commit soon afterwards: the transaction may hold the clustering lock."""
    keyed_entries = deduplication.build_keyed_entries(entries)
    unseen_entries, known_entries = deduplication.claim_entries(keyed_entries)
    new_entries, revisions = separate_corrections(source_id, unseen_entries, entries)
    revisions += [
        (article, entry)
        for article, entry in deduplication.load_known_articles(source_id, known_entries)
        if is_revised(article, entry)
    ]
    # Inserts come first, because most of their work precedes the lock that an update takes.
    store_articles(build_articles(source_id, new_entries, now))
    update_articles(revisions)
    return StorageResult(new_count=len(new_entries), updated_count=len(revisions))


def separate_corrections(
    source_id: str, unseen_entries: list[KeyedEntry], document_entries: Sequence[FeedEntry]
) -> tuple[list[KeyedEntry], list[Revision]]:
    """Split `unseen_entries` into new entries and corrections of stored articles."""
    if not unseen_entries:
        return [], []
    withdrawn_articles = load_withdrawn_articles(source_id, document_entries)
    new_entries = []
    corrections = []
    for keyed_entry in unseen_entries:
        article = find_corrected_article(keyed_entry.entry, withdrawn_articles)
        if article is None:
            new_entries.append(keyed_entry)
        else:
            withdrawn_articles.remove(article)
            deduplication.reassign_key(keyed_entry.url_key, article.id)
            corrections.append((article, keyed_entry.entry))
    return new_entries, corrections


def is_revised(article: Article, entry: FeedEntry) -> bool:
    return (
        article.title != entry.title
        or article.excerpt != entry.excerpt
        or article.image_url != entry.image_url
        or article.video_url != entry.video_url
    )


def update_articles(revisions: list[Revision]) -> None:
    """Keep each article's id, cluster and publication time, so that an edit cannot promote it."""
    for article, entry in revisions:
        copy_entry_content(entry, article)
    reassign_topics([article for article, _ in revisions])


def build_articles(source_id: str, new_entries: list[KeyedEntry], now: datetime) -> list[Article]:
    articles = []
    for index, keyed_entry in enumerate(new_entries):
        published_at = keyed_entry.entry.published_at
        if published_at is None or published_at > now:
            # The offset keeps such entries in document order.
            published_at = now - timedelta(microseconds=index)
        article = Article(
            id=keyed_entry.article_id,
            source_id=source_id,
            published_at=published_at,
            ingested_at=now,
        )
        copy_entry_content(keyed_entry.entry, article)
        articles.append(article)
    return articles


def copy_entry_content(entry: FeedEntry, article: Article) -> None:
    article.kind = ArticleKind.ARTICLE if entry.video_url is None else ArticleKind.VIDEO
    article.title = entry.title
    article.excerpt = entry.excerpt
    article.url = entry.url
    article.image_url = entry.image_url
    article.video_url = entry.video_url
    article.duration_sec = entry.duration_sec
