"""Runs polls for the Celery task and the command, and commits each poll on its own.

No transaction is open during a download. Entries and validators are committed together, so a
poll that is interrupted is repeated in full.
"""

import enum
import logging
from collections.abc import Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor, as_completed
from dataclasses import dataclass

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.ingest import poll_states
from changeover.ingest.download.downloader import FeedDownloader, FeedResponse, get_downloader
from changeover.ingest.errors import FeedError
from changeover.ingest.parsing.documents import FeedDocument, parse_document
from changeover.ingest.poll_states import PollRequest
from changeover.ingest.storage import store_entries
from changeover.sources.models import Source

logger = logging.getLogger(__name__)

MAX_CONCURRENT_DOWNLOADS = 64


class PollStatus(enum.StrEnum):
    STORED = "stored"
    UNCHANGED = "unchanged"
    DEFERRED = "deferred"
    FAILED = "failed"


@dataclass(frozen=True)
class PollResult:
    source_id: str
    status: PollStatus
    detail: str = ""

    def __str__(self) -> str:
        return f"{self.source_id}: {self.status} {self.detail}".rstrip()


def poll_active_sources() -> Iterator[PollResult]:
    return poll_sources(poll_states.load_poll_requests(), get_downloader())


def poll_sources(
    requests: Sequence[PollRequest], downloader: FeedDownloader
) -> Iterator[PollResult]:
    """Download concurrently, and store each document as soon as it arrives."""
    # Ends the transaction that loaded `requests`.
    db.session.commit()
    now = get_current_time()
    with ThreadPoolExecutor(MAX_CONCURRENT_DOWNLOADS) as executor:
        requests_by_download = {}
        for request in requests:
            if request.retry_at is not None and request.retry_at > now:
                retry_at = request.retry_at.isoformat(timespec="seconds")
                yield PollResult(request.source_id, PollStatus.DEFERRED, f"retry_at={retry_at}")
            else:
                download = executor.submit(
                    downloader.download_feed, request.feed_url, request.headers
                )
                requests_by_download[download] = request
        for download in as_completed(requests_by_download):
            yield commit_poll(requests_by_download.pop(download), download)


def commit_poll(request: PollRequest, download: Future[FeedResponse | None]) -> PollResult:
    try:
        result = store_response(request, download.result())
        db.session.commit()
    except FeedError as error:
        return commit_failure(request.source_id, error)
    except Exception as error:
        # A defect that one document triggers must not stop the other sources.
        logger.exception("poll of source_id=%s failed", request.source_id)
        return commit_failure(request.source_id, FeedError(f"internal {type(error).__name__}"))
    return result


def commit_failure(source_id: str, error: FeedError) -> PollResult:
    db.session.rollback()
    state = poll_states.lock_poll_state(source_id)
    poll_states.record_failure(state, error, get_current_time())
    db.session.commit()
    return PollResult(source_id, PollStatus.FAILED, f"error={state.last_error!r}")


def store_response(request: PollRequest, response: FeedResponse | None) -> PollResult:
    state = poll_states.lock_poll_state(request.source_id)
    previous_body_hash = state.body_hash
    poll_states.record_success(state, response, get_current_time())
    if response is None or response.body_hash == previous_body_hash:
        return PollResult(request.source_id, PollStatus.UNCHANGED)
    document = parse_document(
        response.body, response.content_type, response.url, request.source_name
    )
    return store_document(request.source_id, document)


def store_document(source_id: str, document: FeedDocument) -> PollResult:
    if document.logo_url is not None:
        db.session.get_one(Source, source_id).logo_url = document.logo_url
    result = store_entries(source_id, document.entries, get_current_time())
    detail = (
        f"new={result.new_count} updated={result.updated_count} skipped={document.skipped_count}"
    )
    return PollResult(source_id, PollStatus.STORED, detail)
