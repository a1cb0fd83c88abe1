import uuid
from datetime import timedelta

import pytest

from changeover.core.database import db
from changeover.notifications.queueing import queue_match_notifications
from tests.factories.notifications import (
    build_match_event,
    build_outcome,
    create_push_token,
    create_subscribed_member,
)
from tests.support.concurrency import run_concurrently
from tests.support.notifications import deliver_match_event, list_sent_tokens, run_delivery

RESULT = {"outcome": build_outcome()}
PROMINENT = {"is_prominent": True}


@pytest.mark.parametrize(
    ("preferences", "event", "expected_count"),
    [
        ({}, {}, 1),
        ({"followed_topic_ids": ["coco-gauff"]}, {}, 0),
        ({"notify_match_start": False}, {}, 0),
        ({"notify_match_start": False}, RESULT, 1),
        ({"notify_match_result": False}, RESULT, 0),
        ({"followed_topic_ids": []}, PROMINENT, 1),
        ({"followed_topic_ids": []}, PROMINENT | RESULT, 1),
        ({"followed_topic_ids": [], "notify_prominent": False}, PROMINENT, 0),
        ({"notify_prominent": False}, PROMINENT, 1),
    ],
)
def test_toggles_and_follows_select_recipients(push_sender, preferences, event, expected_count):
    create_push_token(**preferences)

    deliver_match_event(**event)

    assert len(push_sender.list_pushes()) == expected_count


def test_follower_of_both_players_in_prominent_match_gets_one_push(push_sender):
    create_push_token(followed_topic_ids=["jannik-sinner", "novak-djokovic"])

    deliver_match_event(is_prominent=True)

    assert len(push_sender.list_pushes()) == 1


def test_member_preferences_apply_to_each_linked_device(push_sender):
    member = create_subscribed_member()
    tokens = [create_push_token(member_id=member.id, followed_topic_ids=[]).token for _ in range(2)]

    deliver_match_event()

    assert sorted(list_sent_tokens(push_sender)) == sorted(tokens)


def test_repeated_events_send_one_start_and_one_result(push_sender):
    create_push_token()
    match_id = uuid.uuid4()

    for outcome in [None, None, build_outcome(), build_outcome()]:
        deliver_match_event(match_id=match_id, outcome=outcome)

    titles = [push.payload.title for push in push_sender.list_pushes()]
    assert titles == ["Sinner v Djokovic has started", "Sinner beat Djokovic"]


def test_concurrent_transactions_queue_one_push(app, push_sender):
    create_push_token()
    match_id = uuid.uuid4()

    run_concurrently(app, [lambda: deliver_match_event(match_id=match_id)] * 2)

    assert len(push_sender.list_pushes()) == 1


def test_rolled_back_transaction_sends_nothing(push_sender):
    create_push_token()
    db.session.commit()
    queue_match_notifications(build_match_event())

    db.session.rollback()
    run_delivery()

    assert push_sender.list_pushes() == []


@pytest.mark.parametrize(
    ("event", "age_minutes", "expected_count"),
    [({}, 29, 1), ({}, 30, 0), (RESULT, 359, 1), (RESULT, 360, 0)],
)
def test_expired_event_is_not_sent(push_sender, clock, event, age_minutes, expected_count):
    create_push_token()

    deliver_match_event(occurred_at=clock.get_time() - timedelta(minutes=age_minutes), **event)

    assert len(push_sender.list_pushes()) == expected_count
