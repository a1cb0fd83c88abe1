"""The life cycle of a media row: creation, attachment to one record, restriction and deletion."""

import uuid
from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, delete, update

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import InvalidInputError
from changeover.core.media_urls import parse_media_url
from changeover.media import storage
from changeover.media.models import Media, MediaStatus
from changeover.members.service import lock_member

UNAVAILABLE_MESSAGE = "That photo is no longer available. Remove it and add it again."


def store_media(jpeg_content: bytes, uploader_id: uuid.UUID | None) -> Media:
    if uploader_id is not None:
        lock_member(uploader_id)
    media = Media(id=uuid.uuid4(), uploader_id=uploader_id, created_at=get_current_time())
    db.session.add(media)
    db.session.flush()
    storage.write_file(media.id, jpeg_content)
    return media


def attach_media(
    urls: Sequence[str],
    uploader_id: uuid.UUID | None,
    *,
    field: str,
    status: MediaStatus = MediaStatus.PUBLIC,
    current_ids: Collection[uuid.UUID] = (),
) -> list[uuid.UUID]:
    """Return the ids that a record stores for `urls`, in order and without duplicates.

    Each URL must name one of the record's `current_ids` or an unattached upload of `uploader_id`;
    any other is an error on `field`. Current media that `urls` omits is deleted.
    """
    parsed_ids = list(dict.fromkeys(map(parse_media_url, urls)))
    media_ids = [media_id for media_id in parsed_ids if media_id is not None]
    new_ids = set(media_ids).difference(current_ids)
    if media_ids != parsed_ids or claim_uploads(new_ids, uploader_id, status) != new_ids:
        raise InvalidInputError(UNAVAILABLE_MESSAGE, field=field)
    delete_media(set(current_ids).difference(media_ids))
    return media_ids


def replace_media(
    current_id: uuid.UUID | None,
    url: str | None,
    uploader_id: uuid.UUID | None,
    *,
    field: str,
    status: MediaStatus,
) -> uuid.UUID | None:
    """Apply `attach_media` to a record that holds at most one image."""
    urls = [] if url is None else [url]
    current_ids = [] if current_id is None else [current_id]
    media_ids = attach_media(urls, uploader_id, field=field, status=status, current_ids=current_ids)
    return media_ids[0] if media_ids else None


def claim_uploads(
    media_ids: set[uuid.UUID], uploader_id: uuid.UUID | None, status: MediaStatus
) -> set[uuid.UUID]:
    """Use one conditional update, so that two records cannot both claim an upload."""
    if not media_ids:
        return set()
    statement = update(Media).where(
        Media.id.in_(media_ids),
        Media.uploader_id == uploader_id,
        Media.status == MediaStatus.UNATTACHED,
    )
    return set(db.session.scalars(statement.values(status=status).returning(Media.id)))


def restrict_media(media_ids: Collection[uuid.UUID]) -> None:
    set_media_status(media_ids, MediaStatus.RESTRICTED)


def publish_media(media_ids: Collection[uuid.UUID]) -> None:
    set_media_status(media_ids, MediaStatus.PUBLIC)


def set_media_status(media_ids: Collection[uuid.UUID], status: MediaStatus) -> None:
    if media_ids:
        db.session.execute(update(Media).where(Media.id.in_(media_ids)).values(status=status))


def delete_media(media_ids: Collection[uuid.UUID]) -> None:
    if media_ids:
        delete_matching_media(Media.id.in_(media_ids))


def delete_matching_media(*conditions: ColumnElement[bool]) -> None:
    """Delete the rows now and their files after the commit, so that a rollback loses nothing."""
    deleted_ids = db.session.scalars(delete(Media).where(*conditions).returning(Media.id))
    storage.delete_files_after_commit(deleted_ids)
