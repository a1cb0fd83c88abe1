"""Describes a match's start or result to the notifications feature."""

from collections.abc import Sequence
from datetime import datetime

from changeover.notifications.messages import MatchEvent, MatchOutcome, ResultType
from changeover.notifications.queueing import queue_match_notifications
from changeover.scores.enums import FINAL_STATUSES, MatchRound, Side, TournamentCategory
from changeover.scores.models import Match
from changeover.scores.rules.notation import format_sets
from changeover.scores.rules.rounds import ROUND_NAMES
from changeover.topics.models import Topic


def queue_notifications(match: Match, occurred_at: datetime) -> None:
    queue_match_notifications(
        MatchEvent(
            match_id=match.id,
            occurred_at=occurred_at,
            player_ids=[player.id for player in match.players_a + match.players_b],
            is_prominent=is_prominent_match(match),
            side_a_name=join_short_names(match.players_a),
            side_b_name=join_short_names(match.players_b),
            tournament_name=match.tournament.name,
            round_name=ROUND_NAMES[match.round],
            outcome=build_outcome(match) if match.status in FINAL_STATUSES else None,
        )
    )


def is_prominent_match(match: Match) -> bool:
    return (
        match.tournament.category is TournamentCategory.GRAND_SLAM
        and match.event_type.is_singles
        and match.round in (MatchRound.SEMIFINAL, MatchRound.FINAL)
    )


def join_short_names(players: Sequence[Topic]) -> str:
    return " / ".join(player.short_name for player in players)


def build_outcome(match: Match) -> MatchOutcome:
    is_side_a_winner = match.winner is Side.A
    score = match.score if is_side_a_winner else match.score.swap_sides()
    return MatchOutcome(ResultType(match.status.value), is_side_a_winner, format_sets(score.sets))
