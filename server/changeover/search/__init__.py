"""Full-text search across articles and topics."""
