from datetime import timedelta

import pytest
from sqlalchemy import select

from changeover.articles.models import Cluster
from changeover.core.config import get_settings
from changeover.core.database import db
from changeover.ingest.pruning import prune_articles
from changeover.tags.models import ArticleTag
from tests.factories.posts import create_post
from tests.factories.topics import create_topic
from tests.support.feed_documents import build_item
from tests.support.polls import load_articles, load_titles

TITLE = "Storm damages stadium roof overnight"
ITEMS = [build_item(TITLE, f"https://news.example/{index}") for index in range(3)]


@pytest.fixture
def expired_cluster(ingest_items, clock):
    ingest_items(*ITEMS)
    clock.advance_time(timedelta(days=get_settings().article_retention_days, seconds=1))
    return db.session.scalars(select(Cluster)).one()


def test_expired_articles_are_deleted_in_batches(expired_cluster):
    assert prune_articles(batch_size=2) == len(ITEMS)
    assert load_articles() == []


def test_empty_cluster_is_deleted_with_the_clusters_merged_into_it(expired_cluster, clock):
    db.session.add(Cluster(merged_into_id=expired_cluster.id, updated_at=clock.get_time()))

    prune_articles()

    assert db.session.scalars(select(Cluster)).all() == []


def test_retention_period_starts_at_ingestion(ingest_items, clock):
    ingest_items(build_item(date="4 May 2015"))
    clock.advance_time(timedelta(days=get_settings().article_retention_days))

    assert prune_articles() == 0


def test_linked_article_is_kept_and_leads_its_cluster(expired_cluster):
    lead_id = expired_cluster.lead_article_id
    linked_article = next(article for article in load_articles() if article.id != lead_id)
    create_post(linked_article_id=linked_article.id)

    prune_articles()

    db.session.refresh(expired_cluster)
    assert load_articles() == [linked_article]
    assert expired_cluster.lead_article_id == linked_article.id
    assert expired_cluster.article_count == 1


def test_tagged_article_is_kept(expired_cluster, clock):
    article = load_articles()[0]
    topic = create_topic("Mia Roth")
    db.session.add(
        ArticleTag(article_id=article.id, topic_id=topic.id, created_at=clock.get_time())
    )

    prune_articles()

    assert load_articles() == [article]


def test_pruned_article_does_not_return(expired_cluster, ingest_items):
    prune_articles()

    ingest_items(*ITEMS, build_item("Roof closes"))

    assert load_titles() == ["Roof closes"]
