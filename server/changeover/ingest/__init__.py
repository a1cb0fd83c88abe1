"""Polls sources, stores their articles, and clusters and prunes them."""
