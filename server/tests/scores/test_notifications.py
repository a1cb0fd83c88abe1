import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.notifications.models import Notification, NotificationMessage
from tests.factories.notifications import create_push_token
from tests.factories.scores import create_match
from tests.support.operator import build_sets
from tests.support.score_files import TENNIS_ABSTRACT_ROW, build_csv


@pytest.fixture(autouse=True)
def follower(app):
    return create_push_token(followed_topic_ids=["jannik-sinner"])


def list_queued_messages():
    query = select(NotificationMessage).join_from(Notification, NotificationMessage)
    return db.session.scalars(query).all()


def test_start_is_queued_once_across_a_suspension(operator):
    match = create_match()

    for status in ("live", "live", "suspended", "live"):
        operator.update_match(match, status=status)

    assert [message.kind for message in list_queued_messages()] == ["start"]


def test_result_lists_the_games_of_the_winner_first(operator):
    match = create_match(status="live")

    operator.update_match(match, status="finished", sets=build_sets("4-6 6-7(3)"))

    [message] = list_queued_messages()
    assert message.title == "Alcaraz beat Sinner"
    assert message.body.startswith("6–4 7–6(3)")


def test_walkover_queues_no_start(operator):
    operator.record_result(create_match(), status="walkover", winner="a")

    assert [message.kind for message in list_queued_messages()] == ["result"]


@pytest.mark.parametrize(("match_round", "expected_count"), [("QF", 0), ("SF", 1), ("F", 1)])
def test_late_grand_slam_round_is_prominent(operator, match_round, expected_count):
    operator.update_match(create_match("Tom Berg", round=match_round), status="live")

    assert len(list_queued_messages()) == expected_count


def test_correction_queues_nothing(run_command):
    match = create_match(status="live")

    run_command("scores", "correct", match.id, "--status", "retired", "--winner", "a")

    assert (match.status, list_queued_messages()) == ("retired", [])


def test_old_imported_result_queues_nothing(import_csv):
    text = build_csv(TENNIS_ABSTRACT_ROW, {"winner_name": "Jannik Sinner"})

    result = import_csv(text, "--event-type", "mens_singles")

    assert (result.exit_code, list_queued_messages()) == (0, [])
