from apiflask import APIBlueprint

from changeover.articles.content_filter import ContentFilter, accept_content_filter
from changeover.core.access import AccessLevel, require_access
from changeover.widget import service
from changeover.widget.schemas import WidgetQuery, WidgetSchema

blueprint = APIBlueprint("widget", __name__)


@blueprint.get("/widget")
@require_access(AccessLevel.PUBLIC)
@accept_content_filter(blueprint)
@blueprint.input(WidgetQuery, location="query", arg_name="query")
@blueprint.output(WidgetSchema)
def get_widget(query: WidgetQuery, content_filter: ContentFilter) -> WidgetSchema:
    """Get one followed match, live or next, and the top two headlines."""
    return service.build_widget(content_filter, is_spoiler_free=query.spoiler_free)
