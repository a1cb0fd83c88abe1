from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from changeover.auth.sessions import get_optional_member_id
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.dependencies import get_dependencies
from changeover.core.rate_limits import get_client_address
from changeover.notifications import tokens
from changeover.notifications.schemas import (
    DeletePushTokenRequest,
    RegisterPushTokenRequest,
    VapidKeySchema,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.put("/push/token")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(RegisterPushTokenRequest, location="json", arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: RegisterPushTokenRequest) -> Response:
    """Create or replace a phone's registration. A bearer token links it to the member."""
    tokens.register_push_token(body, get_optional_member_id(), get_client_address())
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


# POST, because the device id must stay out of the URL and proxies may drop the body of a DELETE.
@blueprint.post("/push/token/delete")
@require_access(AccessLevel.PUBLIC)
@blueprint.input(DeletePushTokenRequest, location="json", arg_name="body")
@blueprint.output({}, status_code=204)
def delete_push_token(body: DeletePushTokenRequest) -> Response:
    """Delete a phone's registration, if it has one."""
    tokens.delete_push_token(body.device_id)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.get("/push/vapid-key")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(VapidKeySchema)
def get_vapid_key() -> VapidKeySchema:
    """Return the key with which an Android phone subscribes to Web Push."""
    return VapidKeySchema(public_key=get_dependencies().push_sender.get_vapid_public_key())
