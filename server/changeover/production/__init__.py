"""Builds the application from environment variables, with the real outside services."""
