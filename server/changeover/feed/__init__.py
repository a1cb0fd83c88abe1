"""The ranked feed and every other article route."""
