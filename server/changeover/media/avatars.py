from changeover.media.models import MediaStatus
from changeover.media.service import replace_media
from changeover.members.models import Member


def set_avatar(member: Member, url: str | None) -> None:
    """Replace the avatar with the member's upload at `url`, or remove it when `url` is None."""
    member.avatar_id = replace_media(
        member.avatar_id, url, member.id, field="avatarUrl", status=MediaStatus.PUBLIC
    )
