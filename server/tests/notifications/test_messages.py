import uuid

import pytest

from changeover.notifications.messages import ResultType
from tests.factories.notifications import build_outcome, create_push_token
from tests.support.notifications import deliver_match_event

RETIREMENT = build_outcome(type=ResultType.RETIRED, score="6–4 2–0")
WALKOVER = build_outcome(type=ResultType.WALKOVER, score="")
SIDE_B_WIN = build_outcome(is_side_a_winner=False)


@pytest.mark.parametrize(
    ("outcome", "expected_title", "expected_prefix"),
    [
        (None, "Sinner v Djokovic has started", ""),
        (build_outcome(), "Sinner beat Djokovic", "6–4 7–6(5) · "),
        (SIDE_B_WIN, "Djokovic beat Sinner", "6–4 7–6(5) · "),
        (RETIREMENT, "Sinner beat Djokovic", "6–4 2–0 ret. · "),
        (WALKOVER, "Walkover for Sinner against Djokovic", ""),
    ],
)
def test_text_describes_event(push_sender, outcome, expected_title, expected_prefix):
    create_push_token()

    deliver_match_event(outcome=outcome)

    [push] = push_sender.list_pushes()
    assert push.payload.title == expected_title
    assert push.payload.body == f"{expected_prefix}Australian Open · Semifinal"


@pytest.mark.parametrize("outcome", [build_outcome(), SIDE_B_WIN, RETIREMENT, WALKOVER])
@pytest.mark.parametrize("names", [("Sinner", "Djokovic"), ("Djokovic", "Sinner")])
def test_spoiler_free_text_is_equal_for_every_result(push_sender, outcome, names):
    create_push_token(is_spoiler_free=True)

    deliver_match_event(outcome=outcome, side_a_name=names[0], side_b_name=names[1])

    [push] = push_sender.list_pushes()
    assert push.payload.title == "Djokovic v Sinner: the result is in"
    assert push.payload.body == "Australian Open · Semifinal"


def test_payload_links_to_match(push_sender):
    create_push_token()
    match_id = uuid.uuid4()

    deliver_match_event(match_id=match_id)

    assert push_sender.list_pushes()[0].payload.url == f"changeover://match/{match_id}"
