"""Registers the publishers as sources, and keeps an earlier run's articles current."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select, update

from changeover.articles.models import Article
from changeover.core.database import db
from changeover.ingest.clustering.models import ArticleFeatures
from changeover.ingest.clustering.service import acquire_clustering_lock, refresh_clusters
from changeover.ingest.models import DeduplicationKey
from changeover.ingest.pruning import delete_empty_clusters
from changeover.sources.models import PollState, Source
from dev.publishers.records import read_publishers


def save_publishers(base_url: str, start_time: datetime) -> None:
    publishers = read_publishers()
    for publisher in publishers.values():
        feed_url = publisher.build_feed_url(base_url)
        db.session.merge(
            Source(id=publisher.id, name=publisher.name, kind=publisher.kind, feed_url=feed_url)
        )
    db.session.execute(delete(PollState).where(PollState.source_id.in_(publishers)))
    refresh_articles(base_url, start_time)


def refresh_articles(base_url: str, start_time: datetime) -> None:
    """Ingest never changes a date. Changing it here keeps the ids that posts and tags refer to."""
    times_by_url = {
        publisher.build_article_url(base_url, article): article.get_publication_time(start_time)
        for publisher in read_publishers().values()
        for article in publisher.articles
    }
    acquire_clustering_lock()
    is_fixture = Article.source_id.in_(read_publishers())
    articles = db.session.scalars(select(Article).where(is_fixture)).all()
    cluster_ids = {article.cluster_id for article in articles}
    # A URL changes with the title, host or port; the next poll stores the article again.
    delete_articles([article for article in articles if article.url not in times_by_url])
    for article in db.session.scalars(select(Article).where(is_fixture)):
        article.published_at = times_by_url[article.url]
        article.ingested_at = start_time
    db.session.execute(
        update(ArticleFeatures)
        .where(ArticleFeatures.article_id == Article.id, is_fixture)
        .values(published_at=Article.published_at)
    )
    refresh_clusters(cluster_ids - delete_empty_clusters(cluster_ids))


def delete_articles(articles: Sequence[Article]) -> None:
    article_ids = [article.id for article in articles]
    db.session.execute(delete(DeduplicationKey).where(DeduplicationKey.article_id.in_(article_ids)))
    db.session.execute(delete(Article).where(Article.id.in_(article_ids)))


def list_pending_source_ids() -> Sequence[str]:
    """Return the active publishers with no successful poll since `save_publishers`."""
    query = select(Source.id).outerjoin(PollState).where(PollState.last_success_at.is_(None))
    return db.session.scalars(query.where(Source.active, Source.id.in_(read_publishers()))).all()
