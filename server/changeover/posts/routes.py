import uuid
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from changeover.articles.content_filter import ContentFilter, accept_content_filter
from changeover.auth.sessions import get_current_member, get_optional_member
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.core.pagination import PageQuery
from changeover.posts import comment_routes, post_queries, service, vote_routes
from changeover.posts.request_schemas import CreatePostRequest, EditPostRequest, PostListQuery
from changeover.posts.schemas import DiscussionSchema, PostPageSchema, PostSchema
from changeover.posts.serializers import serialize_post, serialize_posts
from changeover.posts.visibility import get_readable_post

blueprint = APIBlueprint("posts", __name__)
blueprint.register_blueprint(comment_routes.blueprint)
blueprint.register_blueprint(vote_routes.blueprint)


@blueprint.get("/posts")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(PostListQuery, location="query", arg_name="query")
@accept_content_filter(blueprint)
@blueprint.output(PostPageSchema)
def list_posts(query: PostListQuery, content_filter: ContentFilter) -> PostPageSchema:
    """List the Community feed."""
    viewer = get_optional_member()
    page = post_queries.list_posts(viewer, query)
    items = serialize_posts(page.items, viewer, content_filter)
    return PostPageSchema(items=items, next_cursor=page.next_cursor)


@blueprint.get("/members/<uuid:member_id>/posts")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.input(PageQuery, location="query", arg_name="query")
@accept_content_filter(blueprint)
@blueprint.output(PostPageSchema)
def list_member_posts(
    member_id: uuid.UUID, query: PageQuery, content_filter: ContentFilter
) -> PostPageSchema:
    """List a member's posts, newest first. Only that member gets the hidden ones."""
    viewer = get_optional_member()
    page = post_queries.list_member_posts(member_id, viewer, query)
    items = serialize_posts(page.items, viewer, content_filter)
    return PostPageSchema(items=items, next_cursor=page.next_cursor)


@blueprint.post("/posts")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(CreatePostRequest, arg_name="body")
@accept_content_filter(blueprint)
@blueprint.output(PostSchema, status_code=201)
def create_post(body: CreatePostRequest, content_filter: ContentFilter) -> PostSchema:
    """Create a story or a poll."""
    post = service.create_post(get_current_member(), body)
    db.session.commit()
    return serialize_post(post, get_current_member(), content_filter)


@blueprint.get("/posts/<uuid:post_id>")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@accept_content_filter(blueprint)
@blueprint.output(PostSchema)
def get_post(post_id: uuid.UUID, content_filter: ContentFilter) -> PostSchema:
    """Get a post. Only its author gets a hidden one."""
    viewer = get_optional_member()
    return serialize_post(get_readable_post(post_id, viewer), viewer, content_filter)


@blueprint.patch("/posts/<uuid:post_id>")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.input(EditPostRequest, arg_name="body")
@accept_content_filter(blueprint)
@blueprint.output(PostSchema)
def edit_post(
    post_id: uuid.UUID, body: EditPostRequest, content_filter: ContentFilter
) -> PostSchema:
    """Edit the caller's post within 24 hours. Poll options lock at the first vote."""
    post = service.edit_post(get_current_member(), post_id, body)
    db.session.commit()
    return serialize_post(post, get_current_member(), content_filter)


@blueprint.delete("/posts/<uuid:post_id>")
@require_access(AccessLevel.ACTIVE_MEMBER)
@blueprint.output({}, status_code=204)
def delete_post(post_id: uuid.UUID) -> Response:
    """Delete the caller's post. It remains as "[removed]" while it has comments."""
    service.delete_post(get_current_member(), post_id)
    db.session.commit()
    return Response(status=HTTPStatus.NO_CONTENT)


@blueprint.get("/articles/<uuid:article_id>/discussion")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.output(DiscussionSchema)
def get_article_discussion(article_id: uuid.UUID) -> DiscussionSchema:
    """Find the oldest visible post that links to any article of this article's cluster."""
    post = post_queries.find_discussion_post(article_id, get_optional_member())
    if post is None:
        return DiscussionSchema(post_id=None, comment_count=0)
    return DiscussionSchema(post_id=post.id, comment_count=post.comment_count)
