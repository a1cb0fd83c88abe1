import io

from PIL import Image

from changeover.core.database import db
from changeover.media.models import MediaStatus
from changeover.media.service import store_media


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 20), "green")).save(output, image_format, **options)
    return output.getvalue()


def create_media(uploader, status=MediaStatus.UNATTACHED):
    """`uploader` is None for a signed-out reader."""
    media = store_media(encode_image(), uploader.id if uploader else None)
    media.status = status
    db.session.flush()
    return media


def create_media_url(uploader, status=MediaStatus.UNATTACHED):
    return create_media(uploader, status).url
