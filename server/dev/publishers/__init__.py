"""Fictional publishers, served as RSS and Atom for the real worker to ingest."""
