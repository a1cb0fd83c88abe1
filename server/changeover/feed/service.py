"""Pages through the feed: the ranked clusters first, then the older ones by date."""

import itertools
import uuid
from datetime import datetime
from typing import NamedTuple

from pydantic import AwareDatetime, BaseModel, FiniteFloat
from sqlalchemy import ColumnElement, true, tuple_

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article
from changeover.core.dependencies import get_current_time
from changeover.core.pagination import build_page, decode_cursor
from changeover.feed.cards import Card, FeedCriteria
from changeover.feed.chronological import list_cards_by_date
from changeover.feed.ranking import RankKey, rank_cards
from changeover.feed.schemas import FeedPageSchema, FeedQuery, FeedSort
from changeover.feed.scoring import RANKING_PERIOD
from changeover.feed.serialization import serialize_cards
from changeover.feed.window import get_current_window


class FeedCursor(BaseModel):
    ranked_at: AwareDatetime
    score: FiniteFloat | None
    published_at: AwareDatetime
    article_id: uuid.UUID


class FeedRow(NamedTuple):
    card: Card
    score: float | None


def list_feed(query: FeedQuery, content_filter: ContentFilter) -> FeedPageSchema:
    cursor = decode_cursor(query.cursor, FeedCursor)
    ranked_at = cursor.ranked_at if cursor else get_current_time()
    criteria = FeedCriteria(content_filter, ranked_at, query.kind, query.topic_id, query.source_id)
    row_count = query.limit + 1
    if cursor is not None and cursor.score is None:
        position = tuple_(Article.published_at, Article.id)
        rows = list_dated_rows(
            criteria, position < (cursor.published_at, cursor.article_id), row_count
        )
    elif query.sort is FeedSort.LATEST:
        rows = list_dated_rows(criteria, true(), row_count)
    else:
        rows = list_top_rows(criteria, cursor, row_count)
    page = build_page(rows, query.limit, lambda row: build_cursor(row, ranked_at))
    items = serialize_cards([row.card for row in page.items])
    return FeedPageSchema(items=items, next_cursor=page.next_cursor)


def list_top_rows(criteria: FeedCriteria, cursor: FeedCursor | None, limit: int) -> list[FeedRow]:
    window = get_current_window()
    start_time = max(criteria.ranked_at - RANKING_PERIOD, window.start_time)
    cards = rank_cards(window.index.iterate_candidates(criteria), criteria, start_time)
    if cursor is not None and cursor.score is not None:
        last_key = RankKey(-cursor.score, cursor.article_id)
        cards = itertools.dropwhile(lambda card: card.key <= last_key, cards)
    rows = [FeedRow(card, -key.negated_score) for key, card in itertools.islice(cards, limit)]
    if len(rows) < limit:
        rows += list_dated_rows(criteria, Article.published_at < start_time, limit - len(rows))
    return rows


def list_dated_rows(
    criteria: FeedCriteria, condition: ColumnElement[bool], limit: int
) -> list[FeedRow]:
    return [FeedRow(card, None) for card in list_cards_by_date(criteria, condition, limit)]


def build_cursor(row: FeedRow, ranked_at: datetime) -> FeedCursor:
    entry = row.card.newest_entry
    return FeedCursor(
        ranked_at=ranked_at, score=row.score, published_at=entry.published_at, article_id=entry.id
    )
