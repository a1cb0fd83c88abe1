"""Fakes for the members of `Dependencies`."""
