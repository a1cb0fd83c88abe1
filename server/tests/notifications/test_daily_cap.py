from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from changeover.notifications.queueing import queue_match_notifications
from tests.factories.notifications import (
    build_match_event,
    create_push_token,
    create_subscribed_member,
)
from tests.support.concurrency import run_concurrently
from tests.support.notifications import deliver_match_event, list_sent_tokens, run_delivery


def deliver_match_events(event_count):
    for _ in range(event_count):
        deliver_match_event()


def test_eleventh_push_of_day_is_withheld(push_sender):
    create_push_token()

    deliver_match_events(11)

    assert len(push_sender.list_pushes()) == 10


@pytest.mark.parametrize(("time_zone", "expected_count"), [("Asia/Tokyo", 11), ("UTC", 10)])
def test_cap_resets_at_local_midnight(push_sender, clock, time_zone, expected_count):
    clock.time = datetime(2027, 1, 27, 14, 59, tzinfo=UTC)
    create_push_token(time_zone=time_zone)
    deliver_match_events(11)

    clock.advance_time(timedelta(minutes=1))
    deliver_match_event()

    assert len(push_sender.list_pushes()) == expected_count


def test_message_to_two_devices_of_member_counts_once(push_sender):
    member = create_subscribed_member()
    tokens = [create_push_token(member_id=member.id).token for _ in range(2)]

    deliver_match_events(11)

    assert Counter(list_sent_tokens(push_sender)) == dict.fromkeys(tokens, 10)


def test_new_device_shares_member_cap(push_sender):
    member = create_subscribed_member()
    create_push_token(member_id=member.id)
    deliver_match_events(10)

    create_push_token(member_id=member.id)
    deliver_match_event()

    assert len(push_sender.list_pushes()) == 10


def test_sign_in_does_not_reset_device_cap(push_sender):
    push_token = create_push_token()
    deliver_match_events(10)

    push_token.member_id = create_subscribed_member().id
    deliver_match_event()

    assert len(push_sender.list_pushes()) == 10


def test_cap_holds_across_concurrent_workers(app, push_sender):
    tokens = [create_push_token().token for _ in range(60)]
    for _ in range(12):
        queue_match_notifications(build_match_event())

    run_concurrently(app, [run_delivery] * 3)

    assert Counter(list_sent_tokens(push_sender)) == dict.fromkeys(tokens, 10)
