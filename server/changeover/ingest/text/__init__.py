"""Turns a publisher's title and summary into plain text. Every function is pure."""
