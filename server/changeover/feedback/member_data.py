"""The feedback part of account export and deletion."""

import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.feedback.models import Feedback
from changeover.feedback.schemas import FeedbackSchema
from changeover.media.models import Media
from changeover.media.service import delete_matching_media


def export_member_data(member_id: uuid.UUID) -> list[FeedbackSchema]:
    query = select(Feedback).where(Feedback.member_id == member_id).order_by(Feedback.created_at)
    return [FeedbackSchema.model_validate(feedback) for feedback in db.session.scalars(query)]


def delete_member_data(member_id: uuid.UUID) -> None:
    """Delete the screenshots. The foreign key deletes the feedback rows."""
    screenshot_ids = select(Feedback.screenshot_id).where(Feedback.member_id == member_id)
    delete_matching_media(Media.id.in_(screenshot_ids))
