"""The content of the home-screen widgets."""
