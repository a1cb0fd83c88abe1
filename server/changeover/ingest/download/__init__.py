"""Downloads a feed document within limits on time, size and redirects."""
