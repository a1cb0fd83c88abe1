from collections.abc import Sequence

from sqlalchemy import func, select

from changeover.core.database import db
from changeover.core.errors import ConflictError, InvalidInputError, NotFoundError
from changeover.core.text import build_slug
from changeover.sources.models import PollState, Source, SourceKind
from changeover.sources.urls import MAX_URL_LENGTH, is_http_url

MAX_NAME_LENGTH = 60


def list_sources() -> Sequence[Source]:
    return db.session.scalars(select(Source).order_by(func.lower(Source.name))).all()


def load_poll_states() -> dict[str, PollState]:
    """Map the id of each source that has been polled to its state."""
    return {state.source_id: state for state in db.session.scalars(select(PollState))}


def add_source(name: str, kind: SourceKind, feed_url: str) -> Source:
    """Add an active source whose id is the slug of `name`."""
    source = Source(id=build_slug(name), name=name.strip(), kind=kind, feed_url=feed_url.strip())
    validate_source(source)
    reject_duplicate_source(source)
    db.session.add(source)
    return source


def validate_source(source: Source) -> None:
    if not source.id or len(source.name) > MAX_NAME_LENGTH or not source.name.isprintable():
        raise InvalidInputError(
            f"name must have at most {MAX_NAME_LENGTH} printable characters, "
            "including a letter or digit"
        )
    if not is_http_url(source.feed_url):
        raise InvalidInputError(
            f"feed_url must be an http(s) URL of at most {MAX_URL_LENGTH} characters, "
            "without credentials"
        )


def reject_duplicate_source(source: Source) -> None:
    duplicate_id = db.session.scalar(select(Source.id).filter_by(feed_url=source.feed_url))
    if duplicate_id is not None:
        raise ConflictError(f"source id={duplicate_id!r} already has feed_url={source.feed_url!r}")
    if db.session.get(Source, source.id) is not None:
        raise ConflictError(f"source id={source.id!r} already exists; choose another name")


def set_source_active(source_id: str, *, is_active: bool) -> None:
    source = db.session.get(Source, source_id)
    if source is None:
        raise NotFoundError(f"no source has id={source_id!r}; `flask sources list` shows the ids")
    source.active = is_active
