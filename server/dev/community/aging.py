import uuid
from datetime import timedelta

from changeover.core.errors import InvalidInputError
from changeover.posts.locks import lock_post

MAX_DAY_COUNT = 3650


def age_post(post_id: uuid.UUID, day_count: int) -> None:
    """Backdate a post, which can end its edit window and close its poll."""
    if not 0 < day_count <= MAX_DAY_COUNT:
        message = f"days={day_count} must be between 1 and {MAX_DAY_COUNT}"
        raise InvalidInputError(message, field="days")
    lock_post(post_id).created_at -= timedelta(days=day_count)
