"""An inverted index, so that an article is compared only with its possible links."""

import math
import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from changeover.ingest.clustering import rules
from changeover.ingest.clustering.features import Features

# A title reaches MIN_TITLE_SIMILARITY only with titles that contain this fraction of its words.
MIN_COMMON_WORD_FRACTION = rules.MIN_TITLE_SIMILARITY / (2 - rules.MIN_TITLE_SIMILARITY)
# A word that occurs in more indexed articles is not rare, although the word list omits it.
MAX_RARE_WORD_FREQUENCY = 40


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

    def count_documents(self, term: str) -> int:
        return len(self.documents_by_term.get(term, ()))

    def find_documents(self, terms: Iterable[str], min_term_count: int) -> set[Document]:
        """Return the documents that have at least `min_term_count` of `terms`."""
        postings = sorted(filter(None, map(self.documents_by_term.get, terms)), key=len)
        # `levels[n]` holds the documents that have more than n of the terms visited so far.
        levels: list[set[Document]] = [set() for _ in range(min_term_count)]
        for index, documents in enumerate(postings):
            # Below this level, too few terms remain for a document to reach the last level.
            min_level = max(0, min_term_count - (len(postings) - index))
            for level in reversed(range(min_level, min_term_count)):
                levels[level] |= levels[level - 1] & documents if level else documents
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
        features = document.features
        candidates = (
            self.find_by_title(features)
            | self.find_by_rare_words(features)
            | self.event_keys.find_documents(features.event_keys, min_term_count=1)
        )
        return {
            candidate.article_id
            for candidate in candidates
            if abs(candidate.published_at - document.published_at) <= rules.CLUSTER_WINDOW
            and not rules.has_conflict(features.subject, candidate.features.subject)
        }

    def find_by_title(self, features: Features) -> set[Document]:
        min_word_count = max(1, math.ceil(len(features.title_words) * MIN_COMMON_WORD_FRACTION))
        return {
            document
            for document in self.title_words.find_documents(features.title_words, min_word_count)
            if rules.has_similar_title(features, document.features)
        }

    def find_by_rare_words(self, features: Features) -> set[Document]:
        words = [
            word
            for word in features.rare_words
            if self.rare_words.count_documents(word) <= MAX_RARE_WORD_FREQUENCY
        ]
        candidates = self.rare_words.find_documents(words, rules.MIN_RARE_WORD_COUNT_WITH_PLAYER)
        return {
            document
            for document in candidates
            if rules.has_common_rare_words(features, document.features)
        }
