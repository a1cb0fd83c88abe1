from changeover.core.schemas import ResponseSchema
from changeover.sources.models import SourceKind


class SourceSchema(ResponseSchema):
    id: str
    name: str
    kind: SourceKind
    feed_url: str
    logo_url: str | None
    active: bool


class SourceListSchema(ResponseSchema):
    items: list[SourceSchema]
