from pydantic import Field

from changeover.core.pagination import MAX_PAGE_SIZE, PageQuery
from changeover.core.schemas import SLUG_PATTERN, ResponseSchema
from changeover.topics.models import Surface, TopicType

MAX_SEARCH_TEXT_LENGTH = 100
SLUG_LIST_PATTERN = rf"^({SLUG_PATTERN}(,{SLUG_PATTERN}){{0,{MAX_PAGE_SIZE - 1}}})?$"


class TopicListQuery(PageQuery):
    q: str = Field(
        default="",
        max_length=MAX_SEARCH_TEXT_LENGTH,
        description="Word prefixes of a name or alias. Accents and case are ignored.",
    )
    type: TopicType | None = None
    ids: str | None = Field(
        default=None,
        pattern=SLUG_LIST_PATTERN,
        description=f"Up to {MAX_PAGE_SIZE} comma-separated ids, all returned in one page.",
    )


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
    next_cursor: str | None
