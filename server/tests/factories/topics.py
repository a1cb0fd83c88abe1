from changeover.core.database import db
from changeover.core.text import build_slug
from changeover.topics.models import MENS_TOUR_TOPIC_ID, WOMENS_TOUR_TOPIC_ID, Topic, TopicType


def create_topic(name, topic_type=TopicType.PLAYER, **overrides):
    short_name = name.split()[-1] if topic_type is TopicType.PLAYER else name
    defaults = {"id": build_slug(name), "short_name": short_name}
    topic = Topic(name=name, type=topic_type, **defaults | overrides)
    db.session.add(topic)
    db.session.flush()
    return topic


def create_tour_topics():
    create_topic("Men’s tour", TopicType.TOUR, id=MENS_TOUR_TOPIC_ID)
    create_topic("Women’s tour", TopicType.TOUR, id=WOMENS_TOUR_TOPIC_ID)
