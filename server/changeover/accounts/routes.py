import uuid
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from changeover.accounts import blocks, profiles
from changeover.accounts.deletion import delete_member
from changeover.accounts.export import AccountExportSchema, build_account_export
from changeover.accounts.schemas import (
    AccountDeletionQuery,
    BlockedMemberListSchema,
    MemberProfileSchema,
    OwnProfileSchema,
    ProfileUpdateRequest,
    SignOutRequest,
)
from changeover.auth.sessions import get_current_member, get_optional_member, revoke_current_session
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.members.service import load_member
from changeover.notifications.tokens import unlink_device

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@require_access(AccessLevel.MEMBER)
@blueprint.output(OwnProfileSchema)
def get_own_profile() -> OwnProfileSchema:
    """Return the member's account, activity counts and badges."""
    return profiles.build_own_profile(get_current_member())


@blueprint.patch("/me")
@require_access(AccessLevel.MEMBER)
@blueprint.input(ProfileUpdateRequest, arg_name="body")
@blueprint.output(OwnProfileSchema)
def update_own_profile(body: ProfileUpdateRequest) -> OwnProfileSchema:
    """Change the display name or avatar, or accept the community rules."""
    member = get_current_member()
    profiles.update_profile(member, body)
    db.session.commit()
    return profiles.build_own_profile(member)


@blueprint.get("/me/export")
@require_access(AccessLevel.MEMBER)
@blueprint.output(AccountExportSchema)
def export_account() -> AccountExportSchema:
    """Return the member's data as one document."""
    return build_account_export(get_current_member())


@blueprint.delete("/me")
@require_access(AccessLevel.MEMBER)
@blueprint.input(AccountDeletionQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def delete_account(query: AccountDeletionQuery) -> Response:
    """Delete the account at once and revoke all of its tokens."""
    delete_member(get_current_member(), erase_content=query.erase_content)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.post("/auth/sign-out")
@require_access(AccessLevel.MEMBER)
@blueprint.input(SignOutRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def sign_out_member(body: SignOutRequest) -> Response:
    """Revoke this token and stop the member's notifications on this phone."""
    if body.device_id is not None:
        unlink_device(body.device_id, get_current_member().id)
    revoke_current_session()
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.get("/members/<uuid:member_id>")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.output(MemberProfileSchema)
def get_member_profile(member_id: uuid.UUID) -> MemberProfileSchema:
    """Return a member's public profile."""
    return profiles.build_member_profile(load_member(member_id), get_optional_member())


@blueprint.get("/me/blocks")
@require_access(AccessLevel.MEMBER)
@blueprint.output(BlockedMemberListSchema)
def list_blocked_members() -> BlockedMemberListSchema:
    """List every blocked member, most recently blocked first."""
    return BlockedMemberListSchema(items=blocks.load_blocked_members(get_current_member().id))


@blueprint.put("/me/blocks/<uuid:member_id>")
@require_access(AccessLevel.MEMBER)
@blueprint.output({}, status_code=204)
def block_member(member_id: uuid.UUID) -> Response:
    """Hide a member's posts and comments from the caller."""
    blocks.create_block(get_current_member().id, member_id)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.delete("/me/blocks/<uuid:member_id>")
@require_access(AccessLevel.MEMBER)
@blueprint.output({}, status_code=204)
def unblock_member(member_id: uuid.UUID) -> Response:
    """Undo a block."""
    blocks.delete_block(get_current_member().id, member_id)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)
