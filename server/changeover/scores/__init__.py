"""Tournaments and matches, with the operator API and the CSV import."""
