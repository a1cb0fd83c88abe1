import uuid
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from changeover.auth.sessions import get_current_member, get_optional_member
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.pagination import PageQuery
from changeover.posts import comment_queries, comments
from changeover.posts.request_schemas import (
    CommentListQuery,
    CreateCommentRequest,
    EditCommentRequest,
)
from changeover.posts.schemas import CommentPageSchema, CommentSchema, MemberCommentPageSchema
from changeover.posts.serializers import serialize_comment, serialize_member_comments

blueprint = APIBlueprint("comments", __name__)


@blueprint.get("/posts/<uuid:post_id>/comments")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(CommentListQuery, location="query", arg_name="query")
@blueprint.output(CommentPageSchema)
def list_post_comments(post_id: uuid.UUID, query: CommentListQuery) -> CommentPageSchema:
    """List a post's comments. Only its author gets a hidden comment."""
    viewer = get_optional_member()
    page = comment_queries.list_post_comments(post_id, viewer, query)
    items = [serialize_comment(comment, viewer) for comment in page.items]
    return CommentPageSchema(items=items, next_cursor=page.next_cursor)


@blueprint.get("/members/<uuid:member_id>/comments")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MemberCommentPageSchema)
def list_member_comments(member_id: uuid.UUID, query: PageQuery) -> MemberCommentPageSchema:
    """List a member's comments with their posts' titles, newest first."""
    viewer = get_optional_member()
    page = comment_queries.list_member_comments(member_id, viewer, query)
    items = serialize_member_comments(page.items, viewer)
    return MemberCommentPageSchema(items=items, next_cursor=page.next_cursor)


@blueprint.post("/comments")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(CreateCommentRequest, arg_name="body")
@blueprint.output(CommentSchema, status_code=201)
def create_comment(body: CreateCommentRequest) -> CommentSchema:
    """Comment on a post."""
    comment = comments.create_comment(get_current_member(), body)
    db.session.commit()
    return serialize_comment(comment, get_current_member())


@blueprint.patch("/comments/<uuid:comment_id>")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(EditCommentRequest, arg_name="changes")
@blueprint.output(CommentSchema)
def edit_comment(comment_id: uuid.UUID, changes: EditCommentRequest) -> CommentSchema:
    """Edit the caller's comment within 24 hours."""
    comment = comments.edit_comment(get_current_member(), comment_id, changes.body)
    db.session.commit()
    return serialize_comment(comment, get_current_member())


@blueprint.delete("/comments/<uuid:comment_id>")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.output({}, status_code=204)
def delete_comment(comment_id: uuid.UUID) -> Response:
    """Delete the caller's comment."""
    comments.delete_comment(get_current_member(), comment_id)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)
