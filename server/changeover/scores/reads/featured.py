"""The strip of live and next matches at the top of Home."""

from collections.abc import Sequence
from datetime import timedelta

from changeover.articles.content_filter import ContentFilter
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.scores.enums import IN_PLAY_STATUSES, MatchStatus
from changeover.scores.models import Match
from changeover.scores.reads.queries import (
    CATEGORY_RANK,
    IS_DOUBLES,
    IS_MAIN_TOUR,
    MATCH_ORDER,
    STATUS_RANK,
    build_player_condition,
    build_topic_condition,
    select_matches,
)
from changeover.scores.tournament_status import build_active_condition

FEATURED_MATCH_COUNT = 10
IMMINENT_PERIOD = timedelta(hours=1)


def list_featured_matches(content_filter: ContentFilter) -> Sequence[Match]:
    now = get_current_time()
    is_current = Match.status.in_(IN_PLAY_STATUSES) | (Match.start_time <= now + IMMINENT_PERIOD)
    is_live_tour_singles = (Match.status == MatchStatus.LIVE) & IS_MAIN_TOUR & ~IS_DOUBLES
    has_followed_player = build_player_condition(content_filter.followed_topic_ids)
    has_followed_topic = build_topic_condition(content_filter.followed_topic_ids)
    has_blocked_topic = build_topic_condition(content_filter.blocked_topic_ids)
    return db.session.scalars(
        select_matches(build_active_condition(now), ~has_blocked_topic)
        .order_by((has_followed_player & is_current).desc(), is_live_tour_singles.desc())
        .order_by(has_followed_player.desc(), STATUS_RANK, has_followed_topic.desc())
        .order_by(CATEGORY_RANK, *MATCH_ORDER)
        .limit(FEATURED_MATCH_COUNT)
    ).all()
