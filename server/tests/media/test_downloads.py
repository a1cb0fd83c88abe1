import pytest

from changeover.media.models import MediaStatus
from changeover.media.service import publish_media, restrict_media
from changeover.media.storage import get_file_path
from changeover.members.models import MemberRole
from tests.factories.media import create_media, create_media_url
from tests.factories.members import create_auth_headers, create_member


@pytest.mark.parametrize(
    ("status", "expected_viewers"),
    [
        (MediaStatus.PUBLIC, {"reader", "member", "uploader", "moderator"}),
        (MediaStatus.RESTRICTED, {"uploader", "moderator"}),
        (MediaStatus.UNATTACHED, {"uploader"}),
    ],
)
def test_download_obeys_status(client, status, expected_viewers):
    uploader = create_member()
    url = create_media_url(uploader, status)
    headers_by_viewer = {
        "reader": {},
        "member": create_auth_headers(create_member()),
        "uploader": create_auth_headers(uploader),
        "moderator": create_auth_headers(create_member(role=MemberRole.MODERATOR)),
    }

    for viewer, headers in headers_by_viewer.items():
        expected_status = 200 if viewer in expected_viewers else 404
        assert client.get(url, headers=headers).status_code == expected_status, viewer


def test_signed_out_upload_cannot_be_downloaded(client):
    assert client.get(create_media_url(None)).status_code == 404


@pytest.mark.parametrize(
    ("status", "expected"),
    [(MediaStatus.PUBLIC, "private, no-cache"), (MediaStatus.RESTRICTED, "private, no-store")],
)
def test_shared_caches_cannot_store_image(client, status, expected):
    uploader = create_member()

    response = client.get(create_media_url(uploader, status), headers=create_auth_headers(uploader))

    assert response.headers["Cache-Control"] == expected


@pytest.mark.parametrize(("set_status", "expected"), [(publish_media, 304), (restrict_media, 404)])
def test_revalidation_obeys_current_status(client, set_status, expected):
    media = create_media(create_member(), MediaStatus.PUBLIC)
    etag = client.get(media.url).headers["ETag"]

    set_status([media.id])

    assert client.get(media.url, headers={"If-None-Match": etag}).status_code == expected


def test_missing_file_gets_404(client):
    media = create_media(create_member(), MediaStatus.PUBLIC)
    get_file_path(media.id).unlink()

    assert client.get(media.url).status_code == 404
