"""An inverted index, so that an article is compared only with its possible links."""

import math
import uuid
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from itertools import islice

from changeover.ingest.clustering import rules
from changeover.ingest.clustering.features import Features

# A title reaches MIN_TITLE_SIMILARITY only with titles that contain this fraction of its words.
MIN_COMMON_WORD_FRACTION = rules.MIN_TITLE_SIMILARITY / (2 - rules.MIN_TITLE_SIMILARITY)
# A word that occurs in more indexed articles is not rare, although the word list omits it.
MAX_RARE_WORD_FREQUENCY = 40
# Bounds the work for a feed of near-identical titles. Real stories have far fewer articles.
MAX_LINKS_PER_RULE = 100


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
        if len(postings) < min_term_count:
            return set()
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
        self.result_player_ids = TermIndex()
        for document in documents:
            self.add_document(document)

    def add_document(self, document: Document) -> None:
        self.title_words.add_document(document, document.features.title_words)
        self.rare_words.add_document(document, document.features.rare_words)
        self.event_keys.add_document(document, document.features.event_keys)
        self.result_player_ids.add_document(document, document.features.result_player_ids)

    def find_linked_ids(self, document: Document) -> set[uuid.UUID]:
        """Return the indexed articles that cover the same news within `CLUSTER_WINDOW`."""
        features = document.features
        candidate_lists = (
            self.find_by_title(features),
            self.event_keys.find_documents(features.event_keys, min_term_count=1),
            self.find_by_result(document),
            self.find_by_rare_words(features),
        )
        return {
            linked_document.article_id
            for candidates in candidate_lists
            for linked_document in islice(filter_linkable(document, candidates), MAX_LINKS_PER_RULE)
        }

    def find_by_title(self, features: Features) -> Iterator[Document]:
        # Rounding removes the floating-point error, which could raise the ceiling by 1.
        min_word_count = math.ceil(round(len(features.title_words) * MIN_COMMON_WORD_FRACTION, 6))
        for other in self.title_words.find_documents(features.title_words, max(1, min_word_count)):
            if rules.has_similar_title(features, other.features):
                yield other

    def find_by_result(self, document: Document) -> Iterator[Document]:
        player_ids = document.features.result_player_ids
        for other in self.result_player_ids.find_documents(player_ids, min_term_count=1):
            if abs(other.published_at - document.published_at) <= rules.RESULT_WINDOW:
                yield other

    def find_by_rare_words(self, features: Features) -> Iterator[Document]:
        words = [
            word
            for word in features.rare_words
            if self.rare_words.count_documents(word) <= MAX_RARE_WORD_FREQUENCY
        ]
        for other in self.rare_words.find_documents(words, rules.MIN_RARE_WORD_COUNT_WITH_PLAYER):
            if rules.has_common_rare_words(features, other.features):
                yield other


def filter_linkable(document: Document, candidates: Iterable[Document]) -> Iterator[Document]:
    return (
        other
        for other in candidates
        if abs(other.published_at - document.published_at) <= rules.CLUSTER_WINDOW
        and not rules.has_conflict(document.features.subject, other.features.subject)
    )
