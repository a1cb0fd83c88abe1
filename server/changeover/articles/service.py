import uuid

from changeover.articles.models import Article, Cluster
from changeover.core.database import db
from changeover.core.errors import NotFoundError
from changeover.topics.models import Topic

NOT_FOUND_MESSAGE = "This story is no longer available."


def get_article(article_id: uuid.UUID) -> Article:
    article = db.session.get(Article, article_id)
    if article is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return article


def resolve_cluster(cluster_id: uuid.UUID) -> Cluster:
    """Return the cluster that holds the articles of `cluster_id` after any number of merges."""
    cluster = db.session.get(Cluster, cluster_id)
    while cluster is not None and cluster.merged_into_id is not None:
        cluster = db.session.get(Cluster, cluster.merged_into_id)
    if cluster is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return cluster


def add_article_topic(article: Article, topic: Topic) -> None:
    """Add `topic`, and a player's tour topic, unless `article` already has them."""
    # The row lock keeps two concurrent additions from overwriting each other.
    db.session.refresh(article, ["topic_ids"], with_for_update={"key_share": True})
    added_ids = [topic.id, topic.tour_topic_id] if topic.tour_topic_id else [topic.id]
    article.topic_ids = list(dict.fromkeys([*article.topic_ids, *added_ids]))
    db.session.flush()
