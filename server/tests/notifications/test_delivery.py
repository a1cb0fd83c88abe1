import uuid
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from changeover.core.database import db
from changeover.core.push import (
    PushConnectionError,
    PushError,
    PushTimeoutError,
    RetryablePushError,
    UnregisteredTokenError,
)
from changeover.notifications.claims import BATCH_SIZE, claim_batch, lock_next_batch
from changeover.notifications.delivery import OUTAGE_DELAY
from changeover.notifications.models import Notification, PushToken
from changeover.notifications.queueing import queue_match_notifications
from changeover.notifications.tasks import SEND_THREAD_COUNT, prune_notifications
from changeover.notifications.tokens import delete_push_token
from tests.factories.notifications import build_match_event, build_outcome, create_push_token
from tests.support.concurrency import run_concurrently
from tests.support.notifications import deliver_match_event, list_sent_tokens, run_delivery


def fail_first_attempt(push_sender, error, **event):
    push_sender.errors[create_push_token().token] = error
    deliver_match_event(**event)
    push_sender.errors.clear()


@pytest.fixture
def count_pushes_after(push_sender, clock):
    def count_pushes(**duration):
        clock.advance_time(timedelta(**duration))
        run_delivery()
        return len(push_sender.list_pushes())

    return count_pushes


def test_duplicate_task_sends_one_push(count_pushes_after):
    create_push_token()

    deliver_match_event()

    assert count_pushes_after(seconds=1) == 1


def test_two_workers_send_each_push_once(app, push_sender):
    tokens = [create_push_token().token for _ in range(BATCH_SIZE * 3)]
    queue_match_notifications(build_match_event())

    run_concurrently(app, [run_delivery] * 2)

    assert sorted(list_sent_tokens(push_sender)) == sorted(tokens)


def test_push_scheduled_hours_ahead_is_sent_once_by_two_workers(app, push_sender, clock):
    error = RetryablePushError("status=429", timedelta(hours=3))
    fail_first_attempt(push_sender, error, outcome=build_outcome())
    clock.advance_time(timedelta(hours=3))

    run_concurrently(app, [run_delivery] * 2)

    assert len(push_sender.list_pushes()) == 1


def test_worker_killed_after_claim_loses_only_its_batch(count_pushes_after):
    for _ in range(BATCH_SIZE + 5):
        create_push_token()
    queue_match_notifications(build_match_event())

    claim_batch(lock_next_batch())

    assert count_pushes_after(minutes=1) == 5


def test_start_that_expires_while_pending_is_not_sent(count_pushes_after):
    create_push_token()

    queue_match_notifications(build_match_event())

    assert count_pushes_after(minutes=30) == 0


def test_pending_push_of_deleted_token_is_not_sent(count_pushes_after):
    push_token = create_push_token()
    queue_match_notifications(build_match_event())

    delete_push_token(push_token.device_id)

    assert count_pushes_after(seconds=1) == 0


def test_only_unregistered_token_is_deleted(push_sender):
    refused_token = create_push_token().token
    push_sender.errors[refused_token] = PushError("status=400")

    fail_first_attempt(push_sender, UnregisteredTokenError("status=410"))

    assert db.session.scalars(select(PushToken.token)).all() == [refused_token]


@pytest.mark.parametrize(
    ("error", "delay_seconds"),
    [
        (RetryablePushError("status=429"), 5),
        (RetryablePushError("status=429", timedelta(seconds=120)), 120),
        (PushConnectionError("connection failed"), 30),
    ],
)
def test_temporary_refusal_is_retried(push_sender, count_pushes_after, error, delay_seconds):
    fail_first_attempt(push_sender, error)

    assert count_pushes_after(seconds=delay_seconds - 1) == 0
    assert count_pushes_after(seconds=1) == 1


def test_retry_delay_doubles(push_sender, count_pushes_after):
    push_sender.errors[create_push_token().token] = RetryablePushError("status=429")
    deliver_match_event()
    count_pushes_after(seconds=5)
    push_sender.errors.clear()

    assert count_pushes_after(seconds=9) == 0
    assert count_pushes_after(seconds=1) == 1


@pytest.mark.parametrize("error", [PushError("status=400"), PushTimeoutError("ReadTimeout")])
def test_permanent_or_ambiguous_failure_is_not_retried(push_sender, count_pushes_after, error):
    fail_first_attempt(push_sender, error)

    assert count_pushes_after(minutes=20) == 0


def test_timeout_loses_only_requests_in_flight(push_sender, count_pushes_after):
    for _ in range(BATCH_SIZE * 2):
        push_sender.errors[create_push_token().token] = PushTimeoutError("ReadTimeout")
    deliver_match_event()
    push_sender.errors.clear()

    push_count = count_pushes_after(seconds=OUTAGE_DELAY.total_seconds())

    assert push_count >= BATCH_SIZE * 2 - SEND_THREAD_COUNT


def test_outage_does_not_postpone_other_push_service(push_sender):
    push_sender.errors[create_push_token().token] = PushConnectionError("connection failed")
    other_token = create_push_token(push_service="push.example").token

    deliver_match_event()

    assert list_sent_tokens(push_sender) == [other_token]


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (Notification, timedelta(hours=25), 1),
        (Notification, timedelta(hours=27), 0),
        (PushToken, timedelta(days=269), 1),
        (PushToken, timedelta(days=271), 0),
    ],
)
def test_pruning_deletes_only_old_rows(clock, model, age, expected_count):
    create_push_token()
    deliver_match_event()
    clock.advance_time(age)

    prune_notifications.delay()

    assert db.session.scalar(select(func.count()).select_from(model)) == expected_count


@pytest.mark.parametrize(("is_same_match", "expected_count"), [(True, 1), (False, 2)])
def test_result_cancels_retry_of_its_start(
    push_sender, count_pushes_after, is_same_match, expected_count
):
    match_id = uuid.uuid4()
    fail_first_attempt(push_sender, RetryablePushError("status=429"), match_id=match_id)

    result_match_id = match_id if is_same_match else uuid.uuid4()
    deliver_match_event(match_id=result_match_id, outcome=build_outcome())

    assert count_pushes_after(minutes=1) == expected_count
    assert push_sender.list_pushes()[0].payload.title == "Sinner beat Djokovic"
