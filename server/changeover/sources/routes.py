from apiflask import APIBlueprint

from changeover.core.access import AccessLevel, require_access
from changeover.sources import service
from changeover.sources.schemas import SourceListSchema

blueprint = APIBlueprint("sources", __name__)


@blueprint.get("/sources")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(SourceListSchema)
def list_sources() -> SourceListSchema:
    """List every source by name. An inactive source is not polled, but keeps its articles."""
    return SourceListSchema(items=service.list_sources())
