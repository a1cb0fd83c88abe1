"""Push tokens and the delivery of match notifications."""
