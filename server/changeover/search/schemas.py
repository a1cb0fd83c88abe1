from pydantic import Field

from changeover.articles.schemas import ArticleSchema
from changeover.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.topics.schemas import TopicSchema

MAX_SEARCH_TEXT_LENGTH = 200


class SearchQuery(RequestSchema):
    q: str = Field(max_length=MAX_SEARCH_TEXT_LENGTH)
    limit: int = Field(
        default=DEFAULT_PAGE_SIZE,
        ge=1,
        le=MAX_PAGE_SIZE,
        description="The maximum length of articles, and of videos.",
    )


class SearchResultsSchema(ResponseSchema):
    articles: list[ArticleSchema]
    videos: list[ArticleSchema]
    players: list[TopicSchema]
    tournaments: list[TopicSchema]
