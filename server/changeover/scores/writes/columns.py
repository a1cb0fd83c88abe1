"""Converts between MatchState and the columns of Match."""

from dataclasses import fields

from changeover.scores.models import Match, Tournament
from changeover.scores.rules.match_state import TOPIC_IDS_BY_TOUR, MatchState, PlayerIds

# The fields of MatchState that are stored in a column of the same name.
COLUMN_FIELD_NAMES = [field.name for field in fields(MatchState) if field.name in Match.__table__.c]


def read_match_state(match: Match) -> MatchState:
    return MatchState(
        **{name: getattr(match, name) for name in COLUMN_FIELD_NAMES},
        player_a_ids=tuple(filter(None, (match.player_a_id, match.partner_a_id))),
        player_b_ids=tuple(filter(None, (match.player_b_id, match.partner_b_id))),
        score=match.score,
    )


def build_column_values(state: MatchState, tournament: Tournament) -> dict[str, object]:
    player_ids = state.player_a_ids + state.player_b_ids
    return {
        **{name: getattr(state, name) for name in COLUMN_FIELD_NAMES},
        **vars(state.score),
        "tournament_id": tournament.id,
        "player_a_id": state.player_a_ids[0],
        "partner_a_id": get_partner_id(state.player_a_ids),
        "player_b_id": state.player_b_ids[0],
        "partner_b_id": get_partner_id(state.player_b_ids),
        "pairing_key": state.pairing_key,
        "topic_ids": [*player_ids, tournament.topic_id, *TOPIC_IDS_BY_TOUR[state.event_type.tour]],
    }


def get_partner_id(player_ids: PlayerIds) -> str | None:
    return player_ids[1] if len(player_ids) > 1 else None
