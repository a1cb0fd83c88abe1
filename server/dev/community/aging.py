import uuid
from datetime import timedelta

from changeover.posts.locks import lock_post


def age_post(post_id: uuid.UUID, day_count: int) -> None:
    """Backdate a post, which can end its edit window and close its poll."""
    lock_post(post_id).created_at -= timedelta(days=day_count)
