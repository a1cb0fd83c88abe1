from datetime import datetime
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import StringConstraints

from changeover.core.schemas import RequestSchema, ResponseSchema
from changeover.media.models import MediaStatus

MAX_URL_LENGTH = 500

MediaUrl = Annotated[str, StringConstraints(max_length=MAX_URL_LENGTH)]


class MediaUploadRequest(RequestSchema):
    file: UploadFile


class UploadedMediaSchema(ResponseSchema):
    url: str


class ExportedMediaSchema(UploadedMediaSchema):
    status: MediaStatus
    created_at: datetime
