"""Sends a claimed batch and records what must be retried."""

import logging
from collections import Counter, defaultdict
from collections.abc import Sequence
from concurrent.futures import Executor
from dataclasses import dataclass
from datetime import timedelta
from threading import Event

from changeover.core.dependencies import get_current_time, get_dependencies
from changeover.core.push import (
    PushConnectionError,
    PushError,
    PushTimeoutError,
    RetryablePushError,
    UnregisteredTokenError,
)
from changeover.notifications.claims import Claim, postpone_push_service, release_claims
from changeover.notifications.tokens import delete_unregistered_tokens

INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_EXPONENT = 6
OUTAGE_DELAY = timedelta(seconds=30)
OUTAGE_ERRORS = (PushConnectionError, PushTimeoutError)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SendFailure:
    claim: Claim
    error: PushError


def send_batch(claims: Sequence[Claim], executor: Executor) -> list[SendFailure]:
    """Once a send finds the push service unreachable, start no further send of the batch."""
    push_sender = get_dependencies().push_sender
    outage = Event()

    def send_claim(claim: Claim) -> SendFailure | None:
        if outage.is_set():
            return SendFailure(claim, RetryablePushError("skipped during an outage"))
        try:
            push_sender.send(claim.token, claim.payload)
        except PushError as error:
            if isinstance(error, OUTAGE_ERRORS):
                outage.set()
            return SendFailure(claim, error)
        return None

    return [failure for failure in executor.map(send_claim, claims) if failure]


def record_failures(failures: Sequence[SendFailure]) -> None:
    """`failures` come from one batch, and therefore from one push service."""
    if not failures:
        return
    push_service = failures[0].claim.push_service
    for message, count in Counter(str(failure.error) for failure in failures).items():
        logger.warning("push_service=%s failure_count=%d: %s", push_service, count, message)
    delete_unregistered_tokens(
        [
            failure.claim.token.value
            for failure in failures
            if isinstance(failure.error, UnregisteredTokenError)
        ]
    )
    schedule_retries(failures)
    if any(isinstance(failure.error, OUTAGE_ERRORS) for failure in failures):
        postpone_push_service(push_service, get_current_time() + OUTAGE_DELAY)


def schedule_retries(failures: Sequence[SendFailure]) -> None:
    claims_by_delay = defaultdict(list)
    for failure in failures:
        if isinstance(failure.error, RetryablePushError):
            backoff = INITIAL_RETRY_DELAY * 2 ** min(failure.claim.retry_count, MAX_RETRY_EXPONENT)
            claims_by_delay[max(backoff, failure.error.retry_after)].append(failure.claim)
    for delay, claims in claims_by_delay.items():
        release_claims(claims, get_current_time() + delay)
