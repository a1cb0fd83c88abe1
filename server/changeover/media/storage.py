"""The files in MEDIA_DIRECTORY."""

import contextlib
import logging
import uuid
from collections.abc import Iterable
from pathlib import Path

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from changeover.core.config import get_settings
from changeover.core.database import db
from changeover.core.errors import ServiceUnavailableError

PENDING_DELETIONS_KEY = "pending_file_deletions"

logger = logging.getLogger(__name__)


def get_file_path(media_id: uuid.UUID) -> Path:
    """Shard by the id's first byte, so that no directory grows too large to list."""
    return get_settings().media_directory.absolute() / media_id.hex[:2] / f"{media_id}.jpg"


def write_file(media_id: uuid.UUID, content: bytes) -> None:
    """No download can see a partial file, because its row commits after this returns."""
    path = get_file_path(media_id)
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    except OSError as error:
        logger.error("cannot write media file path=%s: %s", path, error.strerror)
        delete_file(path)
        message = "We can’t save photos right now. Try again later."
        raise ServiceUnavailableError(message) from error


def delete_file(path: Path) -> None:
    # The clean-up task retries the deletion of every file that has no row.
    with contextlib.suppress(OSError):
        path.unlink()


def delete_files_after_commit(media_ids: Iterable[uuid.UUID]) -> None:
    db.session.info.setdefault(PENDING_DELETIONS_KEY, []).extend(map(get_file_path, media_ids))


@event.listens_for(db.session, "after_commit")
def run_pending_deletions(session: Session) -> None:
    if not session.in_nested_transaction():
        for path in session.info.pop(PENDING_DELETIONS_KEY, []):
            delete_file(path)


@event.listens_for(db.session, "after_soft_rollback")
def discard_pending_deletions(session: Session, _transaction: SessionTransaction) -> None:
    session.info.pop(PENDING_DELETIONS_KEY, None)
