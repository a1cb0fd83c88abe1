from typing import Protocol


class ReceiptVerifier(Protocol):
    """Checks a purchase receipt with the store that issued it."""
