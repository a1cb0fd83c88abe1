"""The production `ReceiptVerifier`, with one client per store."""
