"""The production `PushSender`, with one channel per platform."""
