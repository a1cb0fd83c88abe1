"""Deletes the uploads and files that no record uses."""

from datetime import timedelta
from pathlib import Path

from sqlalchemy import select

from changeover.core.config import get_settings
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.media_urls import parse_media_url
from changeover.media.models import Media, MediaStatus
from changeover.media.service import delete_matching_media

UNATTACHED_LIFETIME = timedelta(days=7)
# A newer file can belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(days=1)
SHARD_DIRECTORY_PATTERN = "[0-9a-f][0-9a-f]/"


def delete_expired_uploads() -> None:
    cutoff_time = get_current_time() - UNATTACHED_LIFETIME
    delete_matching_media(Media.status == MediaStatus.UNATTACHED, Media.created_at <= cutoff_time)


def delete_orphaned_files() -> None:
    """Delete files that have no row, which a process leaves when it is killed around a commit."""
    cutoff_timestamp = (get_current_time() - MIN_ORPHAN_AGE).timestamp()
    for directory in get_settings().media_directory.glob(SHARD_DIRECTORY_PATTERN):
        for path in list_orphaned_files(directory):
            if path.exists() and path.stat().st_mtime <= cutoff_timestamp:
                path.unlink(missing_ok=True)


def list_orphaned_files(directory: Path) -> list[Path]:
    paths_by_id = {
        media_id: path
        for path in directory.iterdir()
        if (media_id := parse_media_url(f"/media/{path.name}"))
    }
    stored_ids = set(db.session.scalars(select(Media.id).where(Media.id.in_(paths_by_id))))
    return [path for media_id, path in paths_by_id.items() if media_id not in stored_ids]
