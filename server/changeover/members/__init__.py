"""Member records."""
