"""Finds the topics that an article's title and excerpt mention."""
