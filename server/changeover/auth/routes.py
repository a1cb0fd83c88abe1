from apiflask import APIBlueprint

from changeover.auth import service
from changeover.auth.codes import MAX_ATTEMPT_COUNT, InvalidCodeError
from changeover.auth.schemas import (
    CodeVerificationRequest,
    SessionSchema,
    SignInChallengeSchema,
    SignInCodeRequest,
)
from changeover.auth.sessions import create_session_token
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import ApiError
from changeover.core.rate_limits import get_client_address

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/request")
@require_access(AccessLevel.PUBLIC)
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output(SignInChallengeSchema)
def request_sign_in_code(body: SignInCodeRequest) -> SignInChallengeSchema:
    """Email a six-digit code, which replaces any earlier one."""
    issued_code = service.start_sign_in(body.email, get_client_address())
    # Releases the connection and the locks before the wait for the mail server.
    db.session.commit()
    try:
        service.send_code(body.email, issued_code.code)
    except ApiError:
        service.cancel_sign_in(body.email)
        db.session.commit()
        raise
    return SignInChallengeSchema(
        expires_at=issued_code.expires_at,
        resend_at=get_current_time() + service.RESEND_INTERVAL,
        max_attempt_count=MAX_ATTEMPT_COUNT,
    )


@blueprint.post("/auth/verify")
@require_access(AccessLevel.PUBLIC)
@blueprint.input(CodeVerificationRequest, arg_name="body")
@blueprint.output(SessionSchema)
def verify_sign_in_code(body: CodeVerificationRequest) -> SessionSchema:
    """Exchange a code for a token. A wrong code gets 422; an expired or exhausted one gets 410."""
    try:
        member = service.complete_sign_in(body.email, body.code, get_client_address())
    except InvalidCodeError:
        # The failed attempt must count.
        db.session.commit()
        raise
    token = create_session_token(member)
    db.session.commit()
    return SessionSchema(token=token, member=member)
