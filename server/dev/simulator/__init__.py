"""Plays the fixture matches through the operator API."""
