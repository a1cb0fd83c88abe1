"""The publishers whose feeds are polled."""
