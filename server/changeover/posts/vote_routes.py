import uuid

from apiflask import APIBlueprint

from changeover.auth.sessions import get_current_member
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.posts import polls, upvotes
from changeover.posts.request_schemas import CastVoteRequest
from changeover.posts.schemas import PollSchema, UpvoteStateSchema
from changeover.posts.serializers import serialize_poll

blueprint = APIBlueprint("votes", __name__)


@blueprint.post("/votes")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(CastVoteRequest, arg_name="body")
@blueprint.output(PollSchema)
def cast_vote(body: CastVoteRequest) -> PollSchema:
    """Vote in an open poll, or change the caller's vote."""
    post = polls.cast_vote(get_current_member(), body.post_id, body.option_id)
    db.session.commit()
    return serialize_poll(post, body.option_id)


@blueprint.put("/posts/<uuid:post_id>/upvote")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.output(UpvoteStateSchema)
def add_upvote(post_id: uuid.UUID) -> UpvoteStateSchema:
    """Upvote another member's post."""
    post = upvotes.add_upvote(get_current_member(), post_id)
    db.session.commit()
    return UpvoteStateSchema(score=post.score, has_upvoted=True)


@blueprint.delete("/posts/<uuid:post_id>/upvote")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.output(UpvoteStateSchema)
def withdraw_upvote(post_id: uuid.UUID) -> UpvoteStateSchema:
    """Withdraw the caller's upvote."""
    post = upvotes.withdraw_upvote(get_current_member(), post_id)
    db.session.commit()
    return UpvoteStateSchema(score=post.score, has_upvoted=False)
