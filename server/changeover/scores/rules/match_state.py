"""The writable fields of a match, as an immutable value."""

from dataclasses import dataclass, field, replace
from datetime import UTC, date, datetime, time
from typing import TypedDict

from changeover.scores.enums import (
    MatchEventType,
    MatchRound,
    ScoringFormat,
    StartTimeType,
    TournamentTour,
)
from changeover.scores.rules.score import Score
from changeover.topics.models import MENS_TOUR_TOPIC_ID, WOMENS_TOUR_TOPIC_ID

PlayerIds = tuple[str, ...]

TOPIC_IDS_BY_TOUR = {
    TournamentTour.MEN: (MENS_TOUR_TOPIC_ID,),
    TournamentTour.WOMEN: (WOMENS_TOUR_TOPIC_ID,),
    TournamentTour.MIXED: (MENS_TOUR_TOPIC_ID, WOMENS_TOUR_TOPIC_ID),
}


@dataclass(frozen=True)
class MatchState:
    event_type: MatchEventType
    round: MatchRound
    player_a_ids: PlayerIds
    player_b_ids: PlayerIds
    best_of: int
    scoring_format: ScoringFormat
    start_time: datetime
    start_time_type: StartTimeType = StartTimeType.EXACT
    score: Score = field(default_factory=Score)
    seed_a: int | None = None
    seed_b: int | None = None
    draw_index: int | None = None
    court: str | None = None
    status_note: str | None = None
    finished_at: datetime | None = None

    @property
    def pairing_key(self) -> str:
        return build_pairing_key(self.player_a_ids, self.player_b_ids)

    def swap_sides(self) -> "MatchState":
        return replace(
            self,
            player_a_ids=self.player_b_ids,
            player_b_ids=self.player_a_ids,
            seed_a=self.seed_b,
            seed_b=self.seed_a,
            score=self.score.swap_sides(),
        )


class MatchChanges(TypedDict, total=False):
    """New values for fields of MatchState. An absent key leaves its field as it is."""

    round: MatchRound
    player_a_ids: PlayerIds
    player_b_ids: PlayerIds
    best_of: int
    scoring_format: ScoringFormat
    start_time: datetime
    start_time_type: StartTimeType
    score: Score
    seed_a: int | None
    seed_b: int | None
    draw_index: int | None
    court: str | None
    status_note: str | None
    finished_at: datetime | None


def build_pairing_key(player_a_ids: PlayerIds, player_b_ids: PlayerIds) -> str:
    return "|".join(sorted("+".join(sorted(ids)) for ids in (player_a_ids, player_b_ids)))


def build_date_only_time(day: date) -> datetime:
    """Return the `start_time` that stands for `day` when the time of day is unknown."""
    return datetime.combine(day, time(12), UTC)
