"""Pages through the feed: the ranked clusters first, then the older ones by date."""

import itertools
from collections.abc import Sequence

from sqlalchemy import true, tuple_

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import Article
from changeover.core.dependencies import get_current_time
from changeover.core.pagination import build_page, decode_cursor
from changeover.feed.cards import FeedCriteria
from changeover.feed.chronological import DatedCard, list_cards_by_date
from changeover.feed.cursor import DateKey, FeedCursor, RankKey
from changeover.feed.diversity import diversify_cards
from changeover.feed.ranking import RankedCard, rank_cards
from changeover.feed.schemas import FeedPageSchema, FeedQuery, FeedSort
from changeover.feed.scoring import RANKING_PERIOD
from changeover.feed.serialization import serialize_cards
from changeover.feed.window import get_current_window

FeedRow = RankedCard | DatedCard


def list_feed(query: FeedQuery, content_filter: ContentFilter) -> FeedPageSchema:
    cursor = decode_cursor(query.cursor, FeedCursor)
    ranked_at = cursor.ranked_at if cursor else get_current_time()
    criteria = FeedCriteria(content_filter, ranked_at, query.kind, query.topic_id, query.source_id)
    rows = list_rows(criteria, query.sort, cursor.last_key if cursor else None, query.limit + 1)
    page = build_page(
        rows, query.limit, lambda row: FeedCursor(ranked_at=ranked_at, last_key=row.key)
    )
    items = serialize_cards([row.card for row in page.items])
    return FeedPageSchema(items=items, next_cursor=page.next_cursor)


def list_rows(
    criteria: FeedCriteria, sort: FeedSort, last_key: RankKey | DateKey | None, limit: int
) -> Sequence[FeedRow]:
    if criteria.is_scope_blocked:
        return []
    if isinstance(last_key, DateKey):
        is_after_cursor = tuple_(Article.published_at, Article.id) < last_key
        return list_cards_by_date(criteria, is_after_cursor, limit)
    if sort is FeedSort.LATEST:
        return list_cards_by_date(criteria, true(), limit)
    return list_top_rows(criteria, last_key, limit)


def list_top_rows(criteria: FeedCriteria, last_key: RankKey | None, limit: int) -> list[FeedRow]:
    window = get_current_window()
    # A cursor can outlive the window. The clusters that have left it then follow by date.
    start_time = max(criteria.ranked_at - RANKING_PERIOD, window.start_time)
    cards = rank_cards(window.index.iterate_candidates(criteria), criteria, start_time)
    if criteria.source_id is None:
        cards = diversify_cards(cards, criteria)
    if last_key is not None:
        cards = itertools.dropwhile(lambda card: card.key <= last_key, cards)
    rows: list[FeedRow] = list(itertools.islice(cards, limit))
    if len(rows) < limit:
        rows += list_cards_by_date(criteria, Article.published_at < start_time, limit - len(rows))
    return rows
