from typing import Protocol


class PushSender(Protocol):
    """Delivers one notification to one device."""
