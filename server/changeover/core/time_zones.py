import functools
import zoneinfo
from typing import Annotated

from pydantic import AfterValidator, Field

MAX_TIME_ZONE_LENGTH = 64

list_time_zones = functools.cache(zoneinfo.available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("timeZone must be an IANA name, such as Europe/London")
    return time_zone


TimeZoneName = Annotated[
    str, Field(max_length=MAX_TIME_ZONE_LENGTH), AfterValidator(validate_time_zone)
]
