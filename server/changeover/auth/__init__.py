"""Sign-in by email code, and session tokens."""
