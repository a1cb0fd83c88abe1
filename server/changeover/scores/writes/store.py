"""Saves validated match states, with their events and notifications."""

import uuid
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from sqlalchemy import insert, select

from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.core.realtime.events import publish_events
from changeover.scores.enums import FINAL_STATUSES, IN_PLAY_STATUSES, MatchStatus
from changeover.scores.events import MATCH_UPDATED
from changeover.scores.models import Match, Tournament
from changeover.scores.rules.match_state import MatchState
from changeover.scores.rules.updates import resolve_finish_time
from changeover.scores.writes.columns import build_column_values
from changeover.scores.writes.notifications import queue_notifications

# A new result that is older than this is archive data, which gets no event or notification.
MIN_ARCHIVE_AGE = timedelta(days=1)


@dataclass(frozen=True)
class MatchWrite:
    match_id: uuid.UUID
    tournament: Tournament
    state: MatchState
    # None when the write creates the match.
    stored_match: Match | None


def save_match(match: Match, state: MatchState, *, should_notify: bool = True) -> Match:
    write = MatchWrite(match.id, match.tournament, state, match)
    save_matches([write], get_current_time(), should_notify=should_notify)
    return load_matches([match.id])[match.id]


def save_matches(
    writes: Collection[MatchWrite], observed_at: datetime, *, should_notify: bool = True
) -> None:
    now = get_current_time()
    timed_writes = [add_finish_time(write, now) for write in writes]
    recent_writes = [write for write in timed_writes if not is_archive_result(write, now)]
    # Decided before write_rows, which overwrites the stored status.
    notification_times = {
        write.match_id: time
        for write in recent_writes
        if should_notify and (time := get_notification_time(write, now))
    }
    write_rows(timed_writes, observed_at, now)
    publish_events(MATCH_UPDATED, [(item.tournament.id, item.match_id) for item in recent_writes])
    for match in load_matches(notification_times).values():
        queue_notifications(match, notification_times[match.id])


def load_matches(match_ids: Collection[uuid.UUID]) -> dict[uuid.UUID, Match]:
    if not match_ids:
        return {}
    query = select(Match).where(Match.id.in_(match_ids)).execution_options(populate_existing=True)
    return {match.id: match for match in db.session.scalars(query)}


def add_finish_time(write: MatchWrite, now: datetime) -> MatchWrite:
    match = write.stored_match
    last_in_play_at = match.updated_at if match and match.status in IN_PLAY_STATUSES else None
    finished_at = resolve_finish_time(write.state, last_in_play_at, now)
    return replace(write, state=replace(write.state, finished_at=finished_at))


def is_archive_result(write: MatchWrite, now: datetime) -> bool:
    finished_at = write.state.finished_at or now
    return write.stored_match is None and now - finished_at > MIN_ARCHIVE_AGE


def get_notification_time(write: MatchWrite, now: datetime) -> datetime | None:
    """Return when the match started or ended, if `write` starts or ends it."""
    status = write.state.score.status
    if status in FINAL_STATUSES:
        return write.state.finished_at
    if status is not MatchStatus.LIVE:
        return None
    if write.stored_match is None:
        return min(write.state.start_time, now)
    return now if write.stored_match.status is MatchStatus.SCHEDULED else None


def write_rows(writes: Sequence[MatchWrite], observed_at: datetime, now: datetime) -> None:
    new_rows = []
    for write in writes:
        values = build_column_values(write.state, write.tournament)
        values.update(observed_at=observed_at, updated_at=now)
        if match := write.stored_match:
            for name, value in values.items():
                setattr(match, name, value)
            match.version += 1
        else:
            new_rows.append({**values, "id": write.match_id, "version": 1})
    if new_rows:
        # Without render_nulls, rows that have different null columns need separate statements.
        db.session.execute(insert(Match).execution_options(render_nulls=True), new_rows)
    db.session.flush()
