"""The rules for conditional requests and Retry-After, and the record of each poll's outcome."""

import re
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from changeover.core.database import db
from changeover.ingest.download.downloader import FeedResponse
from changeover.ingest.errors import FeedError
from changeover.ingest.parsing.dates import parse_date
from changeover.ingest.text.markup import convert_to_single_line
from changeover.sources.models import PollState, Source

# Some servers answer 304 although they have new entries, so every sixth request is unconditional.
MAX_NOT_MODIFIED_COUNT = 5
# Polling resumes without an operator even after an absurd Retry-After value.
MAX_RETRY_DELAY = timedelta(days=7)
MAX_ERROR_LENGTH = 300
VALIDATOR_PATTERN = re.compile(r"[ -~]{1,500}")


@dataclass(frozen=True)
class PollRequest:
    source_id: str
    source_name: str
    feed_url: str
    headers: dict[str, str]
    retry_at: datetime | None


def load_poll_requests(source_id: str | None = None) -> list[PollRequest]:
    """Build the next request of every active source, or of `source_id` if it is active.

    Failing sources come last, so that their timeouts occupy no worker while others wait.
    """
    query = (
        select(Source, PollState)
        .outerjoin(PollState)
        .where(Source.active)
        .order_by(func.coalesce(PollState.error_count, 0), Source.id)
    )
    if source_id is not None:
        query = query.where(Source.id == source_id)
    return [
        PollRequest(
            source_id=source.id,
            source_name=source.name,
            feed_url=source.feed_url,
            headers=build_conditional_headers(state),
            retry_at=state.retry_at if state else None,
        )
        for source, state in db.session.execute(query)
    ]


def build_conditional_headers(state: PollState | None) -> dict[str, str]:
    if state is None or state.not_modified_count >= MAX_NOT_MODIFIED_COUNT:
        return {}
    headers = {"If-None-Match": state.etag, "If-Modified-Since": state.last_modified}
    return {name: value for name, value in headers.items() if value is not None}


def parse_retry_time(retry_after: str, now: datetime) -> datetime | None:
    """Convert a Retry-After value, which is a number of seconds or an HTTP date."""
    if retry_after.isdecimal():
        return now + timedelta(seconds=min(float(retry_after), MAX_RETRY_DELAY.total_seconds()))
    retry_at = parse_date(retry_after)
    return None if retry_at is None else min(retry_at, now + MAX_RETRY_DELAY)


def lock_poll_state(source_id: str) -> PollState:
    """Create or lock the source's row, so that its polls store their entries one at a time."""
    statement = (
        insert(PollState)
        .values(source_id=source_id)
        .on_conflict_do_update(index_elements=["source_id"], set_={"source_id": source_id})
        .returning(PollState)
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).one()


def record_success(state: PollState, response: FeedResponse | None, now: datetime) -> None:
    """`response` is None after 304 Not Modified."""
    state.last_success_at = now
    state.error_count = 0
    if response is None:
        state.not_modified_count += 1
        return
    state.not_modified_count = 0
    state.body_hash = response.body_hash
    state.etag = filter_validator(response.etag)
    # A server that compares dates would answer 304 until a future Last-Modified has passed.
    modified_at = parse_date(response.last_modified or "")
    is_past = modified_at is not None and modified_at <= now
    state.last_modified = filter_validator(response.last_modified) if is_past else None


def filter_validator(value: str | None) -> str | None:
    """Drop a value that could not be stored or sent back in a header."""
    return value if value is not None and VALIDATOR_PATTERN.fullmatch(value) else None


def record_failure(state: PollState, error: FeedError, now: datetime) -> None:
    state.last_error_at = now
    state.last_error = convert_to_single_line(str(error))[:MAX_ERROR_LENGTH]
    state.error_count += 1
    if error.retry_after is not None:
        state.retry_at = parse_retry_time(error.retry_after, now)
