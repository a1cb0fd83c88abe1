"""Selects the digest's results and upcoming matches."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, func, or_, select

from changeover.articles.content_filter import ContentFilter
from changeover.core.database import db
from changeover.scores.enums import MatchRound
from changeover.scores.models import Match, Tournament
from changeover.scores.reads.queries import (
    CATEGORY_RANK,
    IS_DOUBLES,
    IS_MAIN_TOUR,
    ROUND_RANK,
    build_player_condition,
    build_topic_condition,
)
from changeover.scores.tournament_status import build_pending_condition

MAX_RESULTS = 12
MAX_UPCOMING_MATCHES = 5
UPCOMING_PERIOD = timedelta(days=3)

LATE_ROUNDS = [MatchRound.QUARTERFINAL, MatchRound.SEMIFINAL, MatchRound.FINAL]
BEST_SEED = func.least(Match.seed_a, Match.seed_b)


def list_results(since: datetime, content_filter: ContentFilter) -> list[Match]:
    condition = Match.finished_at >= since
    return list_relevant_matches(condition, Match.finished_at.desc(), MAX_RESULTS, content_filter)


def list_upcoming_matches(now: datetime, content_filter: ContentFilter) -> list[Match]:
    condition = and_(build_pending_condition(now), Match.start_time <= now + UPCOMING_PERIOD)
    order = Match.start_time.asc()
    return list_relevant_matches(condition, order, MAX_UPCOMING_MATCHES, content_filter)


def list_relevant_matches(
    condition: ColumnElement[bool],
    time_order: ColumnElement[datetime] | ColumnElement[datetime | None],
    limit: int,
    content_filter: ContentFilter,
) -> list[Match]:
    """Return the `limit` most relevant matches that meet `condition`.

    Followed players come first and singles precede doubles. Each group is in `time_order`.
    """
    has_followed_player = build_player_condition(content_filter.followed_topic_ids)
    has_followed_topic = build_topic_condition(content_filter.followed_topic_ids)
    is_late_round = and_(Match.round.in_(LATE_ROUNDS), IS_MAIN_TOUR)
    group_order = (has_followed_player.desc(), IS_DOUBLES)
    match_ids = (
        select(Match.id)
        .join(Tournament)
        .where(condition, ~build_topic_condition(content_filter.blocked_topic_ids))
        .where(or_(has_followed_player, has_followed_topic & BEST_SEED.is_not(None), is_late_round))
        .order_by(*group_order, CATEGORY_RANK)
        .order_by(ROUND_RANK.desc(), BEST_SEED.nulls_last(), time_order, Match.id)
        .limit(limit)
    )
    query = select(Match).where(Match.id.in_(match_ids))
    return list(db.session.scalars(query.order_by(*group_order, time_order, Match.id)))
