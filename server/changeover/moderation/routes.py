import uuid
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from changeover.auth.sessions import get_current_member
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.pagination import PageQuery
from changeover.moderation import actions, queries, reports
from changeover.moderation.schemas import (
    CreateReportRequest,
    ModeratedMemberSchema,
    ModerationPageSchema,
    ReportSchema,
    SuspendMemberRequest,
    TargetRequest,
)

blueprint = APIBlueprint("moderation", __name__)


@blueprint.post("/reports")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(CreateReportRequest, arg_name="body")
@blueprint.output(ReportSchema, status_code=201)
def create_report(body: CreateReportRequest) -> ReportSchema:
    """Report a post, a comment or a profile, once per member."""
    report = reports.create_report(get_current_member(), body)
    db.session.commit()
    return ReportSchema.model_validate(report)


@blueprint.get("/moderation/queue")
@require_access(AccessLevel.MODERATOR)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ModerationPageSchema)
def list_reported_items(query: PageQuery) -> ModerationPageSchema:
    """List the items that have open reports, longest waiting first."""
    return queries.list_reported_items(query)


@blueprint.get("/moderation/hidden")
@require_access(AccessLevel.MODERATOR)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ModerationPageSchema)
def list_hidden_items(query: PageQuery) -> ModerationPageSchema:
    """List hidden posts and comments, most recently hidden first."""
    return queries.list_hidden_items(query)


@blueprint.post("/moderation/hide")
@require_access(AccessLevel.MODERATOR)
@blueprint.input(TargetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def hide_item(body: TargetRequest) -> Response:
    """Hide a post or a comment, reported or not, and close its reports."""
    actions.hide_item(get_current_member(), body)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/moderation/dismiss")
@require_access(AccessLevel.MODERATOR)
@blueprint.input(TargetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def dismiss_reports(body: TargetRequest) -> Response:
    """Close an item's reports, and restore it if they hid it."""
    actions.dismiss_reports(get_current_member(), body)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/moderation/restore")
@require_access(AccessLevel.MODERATOR)
@blueprint.input(TargetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def restore_item(body: TargetRequest) -> Response:
    """Restore a hidden post or comment and refund its penalty."""
    actions.restore_item(get_current_member(), body)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.delete("/moderation/members/<uuid:member_id>/name")
@require_access(AccessLevel.MODERATOR)
@blueprint.output(ModeratedMemberSchema)
def reset_member_name(member_id: uuid.UUID) -> ModeratedMemberSchema:
    """Replace a member's display name with a generated one."""
    member = actions.reset_name(get_current_member(), member_id)
    db.session.commit()
    return ModeratedMemberSchema.model_validate(member)


@blueprint.delete("/moderation/members/<uuid:member_id>/avatar")
@require_access(AccessLevel.MODERATOR)
@blueprint.output(ModeratedMemberSchema)
def reset_member_avatar(member_id: uuid.UUID) -> ModeratedMemberSchema:
    """Delete a member's avatar."""
    member = actions.reset_avatar(get_current_member(), member_id)
    db.session.commit()
    return ModeratedMemberSchema.model_validate(member)


@blueprint.put("/moderation/members/<uuid:member_id>/suspension")
@require_access(AccessLevel.MODERATOR)
@blueprint.input(SuspendMemberRequest, arg_name="body")
@blueprint.output(ModeratedMemberSchema)
def suspend_member(member_id: uuid.UUID, body: SuspendMemberRequest) -> ModeratedMemberSchema:
    """Refuse a member's writes until a date."""
    member = actions.suspend_member(get_current_member(), member_id, body.until)
    db.session.commit()
    return ModeratedMemberSchema.model_validate(member)


@blueprint.delete("/moderation/members/<uuid:member_id>/suspension")
@require_access(AccessLevel.MODERATOR)
@blueprint.output(ModeratedMemberSchema)
def lift_suspension(member_id: uuid.UUID) -> ModeratedMemberSchema:
    """End a member's suspension."""
    member = actions.lift_suspension(get_current_member(), member_id)
    db.session.commit()
    return ModeratedMemberSchema.model_validate(member)
