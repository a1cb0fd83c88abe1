"""Lists clusters by date, straight from PostgreSQL."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, exists, select, tuple_

from changeover.articles.models import Article, Cluster
from changeover.articles.serialization import SiblingArticle
from changeover.feed.cards import Card, FeedCriteria, build_card
from changeover.feed.cursor import DateKey
from changeover.feed.entries import load_clusters


class DatedCard(NamedTuple):
    key: DateKey
    card: Card


def list_cards_by_date(
    criteria: FeedCriteria, condition: ColumnElement[bool], limit: int
) -> list[DatedCard]:
    """Return the first `limit` cards whose newest article meets `condition`, newest first."""
    has_newer_sibling = exists().where(
        SiblingArticle.cluster_id == Article.cluster_id,
        tuple_(SiblingArticle.published_at, SiblingArticle.id)
        > tuple_(Article.published_at, Article.id),
        criteria.build_condition(SiblingArticle),
    )
    cluster_ids = (
        select(Article.cluster_id)
        .where(condition, criteria.build_condition(Article), ~has_newer_sibling)
        .order_by(Article.published_at.desc(), Article.id.desc())
        .limit(limit)
    )
    clusters = load_clusters(Cluster.id.in_(cluster_ids))
    cards = filter(None, (build_card(entries, criteria) for entries in clusters.values()))
    return sorted(map(attach_date_key, cards), reverse=True)


def attach_date_key(card: Card) -> DatedCard:
    return DatedCard(DateKey(card.newest_entry.published_at, card.newest_entry.id), card)
