from typing import Annotated

from pydantic import StringConstraints

MAX_URL_LENGTH = 500

MediaUrl = Annotated[str, StringConstraints(max_length=MAX_URL_LENGTH)]
