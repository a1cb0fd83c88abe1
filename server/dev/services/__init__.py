"""The HTTP server of the fixture publishers and the /dev/ endpoints."""
