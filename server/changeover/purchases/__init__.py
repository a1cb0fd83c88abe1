"""Verified ad-removal purchases."""
