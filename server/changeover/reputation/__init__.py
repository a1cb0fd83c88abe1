"""The reputation ledger and badges."""
