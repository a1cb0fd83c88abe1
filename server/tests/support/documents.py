"""Clusters articles in memory."""

import uuid
from datetime import UTC, datetime, timedelta

from changeover.ingest.clustering.assignment import ClusterAssignment, ClusterMember
from changeover.ingest.clustering.features import extract_features
from changeover.ingest.clustering.index import Document, DocumentIndex
from tests.support.catalog import annotate_with_catalog

START_TIME = datetime(2027, 1, 27, tzinfo=UTC)


def build_document(text, delay_hours=0):
    """In `text`, " | " separates the title from the excerpt."""
    title, _, excerpt = text.partition(" | ")
    features = extract_features(annotate_with_catalog(title, excerpt))
    return Document(uuid.uuid4(), START_TIME + timedelta(hours=delay_hours), features)


def count_clusters(documents):
    index = DocumentIndex()
    assignment = ClusterAssignment()
    for document in documents:
        member = ClusterMember(document, has_image=False)
        assignment.add_member(member, index.compute_similarities(document))
        index.add_document(document)
    return len(set(assignment.clusters_by_article_id.values()))
