"""The bounds of each input value, shared by the operator API and the import."""

from datetime import date, datetime
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints, ValidationError

from changeover.core.errors import InvalidInputError
from changeover.core.text import normalize_text

MIN_YEAR = 1870
MAX_YEAR = 2100
BEST_OF_VALUES = (1, 3, 5)

DateOrTime = TypeVar("DateOrTime", date, datetime)


def validate_year(value: DateOrTime) -> DateOrTime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


def validate_display_text(text: str) -> str:
    """Return `text` with each run of white space replaced by one space."""
    text = " ".join(text.split())
    if not text.isprintable() or not normalize_text(text):
        raise ValueError("text must contain a letter or digit, and no control character")
    return text


def validate_best_of(best_of: int) -> int:
    if best_of not in BEST_OF_VALUES:
        raise ValueError(f"bestOf={best_of} must be one of {BEST_OF_VALUES}")
    return best_of


Name = Annotated[str, StringConstraints(max_length=100), AfterValidator(validate_display_text)]
ShortText = Annotated[str, StringConstraints(max_length=60), AfterValidator(validate_display_text)]
CountryCode = Annotated[str, Field(pattern="^[A-Z]{2}$", description="ISO 3166-1 alpha-2.")]
Seed = Annotated[int, Field(ge=1, le=128)]
DrawIndex = Annotated[int, Field(ge=0, le=127)]
BestOf = Annotated[int, Field(description="1, 3 or 5."), AfterValidator(validate_best_of)]
Day = Annotated[date, AfterValidator(validate_year)]
Time = Annotated[AwareDatetime, AfterValidator(validate_year)]


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    details = error.errors()[0]
    field = ".".join(map(str, details["loc"]))
    return InvalidInputError(details["msg"].removeprefix("Value error, "), field=field or None)
