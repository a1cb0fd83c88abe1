"""Community posts, comments, poll votes and upvotes."""
