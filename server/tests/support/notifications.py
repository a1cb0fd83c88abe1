from changeover.core.database import db
from changeover.notifications.queueing import queue_match_notifications
from changeover.notifications.tasks import deliver_notifications
from tests.factories.notifications import build_match_event


def run_delivery():
    db.session.commit()
    deliver_notifications.delay()
    db.session.expire_all()


def deliver_match_event(**overrides):
    queue_match_notifications(build_match_event(**overrides))
    run_delivery()


def list_sent_tokens(push_sender):
    return [push.token.value for push in push_sender.list_pushes()]
