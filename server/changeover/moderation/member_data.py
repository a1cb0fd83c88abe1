"""A member's reports, for account export and account deletion."""

import uuid

from sqlalchemy import select

from changeover.core.database import db
from changeover.members.models import Member
from changeover.moderation.models import Report
from changeover.moderation.reports import delete_reports
from changeover.moderation.schemas import ReportsExportSchema


def export_member_data(member_id: uuid.UUID) -> ReportsExportSchema:
    query = select(Report).filter_by(reporter_id=member_id).order_by(Report.created_at)
    return ReportsExportSchema(reports=db.session.scalars(query).all())


def delete_member_data(member_id: uuid.UUID) -> None:
    """Delete the reports of the profile. A foreign key anonymizes those that the member filed."""
    delete_reports(Member, [member_id])
