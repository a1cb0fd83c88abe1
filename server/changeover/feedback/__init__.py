"""Messages that users send to the operator."""
