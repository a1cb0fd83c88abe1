from changeover.core.schemas import ResponseSchema
from changeover.topics.models import Surface, TopicType


class TopicSchema(ResponseSchema):
    id: str
    type: TopicType
    name: str
    short_name: str
    aliases: list[str]
    country: str | None
    surface: Surface | None
    tour_topic_id: str | None


class TopicListSchema(ResponseSchema):
    items: list[TopicSchema]
