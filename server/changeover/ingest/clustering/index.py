"""An inverted index, so that an article is compared only with its possible links."""

import math
import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from changeover.ingest.clustering.features import Features
from changeover.ingest.clustering.rules import (
    CLUSTER_WINDOW,
    MIN_RARE_WORD_COUNT_WITH_PLAYER,
    MIN_TITLE_SIMILARITY,
    is_same_news,
)

# A title reaches MIN_TITLE_SIMILARITY only with titles that contain this fraction of its words.
MIN_COMMON_WORD_FRACTION = MIN_TITLE_SIMILARITY / (2 - MIN_TITLE_SIMILARITY)


@dataclass(frozen=True, slots=True, eq=False)
class Document:
    """An article as clustering sees it."""

    article_id: uuid.UUID
    published_at: datetime
    features: Features


class TermIndex:
    def __init__(self) -> None:
        self.documents_by_term: dict[str, set[Document]] = defaultdict(set)

    def add_document(self, document: Document, terms: Iterable[str]) -> None:
        for term in terms:
            self.documents_by_term[term].add(document)

    def find_documents(self, terms: Iterable[str], min_term_count: int) -> set[Document]:
        """Return the documents that have at least `min_term_count` of `terms`."""
        # `levels[n]` holds the documents that have more than n of the terms visited so far.
        levels: list[set[Document]] = [set() for _ in range(min_term_count)]
        for documents in filter(None, map(self.documents_by_term.get, terms)):
            for level in range(min_term_count - 1, 0, -1):
                levels[level] |= levels[level - 1] & documents
            levels[0] |= documents
        return levels[-1]


class DocumentIndex:
    def __init__(self, documents: Iterable[Document] = ()) -> None:
        self.title_words = TermIndex()
        self.rare_words = TermIndex()
        self.event_keys = TermIndex()
        for document in documents:
            self.add_document(document)

    def add_document(self, document: Document) -> None:
        self.title_words.add_document(document, document.features.title_words)
        self.rare_words.add_document(document, document.features.rare_words)
        self.event_keys.add_document(document, document.features.event_keys)

    def find_linked_ids(self, document: Document) -> set[uuid.UUID]:
        """Return the indexed articles that cover the same news within `CLUSTER_WINDOW`."""
        return {
            candidate.article_id
            for candidate in self.find_candidates(document.features)
            if abs(candidate.published_at - document.published_at) <= CLUSTER_WINDOW
            and is_same_news(document.features, candidate.features)
        }

    def find_candidates(self, features: Features) -> set[Document]:
        min_word_count = max(1, math.floor(len(features.title_words) * MIN_COMMON_WORD_FRACTION))
        return (
            self.title_words.find_documents(features.title_words, min_word_count)
            | self.rare_words.find_documents(features.rare_words, MIN_RARE_WORD_COUNT_WITH_PLAYER)
            | self.event_keys.find_documents(features.event_keys, 1)
        )
