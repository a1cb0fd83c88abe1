"""A member's tags, for account export and account deletion."""

import uuid

from sqlalchemy import delete, select

from changeover.core.database import db
from changeover.tags.models import ArticleTag
from changeover.tags.schemas import TagsExportSchema


def export_member_data(member_id: uuid.UUID) -> TagsExportSchema:
    query = select(ArticleTag).filter_by(member_id=member_id).order_by(ArticleTag.created_at)
    return TagsExportSchema(tags=db.session.scalars(query).all())


def delete_member_data(member_id: uuid.UUID) -> None:
    """Delete pending tags. Accepted ones stay without a member, so that none is rewarded again."""
    db.session.execute(delete(ArticleTag).filter_by(member_id=member_id, accepted_at=None))
