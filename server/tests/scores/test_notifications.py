import pytest
from sqlalchemy import select

from changeover.core.database import db
from changeover.notifications.models import Notification, NotificationMessage
from tests.factories.notifications import create_push_token
from tests.factories.scores import create_match
from tests.support.score_files import TENNIS_ABSTRACT_ROW, build_csv


@pytest.fixture(autouse=True)
def follower(app):
    return create_push_token(followed_topic_ids=["jannik-sinner"])


def list_queued_messages():
    query = select(NotificationMessage).join_from(Notification, NotificationMessage)
    return db.session.scalars(query).all()


def test_correction_queues_nothing(run_command):
    match = create_match(status="live")

    run_command("scores", "correct", match.id, "--status", "retired", "--winner", "a")

    assert (match.status, list_queued_messages()) == ("retired", [])


@pytest.mark.parametrize(("day", "expected_kinds"), [("20270120", []), ("20270127", ["result"])])
def test_only_a_recent_imported_result_is_queued(import_csv, day, expected_kinds):
    text = build_csv(TENNIS_ABSTRACT_ROW, {"winner_name": "Jannik Sinner", "tourney_date": day})

    assert import_csv(text, "--event-type", "mens_singles").exit_code == 0
    assert [message.kind for message in list_queued_messages()] == expected_kinds
