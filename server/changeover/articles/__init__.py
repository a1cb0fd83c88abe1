"""Stored articles and clusters, and the filter that applies a user's blocks."""
