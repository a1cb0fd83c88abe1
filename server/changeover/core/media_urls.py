"""Records store media ids and the API exchanges URLs, so that PUBLIC_URL can change."""

import re
import uuid

from changeover.core.config import get_settings

MEDIA_PATH_PATTERN = re.compile(r"/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg\Z")


def build_media_url(media_id: uuid.UUID) -> str:
    return f"{get_settings().public_url}/media/{media_id}.jpg"


def parse_media_url(url: str) -> uuid.UUID | None:
    match = MEDIA_PATH_PATTERN.search(url)
    return uuid.UUID(match[1]) if match else None
