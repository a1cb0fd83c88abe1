from apiflask import APIBlueprint

from changeover.articles.content_filter import ContentFilter, accept_content_filter
from changeover.core.access import AccessLevel, require_access
from changeover.search import service
from changeover.search.schemas import SearchQuery, SearchResultsSchema

blueprint = APIBlueprint("search", __name__)


@blueprint.get("/search")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.input(SearchQuery, location="query", arg_name="query")
@blueprint.output(SearchResultsSchema)
def search_content(query: SearchQuery, content_filter: ContentFilter) -> SearchResultsSchema:
    """Search articles, videos, players and tournaments. The last word may be incomplete."""
    return service.search_content(query.q, query.limit, content_filter)
