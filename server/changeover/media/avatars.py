from changeover.media.service import attach_media
from changeover.members.models import Member


def set_avatar(member: Member, url: str | None) -> None:
    """Replace the avatar with the member's upload at `url`, or remove it when `url` is None."""
    media_ids = attach_media(
        [] if url is None else [url],
        member.id,
        field="avatarUrl",
        current_ids=[] if member.avatar_id is None else [member.avatar_id],
    )
    member.avatar_id = media_ids[0] if media_ids else None
