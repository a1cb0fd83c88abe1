"""Assigns topics and clusters to articles. The caller commits, which releases the lock."""

import uuid
from collections.abc import Collection, Sequence

from sqlalchemy import select

from changeover.articles.models import Article
from changeover.core.database import acquire_transaction_lock, db
from changeover.ingest.clustering import clusters, documents
from changeover.ingest.clustering.assignment import (
    MIN_JOIN_SIMILARITY,
    ClusterAssignment,
    ClusterMember,
    ClusterState,
)
from changeover.ingest.clustering.features import extract_features
from changeover.ingest.clustering.index import Document, DocumentIndex, Similarities
from changeover.ingest.clustering.rules import CLUSTER_WINDOW
from changeover.tags.models import ArticleTag
from changeover.topics.matching.cache import get_phrase_index
from changeover.topics.matching.matcher import annotate_article
from changeover.topics.matching.phrases import PhraseIndex

Links = dict[Document, Similarities]


def acquire_clustering_lock() -> None:
    # A flush would lock article rows that the lock's holder may need for a merge: a deadlock.
    with db.session.no_autoflush:
        acquire_transaction_lock("clustering")


def store_articles(articles: Sequence[Article]) -> None:
    """Insert the transient `articles` with their topics and clusters.

    The lock serializes all polls, so the articles are compared and inserted before it is taken.
    While it is held, their clusters are corrected for what other polls committed in the meantime.
    """
    if not articles:
        return
    phrase_index = get_phrase_index()
    articles = sorted(articles, key=lambda article: article.published_at)
    new_documents = [analyze_article(article, phrase_index) for article in articles]
    cache = documents.get_document_cache(articles[0].published_at - CLUSTER_WINDOW)
    links = find_links(new_documents, cache.index)
    loader = clusters.ClusterLoader(cache.index.documents_by_id)
    assign_clusters(articles, links, loader)
    document_rows = documents.serialize_documents(new_documents)
    db.session.add_all(articles)
    db.session.flush()
    concurrent_index = DocumentIndex(cache.load_new_documents())

    acquire_clustering_lock()
    for document in cache.load_new_documents():
        concurrent_index.add_document(document)
    for document, similarities in links.items():
        similarities.update(concurrent_index.compute_similarities(document))
    clusters.save_clusters(assign_clusters(articles, links, loader))
    documents.insert_document_rows(document_rows)


def analyze_article(article: Article, phrase_index: PhraseIndex) -> Document:
    """Set `article.topic_ids` from its text and return its document."""
    annotated_article = annotate_article(article.title, article.excerpt, phrase_index)
    article.id = article.id or uuid.uuid4()
    article.topic_ids = annotated_article.list_topic_ids()
    return Document(article.id, article.published_at, extract_features(annotated_article))


def find_links(new_documents: Sequence[Document], stored_index: DocumentIndex) -> Links:
    """Compare each document with the stored articles and with the documents before it."""
    batch_index = DocumentIndex()
    links = {}
    for document in new_documents:
        links[document] = stored_index.compute_similarities(document)
        links[document] |= batch_index.compute_similarities(document)
        batch_index.add_document(document)
    return links


def assign_clusters(
    articles: Sequence[Article], links: Links, loader: clusters.ClusterLoader
) -> set[ClusterState]:
    """Set each article's `cluster_id`, and return those clusters without saving them."""
    # A cluster's mean similarity reaches the threshold only if that of a member does.
    similar_ids = {
        article_id
        for similarities in links.values()
        for article_id, similarity in similarities.items()
        if similarity >= MIN_JOIN_SIMILARITY
    }
    assignment = ClusterAssignment(loader.load_clusters_of_articles(similar_ids))
    for article, (document, similarities) in zip(articles, links.items(), strict=True):
        assignment.add_member(ClusterMember(document, article.image_url is not None), similarities)
    for article in articles:
        article.cluster_id = assignment.get_cluster(article.id).id
    return {assignment.get_cluster(article.id) for article in articles}


def reassign_topics(articles: Sequence[Article]) -> None:
    """Analyze stored `articles` after their text changed. They keep clusters and accepted tags."""
    if not articles:
        return
    acquire_clustering_lock()
    phrase_index = get_phrase_index()
    documents.replace_documents([analyze_article(article, phrase_index) for article in articles])
    restore_accepted_tags(articles)
    refresh_clusters({article.cluster_id for article in articles})


def restore_accepted_tags(articles: Sequence[Article]) -> None:
    articles_by_id = {article.id: article for article in articles}
    statement = select(ArticleTag.article_id, ArticleTag.topic_id).where(
        ArticleTag.article_id.in_(articles_by_id), ArticleTag.accepted_at.is_not(None)
    )
    for article_id, topic_id in db.session.execute(statement):
        article = articles_by_id[article_id]
        if topic_id not in article.topic_ids:
            article.topic_ids = [*article.topic_ids, topic_id]


def refresh_clusters(cluster_ids: Collection[uuid.UUID]) -> None:
    """Recompute the lead and count of each cluster that has articles. Requires the lock."""
    clusters.save_clusters(clusters.load_clusters(cluster_ids))
