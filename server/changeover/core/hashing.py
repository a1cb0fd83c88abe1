import hmac

from changeover.core.config import get_settings


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return an HMAC, so that a copy of the database alone cannot confirm a guessed `value`."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()
