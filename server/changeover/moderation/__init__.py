"""Reports, the moderation queue and suspensions."""
