"""The four views of the Scores screen."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, or_, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.scores.enums import IN_PLAY_STATUSES, StartTimeType, TournamentCategory
from changeover.scores.models import Match, Tournament
from changeover.scores.reads.queries import CATEGORY_RANK, MATCH_ORDER, select_matches
from changeover.scores.reads.schemas import (
    ScoreboardQuery,
    ScoreboardSchema,
    ScoreboardView,
    TournamentMatchesSchema,
)
from changeover.scores.rules.match_state import build_date_only_time
from changeover.scores.serializers import serialize_match, serialize_row
from changeover.scores.tournament_status import (
    build_active_condition,
    build_pending_condition,
    serialize_tournaments,
)

MAX_MATCH_COUNT = 1000
MAX_RESULTS_PER_TOURNAMENT = 64
RESULTS_PERIOD = timedelta(days=7)
UPCOMING_PERIOD = timedelta(days=30)


def build_scoreboard(query: ScoreboardQuery) -> ScoreboardSchema:
    local_now = get_current_time().astimezone(ZoneInfo(query.time_zone))
    matches = db.session.scalars(
        select_matches(build_view_condition(query.view, local_now))
        .order_by(CATEGORY_RANK, *MATCH_ORDER)
        .limit(MAX_MATCH_COUNT)
    ).all()
    tournaments = {match.tournament for match in matches}
    if query.view is ScoreboardView.UPCOMING:
        tournaments.update(list_upcoming_tournaments(local_now.date()))
    sorted_tournaments = sorted(tournaments, key=lambda item: build_sort_key(item, query.region))
    return ScoreboardSchema(
        tournaments=group_matches(sorted_tournaments, matches),
        live_count=count_live_matches(),
        active_tournament_ids=list_active_tournament_ids(local_now),
    )


def build_view_condition(view: ScoreboardView, local_now: datetime) -> ColumnElement[bool]:
    match view:
        case ScoreboardView.LIVE:
            return Match.status.in_(IN_PLAY_STATUSES)
        case ScoreboardView.TODAY:
            return Match.status.in_(IN_PLAY_STATUSES) | build_day_condition(local_now)
        case ScoreboardView.UPCOMING:
            is_in_period = Match.start_time < local_now + UPCOMING_PERIOD
            return build_pending_condition(local_now) & is_in_period
        case ScoreboardView.RESULTS:
            return build_results_condition()


def build_day_condition(local_now: datetime) -> ColumnElement[bool]:
    """Match the rows that start or end on the local day."""
    day_start = datetime.combine(local_now.date(), time.min, local_now.tzinfo)
    day_end = day_start + timedelta(days=1)
    is_date_only = Match.start_time_type == StartTimeType.DATE_ONLY
    # A result whose end is unknown has its start time as `finished_at`.
    has_end_time = Match.finished_at != Match.start_time
    return or_(
        is_date_only & (Match.start_time == build_date_only_time(local_now.date())),
        ~is_date_only & (Match.start_time >= day_start) & (Match.start_time < day_end),
        has_end_time & (Match.finished_at >= day_start) & (Match.finished_at < day_end),
    )


def build_results_condition() -> ColumnElement[bool]:
    """The period ends at the latest result, so that the off-season does not empty the view."""
    latest_time = db.session.scalar(select(func.max(Match.finished_at))) or get_current_time()
    rank = func.row_number().over(partition_by=Match.tournament_id, order_by=MATCH_ORDER)
    results = (
        select(Match.id, rank.label("rank"))
        .where(Match.finished_at > latest_time - RESULTS_PERIOD)
        .subquery()
    )
    return Match.id.in_(select(results.c.id).where(results.c.rank <= MAX_RESULTS_PER_TOURNAMENT))


def list_upcoming_tournaments(today: date) -> Sequence[Tournament]:
    is_in_period = Tournament.start_date.between(today, today + UPCOMING_PERIOD)
    return db.session.scalars(select(Tournament).where(is_in_period)).all()


def build_sort_key(tournament: Tournament, region: str) -> tuple[int, bool, date, str]:
    category_rank = list(TournamentCategory).index(tournament.category)
    return category_rank, tournament.country != region, tournament.start_date, tournament.topic_id


def group_matches(
    tournaments: Sequence[Tournament], matches: Sequence[Match]
) -> list[TournamentMatchesSchema]:
    records = defaultdict(list)
    for match in matches:
        records[match.tournament_id].append(serialize_match(match))
    return [
        serialize_row(TournamentMatchesSchema, tournament, matches=records[tournament.id])
        for tournament in serialize_tournaments(tournaments)
    ]


def count_live_matches() -> int:
    query = select(func.count()).where(Match.status.in_(IN_PLAY_STATUSES))
    return db.session.scalars(query).one()


def list_active_tournament_ids(now: datetime) -> Sequence[uuid.UUID]:
    """Most important first, because a socket has a subscription limit."""
    active_ids = select(Match.tournament_id).where(build_active_condition(now))
    query = select(Tournament.id).where(Tournament.id.in_(active_ids))
    return db.session.scalars(query.order_by(CATEGORY_RANK, Tournament.id)).all()
