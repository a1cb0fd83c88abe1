"""The text and lifetime of each notification."""

import enum
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from changeover.core.push import PushPayload
from changeover.notifications.models import NotificationKind, NotificationMessage

LIFETIMES = {
    NotificationKind.START: timedelta(minutes=30),
    NotificationKind.RESULT: timedelta(hours=6),
}


class ResultType(enum.Enum):
    FINISHED = "finished"
    RETIRED = "retired"
    WALKOVER = "walkover"


@dataclass(frozen=True)
class MatchOutcome:
    type: ResultType
    is_side_a_winner: bool
    # The winner's games first, such as "6–4 7–6(5)". Empty for a walkover.
    score: str


@dataclass(frozen=True)
class MatchEvent:
    """A match's result if it has an `outcome`, and otherwise its start."""

    match_id: uuid.UUID
    occurred_at: datetime
    player_ids: list[str]
    # True for a Grand Slam singles semifinal or final.
    is_prominent: bool
    side_a_name: str
    side_b_name: str
    tournament_name: str
    round_name: str
    outcome: MatchOutcome | None = None

    @property
    def kind(self) -> NotificationKind:
        return NotificationKind.START if self.outcome is None else NotificationKind.RESULT

    @property
    def expires_at(self) -> datetime:
        return self.occurred_at + LIFETIMES[self.kind]


def format_title(event: MatchEvent, *, is_spoiler_free: bool) -> str:
    side_a, side_b = event.side_a_name, event.side_b_name
    if event.outcome is None:
        return f"{side_a} v {side_b} has started"
    if is_spoiler_free:
        # Results are often entered with the winner as side A, so the order would reveal it.
        return f"{' v '.join(sorted([side_a, side_b]))}: the result is in"
    winner, loser = (side_a, side_b) if event.outcome.is_side_a_winner else (side_b, side_a)
    if event.outcome.type is ResultType.WALKOVER:
        return f"Walkover for {winner} against {loser}"
    return f"{winner} beat {loser}"


def format_body(event: MatchEvent, *, is_spoiler_free: bool) -> str:
    score = "" if event.outcome is None or is_spoiler_free else format_score(event.outcome)
    return " · ".join(filter(None, [score, event.tournament_name, event.round_name]))


def format_score(outcome: MatchOutcome) -> str:
    return f"{outcome.score} ret.".strip() if outcome.type is ResultType.RETIRED else outcome.score


def build_payload(message: NotificationMessage, *, is_spoiler_free: bool) -> PushPayload:
    return PushPayload(
        title=message.spoiler_free_title if is_spoiler_free else message.title,
        body=message.spoiler_free_body if is_spoiler_free else message.body,
        url=f"changeover://match/{message.match_id}",
        collapse_id=message.match_id.hex,
        expires_at=message.expires_at,
    )
