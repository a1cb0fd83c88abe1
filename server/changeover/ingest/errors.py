class FeedError(Exception):
    """A poll failed because of the publisher or the network. Operators read the message."""

    def __init__(self, message: str, retry_after: str | None = None) -> None:
        super().__init__(message)
        # The value of the response's Retry-After header.
        self.retry_after = retry_after
