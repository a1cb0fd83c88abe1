"""Builds response records from loaded rows, without a query."""

from collections.abc import Sequence
from typing import TypeVar

from changeover.core.schemas import ResponseSchema
from changeover.scores.models import Match
from changeover.scores.rules.formats import RULES_BY_FORMAT
from changeover.scores.rules.labels import find_point_label, list_set_winners
from changeover.scores.schemas import MatchPlayerSchema, MatchSchema, MatchSideSchema
from changeover.topics.models import Topic

Schema = TypeVar("Schema", bound=ResponseSchema)


def serialize_row(schema_class: type[Schema], row: object, **computed_fields: object) -> Schema:
    """Read each field that is not in `computed_fields` from the attribute of `row`."""
    names = schema_class.model_fields.keys() - computed_fields.keys()
    return schema_class(**{name: getattr(row, name) for name in names}, **computed_fields)


def serialize_match(match: Match) -> MatchSchema:
    score = match.score
    rules = RULES_BY_FORMAT[match.scoring_format]
    return serialize_row(
        MatchSchema,
        match,
        player_a=join_player_names(match.players_a),
        player_b=join_player_names(match.players_b),
        side_a=serialize_side(match.players_a, match.seed_a),
        side_b=serialize_side(match.players_b, match.seed_b),
        set_winners=list_set_winners(score, match.best_of, rules),
        point_label=find_point_label(score, match.best_of, rules),
    )


def serialize_side(players: Sequence[Topic], seed: int | None) -> MatchSideSchema:
    return MatchSideSchema(
        players=[serialize_row(MatchPlayerSchema, topic, topic_id=topic.id) for topic in players],
        seed=seed,
    )


def join_player_names(players: Sequence[Topic]) -> str:
    return " / ".join(player.name for player in players)
