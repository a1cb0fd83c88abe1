"""Detects a wrong event type, which would duplicate known players under the other tour."""

from collections import defaultdict
from collections.abc import Mapping

from sqlalchemy import select

from changeover.core.database import db
from changeover.core.errors import InvalidInputError
from changeover.scores.writes.match_input import MatchInput
from changeover.topics.models import Topic, TopicType
from changeover.topics.names import build_name_key

TourIdsByNameKey = Mapping[str, set[str | None]]


def load_catalog_tours() -> TourIdsByNameKey:
    query = select(Topic).where(Topic.is_in_catalog, Topic.type == TopicType.PLAYER)
    tour_ids = defaultdict(set)
    for player in db.session.scalars(query):
        for key in player.name_keys:
            tour_ids[key].add(player.tour_topic_id)
    return tour_ids


def check_player_tours(item: MatchInput, catalog_tours: TourIdsByNameKey) -> None:
    for player in item.side_a + item.side_b:
        tour_ids = catalog_tours.get(build_name_key(player.name), {None})
        if player.tour_topic_id and tour_ids.isdisjoint({player.tour_topic_id, None}):
            message = f"event_type={item.event_type}, but {player.name!r} plays on the other tour"
            raise InvalidInputError(message)
