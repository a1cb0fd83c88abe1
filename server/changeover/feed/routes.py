import uuid

from apiflask import APIBlueprint

from changeover.articles.content_filter import ContentFilter, accept_content_filter
from changeover.core.access import AccessLevel, require_access
from changeover.feed import details, service
from changeover.feed.schemas import ArticleDetailSchema, ClusterSchema, FeedPageSchema, FeedQuery

blueprint = APIBlueprint("feed", __name__)


@blueprint.get("/feed")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.input(FeedQuery, location="query", arg_name="query")
@blueprint.output(FeedPageSchema)
def list_feed(query: FeedQuery, content_filter: ContentFilter) -> FeedPageSchema:
    """List one unblocked article per cluster, by rank or by date."""
    return service.list_feed(query, content_filter)


@blueprint.get("/articles/<uuid:article_id>")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.output(ArticleDetailSchema)
def get_article(article_id: uuid.UUID, content_filter: ContentFilter) -> ArticleDetailSchema:
    """Get an article with its topics. Blocks affect only its counts."""
    return details.get_article_detail(article_id, content_filter)


@blueprint.get("/clusters/<uuid:cluster_id>")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.output(ClusterSchema)
def get_cluster(cluster_id: uuid.UUID, content_filter: ContentFilter) -> ClusterSchema:
    """Get a cluster's unblocked articles, newest first. The id of a merged cluster resolves."""
    return details.get_cluster_detail(cluster_id, content_filter)
