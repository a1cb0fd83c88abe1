"""The fixture community: members, posts, comments, votes, tags and reports."""
