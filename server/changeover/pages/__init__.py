"""Plain HTML pages: privacy policy, community rules, contact and account deletion."""
