"""Groups the articles that cover the same news into clusters."""
