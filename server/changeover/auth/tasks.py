from datetime import timedelta

from celery import shared_task

from changeover.auth.codes import delete_expired_codes
from changeover.auth.sessions import delete_expired_sessions
from changeover.core.database import db
from changeover.core.rate_limits import delete_expired_rate_limit_events

TASK_INTERVALS = {"auth.delete_expired_records": timedelta(hours=1)}


@shared_task(name="auth.delete_expired_records")
def delete_expired_records() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    delete_expired_rate_limit_events()
    db.session.commit()
