"""Resolves the player and tournament names of score data to topics, creating missing ones."""

import itertools
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY, array

from changeover.core.database import db
from changeover.core.errors import InvalidInputError
from changeover.core.schemas import MAX_SLUG_LENGTH
from changeover.core.text import build_slug
from changeover.topics.models import Surface, Topic, TopicType
from changeover.topics.names import (
    build_initial_key,
    build_name_key,
    extract_surname,
    list_player_keys,
)
from changeover.topics.service import acquire_topics_lock

TopicsByKey = defaultdict[str, list[Topic]]


@dataclass(frozen=True)
class PlayerReference:
    name: str
    tour_topic_id: str | None = None
    # ISO 3166-1 alpha-2. It is stored on a new topic and never compared: players change country.
    country: str | None = None

    def list_keys(self) -> list[str]:
        return [key for key in (build_name_key(self.name), build_initial_key(self.name)) if key]

    def find_topic(self, topics_by_key: TopicsByKey) -> Topic | None:
        """Match the full name or, if only one player of the tour fits, initial and surname."""
        if players := self.filter_players(topics_by_key[build_name_key(self.name)]):
            return players[0]
        initial_key = build_initial_key(self.name)
        players = self.filter_players(topics_by_key[initial_key]) if initial_key else []
        return players[0] if len(players) == 1 else None

    def filter_players(self, topics: list[Topic]) -> list[Topic]:
        return [
            topic
            for topic in topics
            if topic.type is TopicType.PLAYER
            and (self.tour_topic_id is None or topic.tour_topic_id in (None, self.tour_topic_id))
        ]

    def build_topic(self) -> Topic:
        surname = extract_surname(self.name)
        return Topic(
            type=TopicType.PLAYER,
            name=self.name,
            short_name=surname,
            name_keys=sorted(set(list_player_keys(self.name, surname))),
            country=self.country,
            tour_topic_id=self.tour_topic_id,
            is_in_catalog=False,
        )


@dataclass(frozen=True)
class TournamentReference:
    name: str
    surface: Surface | None = None

    def list_keys(self) -> list[str]:
        return [build_name_key(self.name)]

    def find_topic(self, topics_by_key: TopicsByKey) -> Topic | None:
        topics = topics_by_key[build_name_key(self.name)]
        return next((topic for topic in topics if topic.type is TopicType.TOURNAMENT), None)

    def build_topic(self) -> Topic:
        return Topic(
            type=TopicType.TOURNAMENT,
            name=self.name,
            short_name=self.name,
            name_keys=self.list_keys(),
            surface=self.surface,
            is_in_catalog=False,
        )


Reference = TypeVar("Reference", PlayerReference, TournamentReference)


def resolve_players(references: Iterable[PlayerReference]) -> dict[PlayerReference, Topic]:
    # Full names come first, so that "J. Doe" finds a "Jane Doe" created by the same batch.
    return resolve_references(
        sorted(dict.fromkeys(references), key=lambda player: bool(build_initial_key(player.name)))
    )


def resolve_tournaments(
    references: Iterable[TournamentReference],
) -> dict[TournamentReference, Topic]:
    return resolve_references(list(dict.fromkeys(references)))


def resolve_references(references: Sequence[Reference]) -> dict[Reference, Topic]:
    topics_by_key = load_candidates(references)
    topics = {
        reference: topic
        for reference in references
        if (topic := reference.find_topic(topics_by_key))
    }
    missing_references = [reference for reference in references if reference not in topics]
    return topics | create_topics(missing_references) if missing_references else topics


def create_topics(references: Sequence[Reference]) -> dict[Reference, Topic]:
    acquire_topics_lock()
    # Another transaction may have created some of the topics before it released the lock.
    topics_by_key = load_candidates(references)
    topics = {}
    new_topics = []
    for reference in references:
        topic = reference.find_topic(topics_by_key)
        if topic is None:
            validate_name(reference.name)
            topic = reference.build_topic()
            new_topics.append(topic)
            index_topic(topic, topics_by_key)
        topics[reference] = topic
    assign_unique_ids(new_topics)
    db.session.add_all(new_topics)
    db.session.flush()
    return topics


def validate_name(name: str) -> None:
    if not build_name_key(name):
        raise InvalidInputError(f"name={name!r} must contain a letter or digit", field="name")


def load_candidates(references: Sequence[Reference]) -> TopicsByKey:
    keys = sorted({key for reference in references for key in reference.list_keys()})
    # A join probes the index once per key. An overlap test would compare every row with every key.
    key_column = func.unnest(cast(keys, ARRAY(Text))).column_valued()
    statement = select(Topic).where(Topic.name_keys.contains(array([key_column])))
    topics_by_key: TopicsByKey = defaultdict(list)
    for topic in db.session.scalars(statement.order_by(Topic.sort_order, Topic.id)).unique():
        index_topic(topic, topics_by_key)
    return topics_by_key


def index_topic(topic: Topic, topics_by_key: TopicsByKey) -> None:
    for key in topic.name_keys:
        topics_by_key[key].append(topic)


def assign_unique_ids(topics: Sequence[Topic]) -> None:
    """Give each topic the slug of its name, followed by "-2", "-3", ... if that id is in use."""
    used_ids: set[str] = set()
    for attempt in itertools.count(1):
        proposed_ids = {topic: build_id(topic.name, attempt) for topic in topics if not topic.id}
        if not proposed_ids:
            return
        statement = select(Topic.id).where(Topic.id.in_(proposed_ids.values()))
        used_ids.update(db.session.scalars(statement))
        for topic, topic_id in proposed_ids.items():
            if topic_id not in used_ids:
                topic.id = topic_id
                used_ids.add(topic_id)


def build_id(name: str, attempt: int) -> str:
    suffix = "" if attempt == 1 else f"-{attempt}"
    return build_slug(name)[: MAX_SLUG_LENGTH - len(suffix)].rstrip("-") + suffix
