"""The media part of account export and deletion."""

import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.media.avatars import set_avatar
from changeover.media.models import Media, MediaStatus
from changeover.media.schemas import ExportedMediaSchema
from changeover.media.service import delete_matching_media
from changeover.members.models import Member


def export_member_data(member_id: uuid.UUID) -> list[ExportedMediaSchema]:
    query = select(Media).where(Media.uploader_id == member_id).order_by(Media.created_at)
    return [ExportedMediaSchema.model_validate(media) for media in db.session.scalars(query)]


def delete_member_data(member: Member) -> None:
    """Delete the avatar and unattached uploads. Other images follow their post or feedback."""
    set_avatar(member, None)
    delete_matching_media(Media.uploader_id == member.id, Media.status == MediaStatus.UNATTACHED)
