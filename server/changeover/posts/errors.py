"""A missing, hidden, deleted or blocked item gets the same error, which reveals no cause."""

from changeover.core.errors import NotFoundError


class PostNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This post is no longer available.")


class CommentNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This comment is no longer available.")
