from apiflask import APIBlueprint

from changeover.core.access import AccessLevel, require_access
from changeover.topics import search, service
from changeover.topics.schemas import TopicListQuery, TopicListSchema, TopicSchema

blueprint = APIBlueprint("topics", __name__)


@blueprint.get("/topics")
@require_access(AccessLevel.PUBLIC)
@blueprint.input(TopicListQuery, location="query", arg_name="query")
@blueprint.output(TopicListSchema)
def list_topics(query: TopicListQuery) -> TopicListSchema:
    """List topics, the most prominent first or, with `q`, the best match first."""
    page = search.list_topics(query)
    return TopicListSchema(items=page.items, next_cursor=page.next_cursor)


@blueprint.get("/topics/<slug:topic_id>")
@require_access(AccessLevel.PUBLIC)
@blueprint.output(TopicSchema)
def get_topic(topic_id: str) -> TopicSchema:
    """Get one topic."""
    return TopicSchema.model_validate(service.get_topic(topic_id))
