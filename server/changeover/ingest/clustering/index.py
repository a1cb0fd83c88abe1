"""An inverted index, so that an article is compared only with related articles."""

import math
import uuid
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import islice, pairwise
from operator import itemgetter

from changeover.ingest.clustering import rules
from changeover.ingest.clustering.features import Features
from changeover.ingest.clustering.genres import Genre
from changeover.ingest.clustering.similarity import compute_similarity

# A title of this length can reach MIN_DICE_COEFFICIENT with one common word.
MAX_SHORT_TITLE_WORD_COUNT = 2
# Bounds the work per article. Few stories have more articles.
MAX_CANDIDATE_COUNT = 20
# One matching title outweighs any number of dissimilar members of its cluster.
TITLE_MATCH_SIMILARITY = math.inf

# An article's similarity to other articles, by their ids.
Similarities = dict[uuid.UUID, float]


@dataclass(frozen=True, slots=True, eq=False)
class Document:
    """An article as clustering sees it."""

    article_id: uuid.UUID
    published_at: datetime
    features: Features


class DocumentIndex:
    def __init__(self, documents: Iterable[Document] = ()) -> None:
        self.documents_by_id: dict[uuid.UUID, Document] = {}
        self.documents_by_term: dict[str, set[Document]] = defaultdict(set)
        # The key None holds the titles without a player.
        self.documents_by_title_player_id: dict[str | None, set[Document]] = defaultdict(set)
        for document in documents:
            self.add_document(document)

    def add_document(self, document: Document) -> None:
        self.documents_by_id[document.article_id] = document
        for term in collect_terms(document.features):
            self.documents_by_term[term].add(document)
        for player_id in document.features.subject.title_player_ids or [None]:
            self.documents_by_title_player_id[player_id].add(document)

    def compute_similarities(self, document: Document) -> Similarities:
        """Score the title matches of `document`, and the candidates that are nearest in time."""
        features = document.features
        candidates = self.find_candidates(document)
        similarities = {
            other.article_id: similarity
            for interval, other in candidates[:MAX_CANDIDATE_COUNT]
            if (similarity := compute_similarity(features, other.features, interval))
        }
        title_matches = (
            other for _, other in candidates if rules.has_matching_title(features, other.features)
        )
        for other in islice(title_matches, MAX_CANDIDATE_COUNT):
            similarities[other.article_id] = TITLE_MATCH_SIMILARITY
        return similarities

    def find_candidates(self, document: Document) -> list[tuple[timedelta, Document]]:
        """Return the related documents within `CLUSTER_WINDOW`, nearest in time first."""
        candidates = [
            (interval, other)
            for other in self.find_related_documents(document.features)
            if (interval := abs(other.published_at - document.published_at)) <= rules.CLUSTER_WINDOW
        ]
        return sorted(candidates, key=itemgetter(0))

    def find_related_documents(self, features: Features) -> set[Document]:
        """Return the documents with two common terms, unless their titles name other players."""
        postings = list(filter(None, map(self.documents_by_term.get, collect_terms(features))))
        is_short_title = len(features.title_words) <= MAX_SHORT_TITLE_WORD_COUNT
        documents = set().union(*postings) if is_short_title else find_repeated_documents(postings)
        if not (player_ids := features.subject.title_player_ids):
            return documents
        postings = [self.documents_by_title_player_id[key] for key in (*player_ids, None)]
        return set().union(*map(documents.intersection, postings))


def find_repeated_documents(postings: list[set[Document]]) -> set[Document]:
    """Return the documents in two or more `postings`. The largest posting is never copied."""
    seen_documents: set[Document] = set()
    repeated_documents: set[Document] = set()
    for previous_posting, posting in pairwise(sorted(postings, key=len)):
        seen_documents |= previous_posting
        repeated_documents |= seen_documents & posting
    return repeated_documents


def collect_terms(features: Features) -> set[str]:
    player_ids = features.player_vector.weights
    terms = {*features.title_words, *features.event_types, *player_ids}
    if player_ids and features.subject.genre is not Genre.NEWS:
        # Two articles about one match may share nothing but their genre and first player.
        terms.add(f"{features.subject.genre}:{next(iter(player_ids))}")
    return terms
