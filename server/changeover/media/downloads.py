"""Serves a media file to those whom its status allows."""

import uuid

from flask import Response, send_file

from changeover.core.database import db
from changeover.core.errors import NotFoundError
from changeover.media.models import Media, MediaStatus
from changeover.media.storage import get_file_path
from changeover.members.models import Member

NOT_FOUND_MESSAGE = "That photo isn’t available."


def build_download_response(media_id: uuid.UUID, viewer: Member | None) -> Response:
    media = db.session.get(Media, media_id)
    if media is None or not can_download_media(media, viewer):
        raise NotFoundError(NOT_FOUND_MESSAGE)
    try:
        response = send_file(get_file_path(media_id), "image/jpeg", etag=media_id.hex)
    except FileNotFoundError as error:
        raise NotFoundError(NOT_FOUND_MESSAGE) from error
    # A public image can be hidden later, so only the client may store it, and must revalidate.
    directive = "no-cache" if media.status is MediaStatus.PUBLIC else "no-store"
    response.headers["Cache-Control"] = f"private, {directive}"
    return response


def can_download_media(media: Media, viewer: Member | None) -> bool:
    if media.status is MediaStatus.PUBLIC:
        return True
    if viewer is None:
        return False
    is_uploader = viewer.id == media.uploader_id
    return is_uploader or (media.status is MediaStatus.RESTRICTED and viewer.is_moderator)
