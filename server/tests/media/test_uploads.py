import io
import resource
import uuid

import pytest
from PIL import Image
from sqlalchemy import select

from changeover.core.config import get_settings
from changeover.core.database import db
from changeover.core.errors import ServiceUnavailableError
from changeover.media.models import Media
from changeover.media.storage import get_file_path, write_file
from changeover.media.uploads import MAX_FILE_BYTES, MEMBER_UPLOAD_LIMIT, READER_UPLOAD_LIMIT
from tests.factories.media import encode_image
from tests.factories.members import create_auth_headers, create_member
from tests.support.rate_limits import exhaust_rate_limit


def upload_file(client, content, headers=None):
    data = {"file": (io.BytesIO(content), "../holiday.jpg")}
    return client.post("/media", data=data, headers=headers)


def test_uploader_downloads_converted_image(client):
    headers = create_auth_headers(create_member())
    url = upload_file(client, encode_image(image_format="PNG"), headers).json["url"]

    response = client.get(url, headers=headers)

    assert response.content_type == "image/jpeg"
    assert Image.open(io.BytesIO(response.data)).format == "JPEG"


def test_url_omits_original_file_name(client):
    assert "holiday" not in upload_file(client, encode_image()).json["url"]


@pytest.mark.parametrize("content", [b"", b"<svg></svg>"])
def test_non_image_is_field_error(client, content):
    response = upload_file(client, content)

    assert (response.status_code, response.json["field"]) == (422, "file")


@pytest.mark.parametrize("options", [{}, {"data": {"file": "text"}}, {"json": {"file": "text"}}])
def test_missing_file_is_field_error(client, options):
    response = client.post("/media", **options)

    assert (response.status_code, response.json["field"]) == (422, "file")


def test_file_at_size_limit_is_accepted(client):
    assert upload_file(client, encode_image().ljust(MAX_FILE_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_oversized_file_is_field_error(client, byte_count):
    response = upload_file(client, encode_image().ljust(byte_count))

    assert (response.status_code, response.json["field"]) == (413, "file")
    assert "10 MB" in response.json["message"]


def test_refused_uploads_count_toward_reader_limit(client):
    for _ in range(READER_UPLOAD_LIMIT.max_count):
        upload_file(client, b"text")

    assert upload_file(client, encode_image()).status_code == 429


def test_member_uploads_are_limited(client):
    member = create_member()
    exhaust_rate_limit(MEMBER_UPLOAD_LIMIT, member.rate_limit_key)

    assert upload_file(client, encode_image(), create_auth_headers(member)).status_code == 429


def test_unwritable_media_directory_gets_503_and_no_row(client):
    get_settings().media_directory.write_text("a file, not a directory")

    assert upload_file(client, encode_image()).status_code == 503
    assert db.session.scalars(select(Media)).all() == []


def test_interrupted_write_leaves_no_partial_file(app):
    media_id = uuid.uuid4()
    initial_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    # As on a full disk, the kernel writes the first bytes and then fails.
    resource.setrlimit(resource.RLIMIT_FSIZE, (MAX_FILE_BYTES, initial_limits[1]))
    try:
        with pytest.raises(ServiceUnavailableError):
            write_file(media_id, bytes(MAX_FILE_BYTES + 1))
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, initial_limits)

    assert not get_file_path(media_id).exists()
