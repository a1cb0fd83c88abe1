from http import HTTPStatus
from typing import Literal

from apiflask import APIBlueprint
from flask import Response, current_app
from kombu.exceptions import OperationalError
from sqlalchemy import select

from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.errors import ServiceUnavailableError
from changeover.core.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(HealthSchema)
def get_health() -> HealthSchema:
    """Answer 200 when the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return HealthSchema(status="ok")


# Separate from /health: no request needs the broker, so its outage must not take web hosts offline.
@blueprint.get("/health/broker")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(HealthSchema)
def get_broker_health() -> HealthSchema:
    """Answer 200 when the Celery broker is reachable, and 503 otherwise."""
    try:
        with current_app.extensions["celery"].connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
    except OperationalError as error:
        raise ServiceUnavailableError("the broker at CELERY_BROKER_URL is unreachable") from error
    return HealthSchema(status="ok")


@blueprint.get("/reachability")
@require_access(AccessLevel.PUBLIC)
@blueprint.output({}, status_code=204)
def check_reachability() -> Response:
    """Answer 204. The app polls this to detect its connection."""
    return Response(status=HTTPStatus.NO_CONTENT)
