"""The matches on the page of a player or a tournament."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, func, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import NotFoundError
from changeover.scores.enums import FINAL_STATUSES, IN_PLAY_STATUSES
from changeover.scores.models import Match, Tournament
from changeover.scores.reads.draws import list_draw_event_types
from changeover.scores.reads.queries import MATCH_ORDER, select_matches
from changeover.scores.reads.schemas import CurrentEditionSchema, PlayerMatchesSchema
from changeover.scores.reads.scoreboard import group_matches
from changeover.scores.serializers import serialize_match
from changeover.scores.tournament_status import build_unfinished_condition
from changeover.topics.models import TopicType
from changeover.topics.service import get_topic

PLAYER_RESULT_COUNT = 10
MAX_EDITION_UNFINISHED_COUNT = 256
MAX_EDITION_RESULT_COUNT = 128
# The next edition replaces the last one this long before it starts.
EDITION_LEAD_TIME = timedelta(days=14)


def get_player_matches(topic_id: str) -> PlayerMatchesSchema:
    if get_topic(topic_id).type is not TopicType.PLAYER:
        raise NotFoundError("We couldn’t find that player.")
    has_player = Match.topic_ids.contains([topic_id])
    unfinished = list_matches(has_player & build_unfinished_condition(get_current_time()), 1)
    results = list_matches(has_player & Match.status.in_(FINAL_STATUSES), PLAYER_RESULT_COUNT)
    return PlayerMatchesSchema(
        current_match=serialize_match(unfinished[0]) if unfinished else None,
        recent_results=[serialize_match(match) for match in results],
    )


def get_current_edition(topic_id: str) -> CurrentEditionSchema:
    edition = find_current_edition(get_topic(topic_id).id)
    if edition is None:
        return CurrentEditionSchema(tournament=None, draw_event_types=[])
    is_in_edition = Match.tournament_id == edition.id
    is_unfinished = build_unfinished_condition(get_current_time())
    matches = [
        *list_matches(is_in_edition & is_unfinished, MAX_EDITION_UNFINISHED_COUNT),
        *list_matches(is_in_edition & Match.status.in_(FINAL_STATUSES), MAX_EDITION_RESULT_COUNT),
    ]
    return CurrentEditionSchema(
        tournament=group_matches([edition], matches)[0],
        draw_event_types=list_draw_event_types(edition.id),
    )


def find_current_edition(topic_id: str) -> Tournament | None:
    """Prefer an edition in play, then the nearest one. A distant future edition comes last."""
    today = get_current_time().date()
    in_play_ids = select(Match.tournament_id).where(Match.status.in_(IN_PLAY_STATUSES))
    return db.session.scalar(
        select(Tournament)
        .where(Tournament.topic_id == topic_id)
        .order_by(
            Tournament.id.not_in(in_play_ids),
            Tournament.start_date > today + EDITION_LEAD_TIME,
            func.greatest(Tournament.start_date - today, today - Tournament.end_date),
            Tournament.start_date,
        )
        .limit(1)
    )


def list_matches(condition: ColumnElement[bool], limit: int) -> Sequence[Match]:
    return db.session.scalars(select_matches(condition).order_by(*MATCH_ORDER).limit(limit)).all()
