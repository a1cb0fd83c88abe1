"""A card is one cluster as one request sees it."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article, ArticleKind
from changeover.feed.entries import ArticleEntry, ClusterEntries


@dataclass(frozen=True)
class FeedCriteria:
    """Visible articles count toward a card's badge; only those in scope can be shown on it."""

    content_filter: ContentFilter
    ranked_at: datetime
    kind: ArticleKind | None = None
    topic_id: str | None = None
    source_id: str | None = None

    @property
    def is_scope_blocked(self) -> bool:
        return (
            self.topic_id in self.content_filter.blocked_topic_ids
            or self.source_id in self.content_filter.blocked_source_ids
        )

    def is_visible(self, entry: ArticleEntry) -> bool:
        if entry.ingested_at > self.ranked_at:
            return False
        return self.content_filter.is_unblocked(entry.source_id, entry.topic_ids)

    def is_in_scope(self, entry: ArticleEntry) -> bool:
        return (
            (self.kind is None or self.kind is entry.kind)
            and (self.topic_id is None or self.topic_id in entry.topic_ids)
            and (self.source_id is None or self.source_id == entry.source_id)
        )

    def build_condition(self, article: type[Article]) -> ColumnElement[bool]:
        """Return `is_visible` and `is_in_scope` as SQL, for the model or an alias of it."""
        conditions = [
            article.ingested_at <= self.ranked_at,
            self.content_filter.build_unblocked_condition(article),
        ]
        if self.kind is not None:
            conditions.append(article.kind == self.kind)
        if self.topic_id is not None:
            conditions.append(article.topic_ids.contains([self.topic_id]))
        if self.source_id is not None:
            conditions.append(article.source_id == self.source_id)
        return and_(*conditions)


@dataclass(slots=True)
class Card:
    visible_entries: ClusterEntries
    scoped_entries: ClusterEntries

    @property
    def newest_entry(self) -> ArticleEntry:
        return self.scoped_entries[0]

    @property
    def article_count(self) -> int:
        return len(self.visible_entries)

    @property
    def source_count(self) -> int:
        return len({entry.source_id for entry in self.visible_entries})


def build_card(entries: ClusterEntries, criteria: FeedCriteria) -> Card | None:
    """Return None when `criteria` leaves the cluster no article to show."""
    visible_entries = list(filter(criteria.is_visible, entries))
    scoped_entries = list(filter(criteria.is_in_scope, visible_entries))
    return Card(visible_entries, scoped_entries) if scoped_entries else None
