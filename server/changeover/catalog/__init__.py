"""The shipped sources and topics."""
