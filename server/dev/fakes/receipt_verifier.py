class FakeReceiptVerifier:
    """Verifies the receipts of the fake store."""
