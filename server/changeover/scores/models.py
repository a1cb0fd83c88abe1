import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from changeover.core.database import Base
from changeover.scores.column_types import GamePointsType, SetScoresType
from changeover.scores.enums import (
    MatchEventType,
    MatchRound,
    MatchStatus,
    ScoringFormat,
    Side,
    StartTimeType,
    TournamentCategory,
    TournamentTour,
)
from changeover.scores.rules.score import GamePoints, Score, SetScore
from changeover.topics.models import Surface, Topic


class Tournament(Base):
    """One edition of the tournament that `topic_id` names."""

    __tablename__ = "tournaments"
    __table_args__ = (UniqueConstraint("topic_id", "start_date"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id"))
    name: Mapped[str]
    tour: Mapped[TournamentTour]
    category: Mapped[TournamentCategory]
    surface: Mapped[Surface]
    city: Mapped[str | None]
    # ISO 3166-1 alpha-2.
    country: Mapped[str | None]
    start_date: Mapped[date] = mapped_column(index=True)
    end_date: Mapped[date]


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (
        # `pairing_key` is first, so that this index also serves head-to-head queries.
        UniqueConstraint("pairing_key", "tournament_id", "event_type", "round"),
        Index(None, "tournament_id", "event_type"),
        Index(None, "status", "start_time"),
        Index(None, "topic_ids", postgresql_using="gin"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    tournament_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("tournaments.id"))
    event_type: Mapped[MatchEventType]
    round: Mapped[MatchRound]
    draw_index: Mapped[int | None]
    best_of: Mapped[int]
    scoring_format: Mapped[ScoringFormat]
    court: Mapped[str | None]

    player_a_id: Mapped[str] = mapped_column(ForeignKey("topics.id"))
    partner_a_id: Mapped[str | None] = mapped_column(ForeignKey("topics.id"))
    seed_a: Mapped[int | None]
    player_b_id: Mapped[str] = mapped_column(ForeignKey("topics.id"))
    partner_b_id: Mapped[str | None] = mapped_column(ForeignKey("topics.id"))
    seed_b: Mapped[int | None]
    # Equal for the same opponents in any order.
    pairing_key: Mapped[str]
    # The topics of the players, the tournament and the tours.
    topic_ids: Mapped[list[str]]

    status: Mapped[MatchStatus]
    status_note: Mapped[str | None]
    sets: Mapped[tuple[SetScore, ...]] = mapped_column(SetScoresType)
    game_points: Mapped[GamePoints | None] = mapped_column(GamePointsType)
    server: Mapped[Side]
    winner: Mapped[Side]

    start_time: Mapped[datetime] = mapped_column(index=True)
    start_time_type: Mapped[StartTimeType]
    # Set exactly when `status` is one of FINAL_STATUSES.
    finished_at: Mapped[datetime | None] = mapped_column(index=True)
    # When the operator saw this state. A batch with an earlier time is stale.
    observed_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    version: Mapped[int]

    # Every response shows these, so one query loads them with the match.
    tournament: Mapped[Tournament] = relationship(lazy="joined")
    player_a: Mapped[Topic] = relationship(foreign_keys=player_a_id, lazy="joined")
    partner_a: Mapped[Topic | None] = relationship(foreign_keys=partner_a_id, lazy="joined")
    player_b: Mapped[Topic] = relationship(foreign_keys=player_b_id, lazy="joined")
    partner_b: Mapped[Topic | None] = relationship(foreign_keys=partner_b_id, lazy="joined")

    @property
    def players_a(self) -> list[Topic]:
        return [player for player in (self.player_a, self.partner_a) if player]

    @property
    def players_b(self) -> list[Topic]:
        return [player for player in (self.player_b, self.partner_b) if player]

    @property
    def score(self) -> Score:
        return Score(self.status, self.sets, self.game_points, self.server, self.winner)


class OperatorToken(Base):
    __tablename__ = "operator_tokens"

    name: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
