"""Decides which entries of a document are new."""

import hashlib
import uuid
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from changeover.articles.models import Article
from changeover.core.database import build_uuid_array, db
from changeover.ingest.models import DeduplicationKey
from changeover.ingest.parsing.entries import FeedEntry
from changeover.ingest.parsing.urls import normalize_url

KEY_BYTES = 16


@dataclass(frozen=True)
class KeyedEntry:
    """An entry is new only if both of its keys are.

    `url_key` covers the URL's fragment, because the posts of a live blog differ in nothing else.
    `page_title_key` omits it, so that one headline under two fragments remains one article.
    """

    entry: FeedEntry
    url_key: uuid.UUID
    page_title_key: uuid.UUID
    # The id that the article receives if the entry is new.
    article_id: uuid.UUID = field(default_factory=uuid.uuid4)

    @property
    def keys(self) -> set[uuid.UUID]:
        return {self.url_key, self.page_title_key}


def build_key(text: str) -> uuid.UUID:
    return uuid.UUID(bytes=hashlib.blake2b(text.encode(), digest_size=KEY_BYTES).digest())


def build_keyed_entries(entries: Iterable[FeedEntry]) -> list[KeyedEntry]:
    """Key each entry, keeping only the first of those that the document repeats."""
    keyed_entries = []
    seen_keys: set[uuid.UUID] = set()
    for entry in entries:
        page_url = entry.normalized_url.partition("#")[0]
        keyed_entry = KeyedEntry(
            entry, build_key(entry.normalized_url), build_key(f"{page_url} {entry.title}")
        )
        if seen_keys.isdisjoint(keyed_entry.keys):
            keyed_entries.append(keyed_entry)
            seen_keys |= keyed_entry.keys
    return keyed_entries


def claim_entries(keyed_entries: list[KeyedEntry]) -> tuple[list[KeyedEntry], list[KeyedEntry]]:
    """Record the entries as seen, and return the new entries and the known entries."""
    inserted_keys = insert_keys(
        {key: keyed.article_id for keyed in keyed_entries for key in keyed.keys}
    )
    new_entries = [keyed for keyed in keyed_entries if keyed.keys <= inserted_keys]
    known_entries = [keyed for keyed in keyed_entries if keyed.url_key not in inserted_keys]
    return new_entries, known_entries


def insert_keys(article_ids_by_key: Mapping[uuid.UUID, uuid.UUID]) -> set[uuid.UUID]:
    """Return the keys that did not exist. Of two concurrent polls, only one inserts a key."""
    # Polls that share keys lock them in the same order, so they cannot deadlock.
    keys = sorted(article_ids_by_key)
    article_ids = [article_ids_by_key[key] for key in keys]
    rows = select(func.unnest(build_uuid_array(keys)), func.unnest(build_uuid_array(article_ids)))
    statement = (
        insert(DeduplicationKey)
        .from_select(["key", "article_id"], rows)
        .on_conflict_do_nothing()
        .returning(DeduplicationKey.key)
    )
    return set(db.session.scalars(statement))


def load_known_articles(
    source_id: str, known_entries: list[KeyedEntry]
) -> list[tuple[Article, FeedEntry]]:
    """Pair each entry with its article, unless that was pruned or belongs to another source."""
    if not known_entries:
        return []
    entries_by_key = {keyed.url_key: keyed.entry for keyed in known_entries}
    rows = db.session.execute(
        select(Article, DeduplicationKey.key)
        .join(DeduplicationKey, DeduplicationKey.article_id == Article.id)
        .where(DeduplicationKey.key.in_(entries_by_key), Article.source_id == source_id)
    )
    pairs = [(article, entries_by_key[key]) for article, key in rows]
    # The URL from before a correction still leads to the article, but must not revert it.
    return [
        (article, entry)
        for article, entry in pairs
        if normalize_url(article.url) == entry.normalized_url
    ]


def reassign_key(key: uuid.UUID, article_id: uuid.UUID) -> None:
    db.session.execute(update(DeduplicationKey).filter_by(key=key).values(article_id=article_id))
