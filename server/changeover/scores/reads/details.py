"""A match with its context. The context omits the match itself, so it reveals no result."""

import uuid

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, tuple_

from changeover.articles.content_filter import ContentFilter
from changeover.articles.related import list_related_articles
from changeover.core.coalescing import coalesce_read
from changeover.core.database import db
from changeover.core.errors import NotFoundError
from changeover.scores.enums import MatchRound, MatchStatus, Side
from changeover.scores.models import Match, Tournament
from changeover.scores.reads.queries import ROUND_RANK, select_matches
from changeover.scores.reads.schemas import HeadToHeadSchema, MatchDetailSchema, RecentResultSchema
from changeover.scores.serializers import join_player_names, serialize_match
from changeover.topics.models import Topic

RECENT_RESULT_COUNT = 5
# By the tours' convention, a walkover is neither a win nor a loss.
PLAYED_STATUSES = (MatchStatus.FINISHED, MatchStatus.RETIRED)
# Imported results often share their tournament's date, so the round precedes the start time.
CHRONOLOGICAL_KEY = (Tournament.start_date, ROUND_RANK, Match.start_time)


def get_match_detail(match_id: uuid.UUID, content_filter: ContentFilter) -> MatchDetailSchema:
    detail = coalesce_read(("match", match_id), lambda: load_detail_without_articles(match_id))
    related_articles = list_related_articles(
        [player.topic_id for player in detail.match.side_a.players],
        [player.topic_id for player in detail.match.side_b.players],
        detail.match.start_time,
        content_filter,
    )
    return detail.model_copy(update={"related_articles": related_articles})


def load_detail_without_articles(match_id: uuid.UUID) -> MatchDetailSchema:
    match = db.session.get(Match, match_id)
    if match is None:
        raise NotFoundError("This match is no longer on the schedule.")
    return MatchDetailSchema(
        match=serialize_match(match),
        head_to_head=build_head_to_head(match),
        recent_results_a=list_recent_results(match, match.players_a),
        recent_results_b=list_recent_results(match, match.players_b),
        related_articles=[],
    )


def select_earlier_results(match: Match) -> Select[Match]:
    """Select the played matches before `match`, newest first."""
    match_key = (match.tournament.start_date, list(MatchRound).index(match.round), match.start_time)
    return select_matches(
        Match.status.in_(PLAYED_STATUSES), tuple_(*CHRONOLOGICAL_KEY) < match_key
    ).order_by(*(column.desc() for column in CHRONOLOGICAL_KEY))


def is_winner(match: Match, player: Topic) -> bool:
    return player in (match.players_a if match.winner is Side.A else match.players_b)


def build_head_to_head(match: Match) -> HeadToHeadSchema | None:
    query = select_earlier_results(match).where(Match.pairing_key == match.pairing_key)
    results = db.session.scalars(query).all()
    if not results:
        return None
    return HeadToHeadSchema(
        win_count_a=sum(is_winner(result, match.player_a) for result in results),
        win_count_b=sum(is_winner(result, match.player_b) for result in results),
        since=results[-1].start_time.date(),
    )


def list_recent_results(match: Match, players: list[Topic]) -> list[RecentResultSchema]:
    """List the singles results of one player, or the results of a pair as a team."""
    player_ids = [player.id for player in players]
    query = select_earlier_results(match).where(
        # Implied by the side conditions, but only this one has an index.
        Match.topic_ids.contains(player_ids),
        build_side_condition(Match.player_a_id, Match.partner_a_id, player_ids)
        | build_side_condition(Match.player_b_id, Match.partner_b_id, player_ids),
    )
    results = db.session.scalars(query.limit(RECENT_RESULT_COUNT))
    return [serialize_result(result, players[0]) for result in results]


def build_side_condition(
    player_column: SQLColumnExpression[str],
    partner_column: SQLColumnExpression[str | None],
    player_ids: list[str],
) -> ColumnElement[bool]:
    if len(player_ids) == 1:
        return player_column.in_(player_ids) & partner_column.is_(None)
    return player_column.in_(player_ids) & partner_column.in_(player_ids)


def serialize_result(match: Match, player: Topic) -> RecentResultSchema:
    opponents = match.players_b if player in match.players_a else match.players_a
    return RecentResultSchema(
        match_id=match.id,
        is_win=is_winner(match, player),
        opponent_name=join_player_names(opponents),
    )
