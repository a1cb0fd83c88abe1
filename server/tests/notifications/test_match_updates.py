"""From an operator's score write to the push sender."""

import pytest

from tests.factories.notifications import create_push_token
from tests.factories.scores import create_match, create_operator_headers
from tests.support.notifications import run_delivery
from tests.support.operator import OperatorClient, build_sets


@pytest.fixture
def operator(client):
    return OperatorClient(client, create_operator_headers())


def deliver_titles(push_sender):
    run_delivery()
    return [push.payload.title for push in push_sender.list_pushes()]


def test_resumed_match_sends_no_second_start(operator, push_sender):
    create_push_token()
    match = create_match()

    for status in ["live", "suspended", "live"]:
        assert operator.update_match(match, status=status).status_code == 200
        run_delivery()

    assert deliver_titles(push_sender) == ["Sinner v Alcaraz has started"]


def test_walkover_sends_result_without_start(operator, push_sender):
    create_push_token()

    operator.record_result(create_match(), status="walkover", winner="b")

    assert deliver_titles(push_sender) == ["Walkover for Alcaraz against Sinner"]


def test_result_lists_winner_games_first(operator, push_sender):
    create_push_token()

    operator.record_result(
        create_match(), status="finished", winner="b", sets=build_sets("4-6 3-6")
    )

    assert deliver_titles(push_sender) == ["Alcaraz beat Sinner"]
    assert push_sender.list_pushes()[0].payload.body.startswith("6–4 6–3 · Australian Open")


@pytest.mark.parametrize(("match_round", "expected_count"), [("QF", 0), ("SF", 1), ("F", 1)])
def test_only_prominent_round_reaches_others(operator, push_sender, match_round, expected_count):
    create_push_token(followed_topic_ids=[])

    operator.update_match(create_match(round=match_round), status="live")

    assert len(deliver_titles(push_sender)) == expected_count
