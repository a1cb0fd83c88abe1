"""Stores documents, and keeps the recent ones indexed in each process."""

import threading
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from flask import current_app
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, delete, func, insert, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.ingest.clustering.features import Features
from changeover.ingest.clustering.index import Document, DocumentIndex
from changeover.ingest.clustering.models import ArticleFeatures

EXTENSION_NAME = "document_cache"
# The cache keeps deleted and replaced documents, so it is discarded at this interval.
CACHE_LIFETIME = timedelta(hours=1)
# Documents from before a poll's window slow its lookups, so more than this period is evicted.
MAX_EXCESS_PERIOD = timedelta(hours=18)
FEATURES_ADAPTER = TypeAdapter(Features)
DOCUMENT_COLUMNS = (
    ArticleFeatures.article_id,
    ArticleFeatures.published_at,
    ArticleFeatures.features_json,
)


@dataclass
class DocumentCache:
    """Indexes the documents published since `start_time`, up to row `sequence_number`."""

    start_time: datetime
    expires_at: datetime
    sequence_number: int = 0
    index: DocumentIndex = field(default_factory=DocumentIndex)

    def load_new_documents(self) -> list[Document]:
        """Index and return the documents stored since the previous call."""
        last_number = db.session.scalar(select(func.max(ArticleFeatures.sequence_number))) or 0
        if last_number <= self.sequence_number:
            return []
        documents = self.index_documents(
            ArticleFeatures.sequence_number.between(self.sequence_number + 1, last_number),
            ArticleFeatures.published_at >= self.start_time,
        )
        self.sequence_number = last_number
        return documents

    def move_window(self, start_time: datetime) -> None:
        if start_time < self.start_time:
            self.index_documents(
                ArticleFeatures.sequence_number <= self.sequence_number,
                ArticleFeatures.published_at >= start_time,
                ArticleFeatures.published_at < self.start_time,
            )
            self.start_time = start_time
        elif start_time > self.start_time + MAX_EXCESS_PERIOD:
            documents = self.index.documents_by_id.values()
            self.index = DocumentIndex(
                item for item in documents if item.published_at >= start_time
            )
            self.start_time = start_time

    def index_documents(self, *conditions: ColumnElement[bool]) -> list[Document]:
        documents = load_documents(*conditions)
        for document in documents:
            self.index.add_document(document)
        return documents


def get_document_cache(start_time: datetime) -> DocumentCache:
    """Return this thread's cache, updated to hold every document published since `start_time`."""
    now = get_current_time()
    # Polls cannot share a cache, because `load_new_documents` returns each document only once.
    thread_state = current_app.extensions.setdefault(EXTENSION_NAME, threading.local())
    cache: DocumentCache | None = getattr(thread_state, "cache", None)
    if cache is None or cache.expires_at <= now:
        cache = DocumentCache(start_time, expires_at=now + CACHE_LIFETIME)
        thread_state.cache = cache
    cache.move_window(start_time)
    cache.load_new_documents()
    return cache


def load_documents(*conditions: ColumnElement[bool]) -> list[Document]:
    rows = db.session.execute(select(*DOCUMENT_COLUMNS).where(*conditions))
    return [
        Document(article_id, published_at, FEATURES_ADAPTER.validate_json(features_json))
        for article_id, published_at, features_json in rows
    ]


def serialize_documents(documents: Sequence[Document]) -> list[dict[str, object]]:
    return [
        {
            "article_id": document.article_id,
            "published_at": document.published_at,
            "features_json": FEATURES_ADAPTER.dump_json(document.features).decode(),
        }
        for document in documents
    ]


def insert_document_rows(rows: list[dict[str, object]]) -> None:
    db.session.execute(insert(ArticleFeatures), rows)


def replace_documents(documents: Sequence[Document]) -> None:
    """Insert new rows, because caches detect a change by its sequence number."""
    article_ids = [document.article_id for document in documents]
    db.session.execute(delete(ArticleFeatures).where(ArticleFeatures.article_id.in_(article_ids)))
    insert_document_rows(serialize_documents(documents))
