import enum

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base
from changeover.core.text import normalize_text
from changeover.topics.names import build_name_key, list_player_keys, split_name

MENS_TOUR_TOPIC_ID = "mens-tour"
WOMENS_TOUR_TOPIC_ID = "womens-tour"
BETTING_TOPIC_ID = "betting"
LAST_SORT_ORDER = 1_000_000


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


def build_name_keys(context: DefaultExecutionContext) -> list[str]:
    row = context.current_parameters or {}
    names = [row["name"], *row["aliases"]]
    if row["type"] == TopicType.PLAYER:
        return sorted({key for name in names for key in list_player_keys(name, row["short_name"])})
    return sorted({build_name_key(name) for name in names})


def build_search_text(context: DefaultExecutionContext) -> str:
    """Join the names, with an apostrophe both as a space and omitted ("o connell", "oconnell")."""
    row = context.current_parameters or {}
    names = [row["name"], *row["aliases"]]
    spellings = {normalize_text(name) for name in names}
    spellings |= {" ".join(split_name(name)) for name in names}
    return " ".join(sorted(spellings))


class Topic(Base):
    __tablename__ = "topics"
    __table_args__ = (
        Index(None, "sort_order", "id"),
        Index(None, "type", "sort_order", "id"),
        # Finds an article's tournament among its topics.
        Index(None, "id", "surface", postgresql_where="surface IS NOT NULL"),
        # Without fastupdate, a lookup of many keys has no pending list to scan for each key.
        Index(None, "name_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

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
    # Orders topics of one type, lowest first.
    sort_order: Mapped[int] = mapped_column(default=LAST_SORT_ORDER)
    # False for a topic that the scores store created; such a player matches by full name only.
    is_in_catalog: Mapped[bool] = mapped_column(default=True)
    # Every write takes a new value, so the maximum identifies the state of the whole table.
    revision: Mapped[int] = mapped_column(BigInteger, Identity(), index=True)

    name_keys: Mapped[list[str]] = mapped_column(default=build_name_keys)
    search_text: Mapped[str] = mapped_column(default=build_search_text, deferred=True)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("to_tsvector('simple', search_text)", persisted=True), deferred=True
    )
