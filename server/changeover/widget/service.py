from datetime import datetime

from sqlalchemy import case

from changeover.articles.content_filter import ContentFilter
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.feed.schemas import FeedQuery
from changeover.feed.service import list_feed
from changeover.scores.enums import IN_PLAY_STATUSES
from changeover.scores.models import Match
from changeover.scores.reads.queries import (
    CATEGORY_RANK,
    MATCH_ORDER,
    STATUS_RANK,
    build_player_condition,
    build_topic_condition,
    select_matches,
)
from changeover.scores.schemas import MatchSchema
from changeover.scores.serializers import serialize_match
from changeover.scores.tournament_status import build_unfinished_condition
from changeover.widget.formatting import format_headline, format_match, remove_score
from changeover.widget.schemas import WidgetSchema

HEADLINE_COUNT = 2


def build_widget(content_filter: ContentFilter, *, is_spoiler_free: bool) -> WidgetSchema:
    now = get_current_time()
    match = find_followed_match(content_filter, now)
    if match is not None and is_spoiler_free:
        match = remove_score(match)
    articles = list_feed(FeedQuery(limit=HEADLINE_COUNT), content_filter).items
    return WidgetSchema(
        updated_at=match.updated_at if match is not None and match.sets else now,
        match=format_match(match, now) if match is not None else None,
        headlines=[format_headline(article) for article in articles],
    )


def find_followed_match(content_filter: ContentFilter, now: datetime) -> MatchSchema | None:
    """Prefer live to suspended to scheduled, then a followed player to another followed topic."""
    has_followed_player = build_player_condition(content_filter.followed_topic_ids)
    in_play_category_rank = case((Match.status.in_(IN_PLAY_STATUSES), CATEGORY_RANK))
    match = db.session.scalar(
        select_matches(
            build_unfinished_condition(now),
            build_topic_condition(content_filter.followed_topic_ids),
            ~build_topic_condition(content_filter.blocked_topic_ids),
        )
        .order_by(STATUS_RANK, has_followed_player.desc(), in_play_category_rank, *MATCH_ORDER)
        .limit(1)
    )
    return serialize_match(match) if match is not None else None
