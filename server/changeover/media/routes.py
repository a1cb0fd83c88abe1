import uuid

from apiflask import APIBlueprint, FileSchema
from flask import Response

from changeover.auth.sessions import get_optional_member, get_optional_member_id
from changeover.core.access import AccessLevel, require_access
from changeover.core.database import db
from changeover.media.downloads import build_download_response
from changeover.media.schemas import MediaUploadRequest, UploadedMediaSchema
from changeover.media.service import store_media
from changeover.media.uploads import convert_upload, limit_upload

blueprint = APIBlueprint("media", __name__)


@blueprint.post("/media")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@limit_upload
@blueprint.input(MediaUploadRequest, location="files", arg_name="body")
@blueprint.output(UploadedMediaSchema, status_code=201)
def upload_media(body: MediaUploadRequest) -> UploadedMediaSchema:
    """Store an image of up to 10 MB and 50 megapixels, for a post, an avatar or feedback."""
    media = store_media(convert_upload(body.file.stream), get_optional_member_id())
    db.session.commit()
    return UploadedMediaSchema(url=media.url)


@blueprint.get("/media/<uuid:media_id>.jpg")
@require_access(AccessLevel.OPTIONAL_MEMBER)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def download_media(media_id: uuid.UUID) -> Response:
    """Download an image. A restricted one needs the token of its uploader or a moderator."""
    return build_download_response(media_id, get_optional_member())
