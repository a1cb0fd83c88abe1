"""Lets concurrent requests share one read, as when every phone refetches a score at once."""

from collections.abc import Callable, Hashable
from concurrent.futures import Future
from threading import Lock
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

from flask import current_app

from changeover.core.database import db

Result = TypeVar("Result")


class CallGroup(Generic[Result]):
    """Runs one call at a time. Its outcome goes to every caller that arrived before it started."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._next_outcome: Future[Result] = Future()

    def share_call(self, function: Callable[[], Result]) -> Result:
        outcome = self._next_outcome
        with self._lock:
            if not outcome.done():
                self._next_outcome = Future()
                try:
                    outcome.set_result(function())
                except Exception as error:
                    outcome.set_exception(error)
        return outcome.result()


def coalesce_read(key: Hashable, read: Callable[[], Result]) -> Result:
    """Return the result of a `read` that starts after this call does, so it is never stale.

    Only a read-only request may call this. The result is shared: it must hold no database row,
    and the caller must not change it.
    """
    # Releases the connection, which the read that this request waits for may need.
    db.session.commit()
    groups = current_app.extensions.setdefault("call_groups", WeakValueDictionary())
    group: CallGroup[Result] = groups.setdefault(key, CallGroup())
    return group.share_call(read)
