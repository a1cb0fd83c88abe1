from collections.abc import Iterable

from changeover.scores.enums import MatchEventType
from changeover.scores.rules.match_state import TOPIC_IDS_BY_TOUR, PlayerIds
from changeover.topics.resolution import PlayerReference, resolve_players

SideReference = tuple[PlayerReference, ...]


def build_player_reference(
    name: str, country: str | None, event_type: MatchEventType
) -> PlayerReference:
    """A mixed event does not tell which tour the player belongs to."""
    tour_topic_ids = TOPIC_IDS_BY_TOUR[event_type.tour]
    return PlayerReference(name, tour_topic_ids[0] if len(tour_topic_ids) == 1 else None, country)


def resolve_sides(sides: Iterable[SideReference]) -> dict[SideReference, PlayerIds]:
    """Return the topic ids of each side, creating a topic for an unknown player."""
    unique_sides = dict.fromkeys(sides)
    topics = resolve_players(player for side in unique_sides for player in side)
    return {side: tuple(topics[player].id for player in side) for side in unique_sides}
