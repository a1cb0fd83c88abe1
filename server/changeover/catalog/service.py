from sqlalchemy.dialects.postgresql import insert

from changeover.catalog.records import read_sources, read_topics
from changeover.core.database import db
from changeover.sources.models import Source
from changeover.topics.service import save_topics


def load_topics() -> int:
    """Insert or update the shipped topics and return their count."""
    topics = read_topics()
    save_topics(topics)
    return len(topics)


def load_sources() -> int:
    """Insert the missing shipped sources and return their count.

    A source whose id or feed URL is already stored keeps the operator's settings.
    """
    rows = [
        {
            "id": source.id,
            "name": source.name,
            "kind": source.kind,
            "feed_url": source.feed_url,
            "active": source.active,
        }
        for source in read_sources()
    ]
    statement = insert(Source).on_conflict_do_nothing().returning(Source.id)
    return len(db.session.scalars(statement, rows).all())
