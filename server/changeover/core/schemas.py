"""Base classes and field types of request and response schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_SLUG_LENGTH = 36
SLUG_PATTERN = rf"[a-z0-9][a-z0-9-]{{0,{MAX_SLUG_LENGTH - 1}}}"

Slug = Annotated[str, StringConstraints(pattern=rf"^{SLUG_PATTERN}$")]


class ResponseSchema(BaseModel):
    """Fields have no defaults, so the generated client types them as required."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class RequestSchema(BaseModel):
    """A JSON body, query string or set of headers. Strings are trimmed."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, str_strip_whitespace=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        """PostgreSQL cannot store or compare text that contains U+0000."""
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise PydanticCustomError("nul_character", "Text must not contain a NUL character")
        return value


class ErrorResponseSchema(ResponseSchema):
    """The body of every error. `field` is null when no single input caused it."""

    field: str | None
    message: str
