"""The queries behind the scoreboard, match details and topic pages."""
