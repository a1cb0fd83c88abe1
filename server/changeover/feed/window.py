"""Each web process's copy of the recent clusters, brought up to date on every request."""

import threading
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from flask import current_app
from sqlalchemy import ColumnElement, and_, bindparam, func, select, union

from changeover.articles.models import Article, ChangeTrackingMixin, Cluster
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.feed.candidates import CandidateIndex
from changeover.feed.entries import ClusterEntries, load_clusters
from changeover.feed.scoring import RANKING_PERIOD

# The extra day serves cursors, whose ranking time lies in the past.
WINDOW_DURATION = RANKING_PERIOD + timedelta(days=1)
# An older index is still correct, but its looser bounds make requests score more clusters.
MAX_INDEX_AGE = timedelta(minutes=5)


@dataclass(frozen=True)
class Window:
    # A PostgreSQL snapshot. The window reflects every transaction that is visible in it.
    snapshot: str
    start_time: datetime
    clusters: dict[uuid.UUID, ClusterEntries]
    index: CandidateIndex


def build_change_condition(model: type[ChangeTrackingMixin]) -> ColumnElement[bool]:
    """Match rows committed after the `snapshot` parameter.

    Unlike a timestamp or a sequence, a snapshot misses no transaction that commits out of order.
    """
    return and_(
        model.transaction_id >= func.txid_snapshot_xmin(bindparam("snapshot")),
        # Rows restored from another server's dump can hold ids that this one has not reached.
        model.transaction_id < func.txid_snapshot_xmax(func.txid_current_snapshot()),
        ~func.txid_visible_in_snapshot(model.transaction_id, bindparam("snapshot")),
    )


CHANGED_CLUSTERS_QUERY = union(
    select(Cluster.id).where(build_change_condition(Cluster)),
    select(Article.cluster_id).where(build_change_condition(Article)),
)


def list_changed_cluster_ids(window: Window) -> Sequence[uuid.UUID]:
    return db.session.scalars(CHANGED_CLUSTERS_QUERY, {"snapshot": window.snapshot}).all()


def get_current_snapshot() -> str:
    return str(db.session.scalar(select(func.txid_current_snapshot())))


def build_window(snapshot: str, clusters: dict[uuid.UUID, ClusterEntries], now: datetime) -> Window:
    start_time = now - WINDOW_DURATION
    recent_clusters = {
        cluster_id: entries
        for cluster_id, entries in clusters.items()
        if entries[0].published_at >= start_time
    }
    index = CandidateIndex(recent_clusters.values(), now)
    return Window(snapshot, start_time, recent_clusters, index)


def load_window(now: datetime) -> Window:
    snapshot = get_current_snapshot()
    recent_ids = select(Article.cluster_id).where(Article.published_at >= now - WINDOW_DURATION)
    return build_window(snapshot, load_clusters(Cluster.id.in_(recent_ids)), now)


def update_window(window: Window, now: datetime) -> Window:
    snapshot = get_current_snapshot()
    changed_ids = list_changed_cluster_ids(window)
    clusters = window.clusters.copy()
    for cluster_id in changed_ids:
        clusters.pop(cluster_id, None)
    return build_window(snapshot, clusters | load_clusters(Cluster.id.in_(changed_ids)), now)


def is_window_stale(window: Window, now: datetime) -> bool:
    return now - window.index.built_at > MAX_INDEX_AGE or bool(list_changed_cluster_ids(window))


class WindowCache:
    def __init__(self) -> None:
        self.lock = threading.Lock()
        self.window: Window | None = None

    def get_window(self, now: datetime) -> Window:
        if self.window is not None and not is_window_stale(self.window, now):
            return self.window
        # Connect first: requests that wait for the lock can hold every connection of the pool.
        db.session.connection()
        with self.lock:
            if self.window is None:
                self.window = load_window(now)
            elif is_window_stale(self.window, now):
                self.window = update_window(self.window, now)
            return self.window


def get_current_window() -> Window:
    """Return a window that reflects every transaction committed before this call."""
    cache: WindowCache = current_app.extensions.setdefault("feed_window", WindowCache())
    return cache.get_window(get_current_time())
