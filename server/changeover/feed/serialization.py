"""Converts cards to response models, caching the articles that were shown recently."""

import threading
import uuid
from collections.abc import Sequence

from cachetools import TTLCache
from flask import current_app

from changeover.articles.content_filter import ContentFilter
from changeover.articles.schemas import ArticleSchema
from changeover.articles.serialization import load_article_schemas
from changeover.feed.cards import Card
from changeover.feed.entries import ArticleEntry, select_best_entry

MAX_CACHED_ARTICLES = 4000
# Bounds the staleness of a source's name or logo. An edit to the article itself changes its key.
CACHE_TTL_SECONDS = 300


class ArticleCache:
    def __init__(self) -> None:
        self.lock = threading.Lock()
        self.schemas: TTLCache[tuple[uuid.UUID, int], ArticleSchema] = TTLCache(
            MAX_CACHED_ARTICLES, CACHE_TTL_SECONDS
        )

    def get_schemas(self, entries: Sequence[ArticleEntry]) -> list[ArticleSchema | None]:
        """Return one item per entry, in at most one query. A deleted article gives None."""
        keys = {entry.id: (entry.id, entry.transaction_id) for entry in entries}
        with self.lock:
            schemas = {article_id: self.schemas.get(key) for article_id, key in keys.items()}
        missing_ids = [article_id for article_id, schema in schemas.items() if schema is None]
        if missing_ids:
            loaded_schemas = load_article_schemas(missing_ids, ContentFilter())
            with self.lock:
                for schema in loaded_schemas:
                    schemas[schema.id] = self.schemas[keys[schema.id]] = schema
        return [schemas[entry.id] for entry in entries]


def get_article_cache() -> ArticleCache:
    cache: ArticleCache = current_app.extensions.setdefault("feed_articles", ArticleCache())
    return cache


def serialize_cards(cards: Sequence[Card]) -> list[ArticleSchema]:
    """Return the best article of each card, with the card's counts."""
    entries = [select_best_entry(card.scoped_entries) for card in cards]
    return [
        schema.model_copy(
            update={"article_count": card.article_count, "source_count": card.source_count}
        )
        for card, schema in zip(cards, get_article_cache().get_schemas(entries), strict=True)
        if schema is not None
    ]
