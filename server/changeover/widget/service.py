from datetime import datetime

from sqlalchemy import case, or_, select

from changeover.articles.content_filter import ContentFilter
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.feed.schemas import FeedQuery
from changeover.feed.service import list_feed
from changeover.scores.enums import IN_PLAY_STATUSES, MatchStatus
from changeover.scores.models import Match, Tournament
from changeover.scores.relevance import (
    PROMINENCE_ORDER,
    build_followed_player_condition,
    build_followed_topic_condition,
    build_unblocked_condition,
    build_upcoming_condition,
)
from changeover.scores.schemas import MatchSchema
from changeover.scores.serializers import serialize_match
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
    is_scheduled = Match.status == MatchStatus.SCHEDULED
    match_id = (
        select(Match.id)
        .join(Tournament)
        .where(or_(Match.status.in_(IN_PLAY_STATUSES), build_upcoming_condition(now)))
        .where(build_followed_topic_condition(content_filter))
        .where(build_unblocked_condition(content_filter))
        .order_by(is_scheduled, Match.status != MatchStatus.LIVE)
        .order_by(build_followed_player_condition(content_filter).desc())
        .order_by(case((is_scheduled, Match.start_time)), *PROMINENCE_ORDER, Match.id)
        .limit(1)
    )
    match = db.session.scalar(select(Match).where(Match.id == match_id.scalar_subquery()))
    return serialize_match(match) if match is not None else None
