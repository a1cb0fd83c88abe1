"""The conditions and sort orders that match lists share."""

import enum
from collections.abc import Collection, Iterable

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, func, or_, select
from sqlalchemy.orm import contains_eager

from changeover.scores.enums import (
    IN_PLAY_STATUSES,
    MatchRound,
    MatchStatus,
    TournamentCategory,
)
from changeover.scores.models import Match, Tournament


def build_rank(
    column: SQLColumnExpression[str], values: Iterable[enum.StrEnum]
) -> ColumnElement[int]:
    """Return the index of the column's value in `values`, or NULL, which sorts last."""
    return case({item.value: index for index, item in enumerate(values)}, value=column)


ROUND_RANK = build_rank(Match.round, MatchRound)
STATUS_RANK = build_rank(Match.status, [*IN_PLAY_STATUSES, MatchStatus.SCHEDULED])
CATEGORY_RANK = build_rank(Tournament.category, TournamentCategory)
IS_DOUBLES = Match.partner_a_id.is_not(None)
IS_MAIN_TOUR = Tournament.category.not_in(
    [TournamentCategory.CHALLENGER, TournamentCategory.ITF, TournamentCategory.OTHER]
)
# In play, then scheduled (soonest first), then results (newest first). Ties go to singles,
# later rounds and better seeds.
MATCH_ORDER = (
    STATUS_RANK,
    case((Match.status == MatchStatus.SCHEDULED, Match.start_time)),
    Match.finished_at.desc(),
    IS_DOUBLES,
    ROUND_RANK.desc(),
    func.least(Match.seed_a, Match.seed_b),
    Match.id,
)


def select_matches(*conditions: ColumnElement[bool]) -> Select[Match]:
    """Join the tournament, so that conditions and sort orders can use its columns."""
    query = select(Match).join(Match.tournament).options(contains_eager(Match.tournament))
    return query.where(*conditions)


def build_player_condition(topic_ids: Collection[str]) -> ColumnElement[bool]:
    """Match the rows in which one of `topic_ids` plays."""
    players = [Match.player_a_id, Match.partner_a_id, Match.player_b_id, Match.partner_b_id]
    # IS TRUE, because a null partner would otherwise make the result NULL instead of false.
    return or_(*(player.in_(topic_ids) for player in players)).is_(True)


def build_topic_condition(topic_ids: Collection[str]) -> ColumnElement[bool]:
    """Match the rows that have one of `topic_ids` as a player, tournament or tour."""
    has_topic: ColumnElement[bool] = Match.topic_ids.overlap(list(topic_ids))
    return has_topic
