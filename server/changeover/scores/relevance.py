"""SQL conditions and sort keys that select the matches most relevant to one caller."""

import enum
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, or_

from changeover.articles.content_filter import ContentFilter
from changeover.scores.enums import MatchRound, MatchStatus, TournamentCategory
from changeover.scores.models import Match, Tournament

# A match can start hours late, and a date-only start time is nominal. Past this delay, the match
# is assumed to be one whose result was never reported.
MAX_START_DELAY = timedelta(hours=18)


def build_enum_index(
    column: SQLColumnExpression[enum.StrEnum], enum_class: type[enum.StrEnum]
) -> ColumnElement[int]:
    return case(*((column == member, index) for index, member in enumerate(enum_class)))


# The most important category first, then the latest round. Requires a join with `Tournament`.
PROMINENCE_ORDER = (
    build_enum_index(Tournament.category, TournamentCategory),
    build_enum_index(Match.round, MatchRound).desc(),
)


def build_topic_condition(topic_ids: frozenset[str]) -> ColumnElement[bool]:
    has_any_topic: ColumnElement[bool] = Match.topic_ids.overlap(list(topic_ids))
    return has_any_topic


def build_unblocked_condition(content_filter: ContentFilter) -> ColumnElement[bool]:
    return ~build_topic_condition(content_filter.blocked_topic_ids)


def build_followed_topic_condition(content_filter: ContentFilter) -> ColumnElement[bool]:
    return build_topic_condition(content_filter.followed_topic_ids)


def build_followed_player_condition(content_filter: ContentFilter) -> ColumnElement[bool]:
    """The result is never NULL, even in singles, so that it can also serve as a sort key."""
    columns = [Match.player_a_id, Match.partner_a_id, Match.player_b_id, Match.partner_b_id]
    return or_(*(column.in_(content_filter.followed_topic_ids) for column in columns)).is_(True)


def build_upcoming_condition(now: datetime) -> ColumnElement[bool]:
    return and_(Match.status == MatchStatus.SCHEDULED, Match.start_time >= now - MAX_START_DELAY)
