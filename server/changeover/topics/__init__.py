"""Players, tournaments, tours and themes."""
