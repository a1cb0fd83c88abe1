from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert

from changeover.core.database import acquire_transaction_lock, db
from changeover.core.errors import NotFoundError
from changeover.topics.models import Topic

ASSIGNED_COLUMNS = (
    "id",
    "type",
    "name",
    "short_name",
    "aliases",
    "country",
    "surface",
    "tour_topic_id",
    "sort_order",
    "is_in_catalog",
)
DERIVED_COLUMNS = ("revision", "name_keys", "search_text")


def get_topic(topic_id: str) -> Topic:
    topic = db.session.get(Topic, topic_id)
    if topic is None:
        raise NotFoundError("We couldn’t find that topic.")
    return topic


def acquire_topics_lock() -> None:
    """Serialize writers, so that no topic is created twice and revisions commit in order."""
    acquire_transaction_lock("topics")


def save_topics(topics: Sequence[Topic]) -> None:
    """Insert the transient `topics`, overwriting stored topics that have the same ids."""
    acquire_topics_lock()
    statement = insert(Topic)
    new_values = {name: statement.excluded[name] for name in ASSIGNED_COLUMNS + DERIVED_COLUMNS}
    db.session.execute(
        statement.on_conflict_do_update(index_elements=[Topic.id], set_=new_values),
        [{name: getattr(topic, name) for name in ASSIGNED_COLUMNS} for topic in topics],
    )
