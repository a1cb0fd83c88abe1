"""Turns a feed document into typed entries. Every function is pure."""
