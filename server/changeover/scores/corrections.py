"""Repairs an operator's mistake in a match of any status."""

import logging
import uuid
from dataclasses import replace

from changeover.scores.enums import MatchStatus, Side
from changeover.scores.operator_api.matches import build_changed_state, lock_match_for_changes
from changeover.scores.operator_api.schemas import MatchChangesRequest
from changeover.scores.rules.score import Score
from changeover.scores.serializers import serialize_match
from changeover.scores.writes.store import save_match

logger = logging.getLogger(__name__)


def correct_match(match_id: uuid.UUID, body: MatchChangesRequest) -> list[str]:
    """Apply `body` without a notification. Log and return a description of each changed field."""
    match = lock_match_for_changes(match_id, body)
    old_values = serialize_match(match).model_dump(mode="json", by_alias=True)
    state = build_changed_state(match, body, get_base_score(match.score, body.status))
    match = save_match(match, state, should_notify=False)
    changes = [
        f"{field}: {old_values[field]!r} -> {value!r}"
        for field, value in serialize_match(match).model_dump(mode="json", by_alias=True).items()
        if value != old_values[field]
    ]
    logger.warning("corrected match_id=%s: %s", match_id, "; ".join(changes))
    return changes


def get_base_score(score: Score, new_status: MatchStatus | None) -> Score:
    """Return the parts of the stored `score` that still apply with `new_status`."""
    match new_status or score.status:
        case MatchStatus.SCHEDULED:
            return Score()
        case MatchStatus.WALKOVER:
            return replace(score, sets=())
        case MatchStatus.RETIRED:
            return score
        case _:
            return replace(score, winner=Side.NONE)
