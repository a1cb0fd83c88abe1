"""Sliding-window rate limits. They count rows in PostgreSQL, so they hold across workers."""

import ipaddress
from dataclasses import dataclass
from datetime import datetime, timedelta

from flask import request
from sqlalchemy import BigInteger, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from changeover.core.database import Base, acquire_transaction_lock, db
from changeover.core.dependencies import get_current_time
from changeover.core.errors import RateLimitError
from changeover.core.hashing import compute_keyed_hash

# One subscriber controls a whole IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64
UNKNOWN_CLIENT_ADDRESS = "unknown"


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    key_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    # Shown to the user, followed by the time to wait.
    message: str


def consume_rate_limit(limit: RateLimit, key: object) -> None:
    """Count one event for `key`, or raise `RateLimitError`.

    `key` stays locked until the transaction ends, and the event counts only if it commits.
    """
    key_hash = compute_keyed_hash(limit.name, str(key))
    acquire_transaction_lock(key_hash)
    now = get_current_time()
    event_count, earliest_expiry = db.session.execute(
        select(func.count(), func.min(RateLimitEvent.expires_at)).where(
            RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > now
        )
    ).one()
    if event_count >= limit.max_count:
        raise RateLimitError(limit.message, retry_after=earliest_expiry - now)
    db.session.add(RateLimitEvent(key_hash=key_hash, expires_at=now + limit.window))


def refund_rate_limit(limit: RateLimit, key: object) -> None:
    """Remove the newest event of `key`, for an action that failed after its commit."""
    key_hash = compute_keyed_hash(limit.name, str(key))
    acquire_transaction_lock(key_hash)
    newest_id = select(func.max(RateLimitEvent.id)).where(RateLimitEvent.key_hash == key_hash)
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.id.in_(newest_id)))


def delete_expired_rate_limit_events() -> None:
    now = get_current_time()
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at <= now))


def get_client_address() -> str:
    """Return the caller's IPv4 address or IPv6 network, as a rate limit key."""
    try:
        address = ipaddress.ip_address(request.remote_addr or "")
    except ValueError:
        return UNKNOWN_CLIENT_ADDRESS
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
