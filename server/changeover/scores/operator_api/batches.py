"""Creates one match, or upserts a batch."""

import uuid
from datetime import UTC

from pydantic import ValidationError

from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError
from changeover.scores.enums import UpsertOutcome
from changeover.scores.fields import convert_validation_error
from changeover.scores.models import Match
from changeover.scores.operator_api.conversion import build_upsert_row
from changeover.scores.operator_api.schemas import BatchRowSchema, MatchBatchRequest, MatchRequest
from changeover.scores.serializers import serialize_match, serialize_row
from changeover.scores.writes.store import load_matches
from changeover.scores.writes.upsert import UpsertPlan, UpsertResult, UpsertRow, save_accepted_rows


def create_match(body: MatchRequest) -> Match:
    plan = UpsertPlan([build_upsert_row(body)], get_current_time())
    if duplicate := plan.stored_row_matches[0]:
        raise ConflictError(f"this match already exists with id={duplicate.id}")
    if error := plan.results[0].error:
        raise error
    plan.save_matches()
    [match] = load_result_matches(plan.results).values()
    return match


def upsert_matches(body: MatchBatchRequest) -> list[BatchRowSchema]:
    results = save_batch(body)
    matches = load_result_matches(results)
    return [
        serialize_row(
            BatchRowSchema,
            result,
            match=serialize_match(matches[result.match_id]) if result.match_id else None,
        )
        for result in results
    ]


def load_result_matches(results: list[UpsertResult]) -> dict[uuid.UUID, Match]:
    return load_matches([result.match_id for result in results if result.match_id])


def save_batch(body: MatchBatchRequest) -> list[UpsertResult]:
    rows_by_index: dict[int, UpsertRow] = {}
    results_by_index: dict[int, UpsertResult] = {}
    for index, item in enumerate(body.matches):
        try:
            rows_by_index[index] = build_upsert_row(MatchRequest.model_validate(item))
        except ValidationError as error:
            row_error = convert_validation_error(error)
            results_by_index[index] = UpsertResult(UpsertOutcome.REJECTED, error=row_error)
    # Capped at now, so that a client whose clock is ahead cannot block later writes.
    observed_at = min(body.observed_at, get_current_time()).astimezone(UTC)
    results_by_index |= save_accepted_rows(
        rows_by_index, lambda rows: UpsertPlan(rows, observed_at)
    )
    return [results_by_index[index] for index in range(len(body.matches))]
