from apiflask import APIBlueprint

from changeover.auth.sessions import get_optional_member_id
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.rate_limits import get_client_address
from changeover.feedback import service
from changeover.feedback.schemas import FeedbackRequest, FeedbackSchema

blueprint = APIBlueprint("feedback", __name__)


@blueprint.post("/feedback")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(FeedbackRequest, arg_name="body")
@blueprint.output(FeedbackSchema, status_code=201)
def send_feedback(body: FeedbackRequest) -> FeedbackSchema:
    """Send a message to the operator. A retry with the same id creates no second record."""
    feedback = service.save_feedback(body, get_optional_member_id(), get_client_address())
    db.session.commit()
    return FeedbackSchema.model_validate(feedback)
