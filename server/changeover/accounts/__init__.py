"""A member's profile, sign-out, member blocks, data export and deletion."""
