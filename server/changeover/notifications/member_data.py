"""Exports and deletes a member's push data."""

import uuid
from datetime import datetime

from sqlalchemy import delete, select

from changeover.core.database import db
from changeover.core.push import PushPlatform
from changeover.core.schemas import ResponseSchema
from changeover.notifications.models import Notification, PushToken


class ExportedDeviceSchema(ResponseSchema):
    platform: PushPlatform
    time_zone: str
    is_spoiler_free: bool
    updated_at: datetime


def export_member_data(member_id: uuid.UUID) -> list[ExportedDeviceSchema]:
    push_tokens = db.session.scalars(
        select(PushToken).where(PushToken.member_id == member_id).order_by(PushToken.updated_at)
    )
    return [ExportedDeviceSchema.model_validate(push_token) for push_token in push_tokens]


def delete_member_data(member_id: uuid.UUID) -> None:
    """Delete the rows that have no foreign key. Push tokens cascade from the member."""
    db.session.execute(delete(Notification).where(Notification.member_id == member_id))
