"""Reads the catalog's CSV files. A topic's row number in its file is its sort order."""

import csv
from pathlib import Path

from changeover.core.text import build_slug
from changeover.sources.models import Source, SourceKind
from changeover.topics.models import Surface, Topic, TopicType

DATA_DIRECTORY = Path(__file__).parent / "data"
TOPIC_FILE_NAMES = {
    # Tours come first, because other topics refer to them.
    TopicType.TOUR: "tours.csv",
    TopicType.PLAYER: "players.csv",
    TopicType.TOURNAMENT: "tournaments.csv",
    TopicType.THEME: "themes.csv",
}
ALIAS_SEPARATOR = "|"


def read_topics() -> list[Topic]:
    return [
        parse_topic(row, topic_type, sort_order)
        for topic_type, file_name in TOPIC_FILE_NAMES.items()
        for sort_order, row in enumerate(read_rows(file_name), start=1)
    ]


def read_sources() -> list[Source]:
    return [
        Source(
            id=build_slug(row["name"]),
            name=row["name"],
            kind=SourceKind(row["kind"]),
            feed_url=row["feed_url"],
            active=row["active"] == "true",
        )
        for row in read_rows("sources.csv")
    ]


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def parse_topic(row: dict[str, str], topic_type: TopicType, sort_order: int) -> Topic:
    return Topic(
        id=row.get("id") or build_slug(row["name"]),
        type=topic_type,
        name=row["name"],
        short_name=row.get("short_name") or row["name"],
        aliases=row["aliases"].split(ALIAS_SEPARATOR) if row["aliases"] else [],
        country=row.get("country") or None,
        surface=Surface(row["surface"]) if row.get("surface") else None,
        tour_topic_id=row.get("tour_topic_id") or None,
        sort_order=sort_order,
        is_in_catalog=True,
    )
