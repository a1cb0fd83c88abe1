import enum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base

MENS_TOUR_TOPIC_ID = "mens-tour"
WOMENS_TOUR_TOPIC_ID = "womens-tour"


class TopicType(enum.StrEnum):
    PLAYER = "player"
    TOURNAMENT = "tournament"
    TOUR = "tour"
    THEME = "theme"


class Surface(enum.StrEnum):
    HARD = "hard"
    CLAY = "clay"
    GRASS = "grass"
    INDOOR = "indoor"


class Topic(Base):
    __tablename__ = "topics"

    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[TopicType]
    name: Mapped[str]
    # A player's surname; equal to `name` for other types.
    short_name: Mapped[str]
    aliases: Mapped[list[str]] = mapped_column(default=list)
    # ISO 3166-1 alpha-2.
    country: Mapped[str | None]
    surface: Mapped[Surface | None]
    tour_topic_id: Mapped[str | None] = mapped_column(ForeignKey("topics.id"))
    # Orders topics of one type, lowest first and null last.
    sort_order: Mapped[int | None]
    # False for a topic that the scores store created; such a player matches by full name only.
    is_in_catalog: Mapped[bool] = mapped_column(default=True)
