"""The HTTP API with which an operator keeps tournaments and matches current."""
