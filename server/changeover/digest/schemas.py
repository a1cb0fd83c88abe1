from datetime import datetime

from pydantic import AwareDatetime, Field

from changeover.articles.schemas import ArticleSchema
from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.scores.schemas import MatchSchema


class DigestQuery(RequestSchema):
    since: AwareDatetime | None = Field(
        default=None, description="`generatedAt` of the last digest that was read to its end."
    )


class DigestSchema(ResponseSchema):
    """Covers `since` to `generatedAt`. `articles` and `videos` have one item per cluster."""

    since: datetime
    generated_at: datetime
    results: list[MatchSchema]
    articles: list[ArticleSchema]
    videos: list[ArticleSchema]
    upcoming_matches: list[MatchSchema]
