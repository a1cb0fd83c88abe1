"""A member's synchronized follows, blocks and notification toggles."""
