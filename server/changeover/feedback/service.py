import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ConflictError
from changeover.core.rate_limits import RateLimit, consume_rate_limit
from changeover.feedback.models import Feedback
from changeover.feedback.schemas import FeedbackRequest
from changeover.media.models import MediaStatus
from changeover.media.service import replace_media
from changeover.members.models import Member
from changeover.members.service import lock_member

FEEDBACK_LIMIT = RateLimit("feedback", 5, timedelta(hours=1), "That’s a lot of feedback at once.")


def save_feedback(
    request: FeedbackRequest, member_id: uuid.UUID | None, client_address: str
) -> Feedback:
    """A retry with the same id updates its row, because the user may have edited the form."""
    if member_id is not None:
        lock_member(member_id)
    acquire_transaction_lock(f"feedback:{request.id}")
    feedback = db.session.get(Feedback, request.id)
    if feedback is None:
        consume_rate_limit(FEEDBACK_LIMIT, member_id or client_address)
        feedback = Feedback(id=request.id, member_id=member_id, created_at=get_current_time())
    elif feedback.member_id != member_id:
        raise ConflictError("This feedback has already been sent.", field="id")

    feedback.message = request.message
    feedback.app_version = request.app_version
    feedback.screenshot_id = replace_media(
        feedback.screenshot_id,
        request.screenshot_url,
        member_id,
        field="screenshotUrl",
        status=MediaStatus.RESTRICTED,
    )
    db.session.add(feedback)
    return feedback


def list_recent_feedback(limit: int) -> Sequence[tuple[Feedback, str | None]]:
    """Return each row with its sender's display name, newest first."""
    query = select(Feedback, Member.display_name).outerjoin(Member)
    rows = db.session.execute(query.order_by(Feedback.created_at.desc()).limit(limit))
    return [(feedback, display_name) for feedback, display_name in rows]
