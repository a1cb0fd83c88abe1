"""The rules of tennis and of match updates, as pure functions."""
