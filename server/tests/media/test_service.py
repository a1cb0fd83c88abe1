import pytest

from changeover.core.database import db
from changeover.core.errors import InvalidInputError
from changeover.media.models import Media, MediaStatus
from changeover.media.service import attach_media, delete_media
from changeover.media.storage import get_file_path
from tests.factories.media import create_media, create_media_url
from tests.factories.members import create_member


@pytest.fixture
def member(app):
    return create_member()


def test_attachment_keeps_order_and_drops_duplicates(member):
    first, second = create_media(member), create_media(member)

    media_ids = attach_media([second.url, first.url, second.url], member.id, field="imageUrls")

    assert media_ids == [second.id, first.id]


def test_attachment_publishes_upload(member):
    media = create_media(member)

    attach_media([media.url], member.id, field="imageUrls")

    assert media.status is MediaStatus.PUBLIC


@pytest.mark.parametrize(
    "create_url",
    [
        pytest.param(lambda _member: create_media_url(create_member()), id="other member"),
        pytest.param(lambda _member: create_media_url(None), id="signed-out reader"),
        pytest.param(lambda member: create_media_url(member, MediaStatus.PUBLIC), id="attached"),
        pytest.param(lambda member: create_media_url(member, MediaStatus.RESTRICTED), id="hidden"),
        pytest.param(lambda _member: "https://example.com/photo.jpg", id="external"),
    ],
)
def test_only_own_unattached_upload_can_be_attached(member, create_url):
    url = create_url(member)

    with pytest.raises(InvalidInputError) as error_info:
        attach_media([url], member.id, field="imageUrls")

    assert error_info.value.field == "imageUrls"


def test_edit_deletes_only_omitted_media(member):
    kept, omitted = (create_media(member, MediaStatus.PUBLIC) for _ in range(2))
    current_ids = [kept.id, omitted.id]

    attach_media([kept.url], member.id, field="imageUrls", current_ids=current_ids)

    assert [db.session.get(Media, media_id) for media_id in current_ids] == [kept, None]


def test_file_is_deleted_only_after_outermost_commit(member):
    media_id = create_media(member).id

    with db.session.begin_nested():
        delete_media([media_id])
    assert get_file_path(media_id).exists()

    db.session.commit()
    assert not get_file_path(media_id).exists()


def test_rollback_keeps_file(member):
    media_id = create_media(member).id
    db.session.commit()

    delete_media([media_id])
    db.session.rollback()
    db.session.commit()

    assert get_file_path(media_id).exists()
