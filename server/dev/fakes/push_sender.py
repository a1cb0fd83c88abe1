class FakePushSender:
    """Records each send."""
