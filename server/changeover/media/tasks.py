from datetime import timedelta

from celery import shared_task

from changeover.core.database import db
from changeover.media import cleanup

TASK_INTERVALS = {"media.delete_unused_media": timedelta(hours=6)}


@shared_task(name="media.delete_unused_media")
def delete_unused_media() -> None:
    cleanup.delete_expired_uploads()
    db.session.commit()
    cleanup.delete_orphaned_files()
