"""`python -m dev.stack` runs everything that development needs."""
