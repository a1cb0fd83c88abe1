"""The /dev/ endpoints for readiness, sign-in, pushes and posts."""

import uuid

from apiflask import APIBlueprint
from flask import request

from changeover.auth.schemas import SessionSchema
from changeover.auth.sessions import create_session_token
from changeover.core.database import db
from changeover.core.errors import ServiceUnavailableError
from changeover.members.service import find_member_by_email, register_member
from dev.community import aging
from dev.services.schemas import (
    DevSessionRequest,
    LoginListSchema,
    PostAgeRequest,
    RecordedPushListSchema,
    RecordedPushSchema,
    SignInCodeListSchema,
)
from dev.services.state import get_services_state

TEST_LOGIN_EMAILS = ("member@example.com", "moderator@example.com")

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/ready")
def check_readiness() -> dict[str, str]:
    if not get_services_state().is_ready:
        raise ServiceUnavailableError("the stack is starting")
    return {"status": "ready"}


@blueprint.get("/codes")
@blueprint.output(SignInCodeListSchema)
def list_codes() -> SignInCodeListSchema:
    codes = get_services_state().inbox.list_codes(request.args.get("email"))
    return SignInCodeListSchema(items=codes)


@blueprint.get("/logins")
@blueprint.output(LoginListSchema)
def list_logins() -> LoginListSchema:
    members = map(find_member_by_email, TEST_LOGIN_EMAILS)
    return LoginListSchema(items=[member for member in members if member])


@blueprint.post("/sessions")
@blueprint.input(DevSessionRequest, arg_name="body")
@blueprint.output(SessionSchema, status_code=201)
def create_session(body: DevSessionRequest) -> SessionSchema:
    """Sign in without a code, so that parallel tests can share a member or own a moderator."""
    member = find_member_by_email(body.email) or register_member(body.email)
    member.role = body.role or member.role
    token = create_session_token(member)
    db.session.commit()
    return SessionSchema(token=token, member=member)


@blueprint.get("/pushes")
@blueprint.output(RecordedPushListSchema)
def list_pushes() -> RecordedPushListSchema:
    token = request.args.get("token")
    items = [
        RecordedPushSchema(
            token=push.token.value,
            platform=push.token.platform,
            title=push.payload.title,
            body=push.payload.body,
            url=push.payload.url,
        )
        for push in reversed(get_services_state().push_sender.list_pushes())
        if token in (None, push.token.value)
    ]
    return RecordedPushListSchema(items=items)


@blueprint.post("/posts/<uuid:post_id>/age")
@blueprint.input(PostAgeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def age_post(post_id: uuid.UUID, body: PostAgeRequest) -> str:
    aging.age_post(post_id, body.days)
    db.session.commit()
    return ""
