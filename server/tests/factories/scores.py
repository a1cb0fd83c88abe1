from datetime import timedelta

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.text import build_slug
from changeover.scores.enums import (
    FINAL_STATUSES,
    MatchEventType,
    MatchRound,
    MatchStatus,
    ScoringFormat,
    Side,
    TournamentCategory,
    TournamentTour,
)
from changeover.scores.models import Match, Tournament
from changeover.scores.operator_tokens import create_operator_token
from changeover.scores.rules.match_state import MatchState
from changeover.scores.rules.notation import parse_game_points, parse_score
from changeover.scores.rules.score import Score, SetScore
from changeover.scores.writes.columns import build_column_values
from changeover.topics.models import Surface, Topic, TopicType
from tests.factories.topics import create_topic

SETS_BY_STATUS = {
    MatchStatus.LIVE: (SetScore(2, 1),),
    MatchStatus.SUSPENDED: (SetScore(2, 1),),
    MatchStatus.RETIRED: (SetScore(2, 1),),
    MatchStatus.FINISHED: (SetScore(6, 4), SetScore(6, 3)),
}


def get_or_create_topic(name, topic_type=TopicType.PLAYER):
    return db.session.get(Topic, build_slug(name)) or create_topic(name, topic_type)


def create_tournament(name="Australian Open", **overrides):
    """Create a Grand Slam that is in progress."""
    today = get_current_time().date()
    defaults = {
        "topic_id": overrides.get("topic_id") or get_or_create_topic(name, TopicType.TOURNAMENT).id,
        "tour": TournamentTour.MIXED,
        "category": TournamentCategory.GRAND_SLAM,
        "surface": Surface.HARD,
        "start_date": today - timedelta(days=9),
        "end_date": today + timedelta(days=4),
    }
    return insert_row(Tournament(name=name, **defaults | overrides))


def create_match(
    player_a="Jannik Sinner",
    player_b="Carlos Alcaraz",
    *,
    tournament=None,
    status="scheduled",
    event_type="mens_singles",
    **overrides,
):
    """Create a match with a score that suits `status`; side A wins a result.

    A doubles side is written "Sara Errani / Jasmine Paolini". `overrides` are Match columns.
    """
    now = get_current_time()
    tournament = tournament or db.session.scalar(select(Tournament)) or create_tournament()
    is_final = status in FINAL_STATUSES
    state = MatchState(
        event_type=MatchEventType(event_type),
        round=MatchRound.ROUND_OF_32,
        player_a_ids=tuple(get_or_create_topic(name).id for name in player_a.split(" / ")),
        player_b_ids=tuple(get_or_create_topic(name).id for name in player_b.split(" / ")),
        best_of=3,
        scoring_format=ScoringFormat.STANDARD,
        start_time=now + timedelta(hours=2 if status == MatchStatus.SCHEDULED else -2),
        score=Score(
            status=MatchStatus(status),
            sets=SETS_BY_STATUS.get(status, ()),
            winner=Side.A if is_final else Side.NONE,
        ),
        finished_at=now if is_final else None,
    )
    defaults = {"observed_at": now, "updated_at": now, "version": 1}
    return insert_row(Match(**build_column_values(state, tournament) | defaults | overrides))


def build_score(status, sets, points=None, *, server="none", winner="none"):
    """`sets` and `points` are notation, such as "6-4 2-1" and "30-15"."""
    game_points = parse_game_points(points) if points else None
    return Score(
        MatchStatus(status), parse_score(sets).sets, game_points, Side(server), Side(winner)
    )


def insert_row(row):
    """Reload the row, so that strings and tuples become the columns' own types."""
    db.session.add(row)
    db.session.flush()
    db.session.refresh(row)
    return row


def create_operator_headers(name="test-operator"):
    return {"Authorization": f"Bearer {create_operator_token(name)}"}
