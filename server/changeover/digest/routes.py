from apiflask import APIBlueprint

from changeover.articles.content_filter import ContentFilter, accept_content_filter
from changeover.core.access import AccessLevel, require_access
from changeover.digest import service
from changeover.digest.schemas import DigestQuery, DigestSchema

blueprint = APIBlueprint("digest", __name__)


@blueprint.get("/digest")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.input(DigestQuery, location="query", arg_name="query")
@blueprint.output(DigestSchema)
def get_digest(query: DigestQuery, content_filter: ContentFilter) -> DigestSchema:
    """Get the results, most covered clusters and videos since a time, and the next matches."""
    return service.build_digest(query.since, content_filter)
