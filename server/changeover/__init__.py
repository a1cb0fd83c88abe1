"""The Changeover server."""
