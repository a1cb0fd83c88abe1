import os
import uuid
from datetime import timedelta

import pytest

from changeover.core.database import db
from changeover.media.models import MediaStatus
from changeover.media.storage import get_file_path, write_file
from changeover.media.tasks import delete_unused_media
from tests.factories.media import create_media


def run_cleanup_after(clock, path, age):
    os.utime(path, (clock.get_time().timestamp(),) * 2)
    db.session.commit()
    clock.advance_time(age)
    delete_unused_media()


@pytest.mark.parametrize(
    ("status", "age_days", "is_kept"),
    [
        (MediaStatus.UNATTACHED, 6, True),
        (MediaStatus.UNATTACHED, 7, False),
        (MediaStatus.PUBLIC, 7, True),
        (MediaStatus.RESTRICTED, 7, True),
    ],
)
def test_unattached_media_is_deleted_after_seven_days(clock, status, age_days, is_kept):
    path = get_file_path(create_media(None, status).id)

    run_cleanup_after(clock, path, timedelta(days=age_days))

    assert path.exists() is is_kept


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (24, False)])
def test_file_without_row_is_deleted_after_one_day(clock, age_hours, is_kept):
    media_id = uuid.uuid4()
    write_file(media_id, b"content")

    run_cleanup_after(clock, get_file_path(media_id), timedelta(hours=age_hours))

    assert get_file_path(media_id).exists() is is_kept


def test_unrelated_file_is_kept(clock):
    path = get_file_path(create_media(None).id).with_name("notes.txt")
    path.touch()

    run_cleanup_after(clock, path, timedelta(days=30))

    assert path.exists()
