import pytest

from changeover.topics.models import MENS_TOUR_TOPIC_ID, WOMENS_TOUR_TOPIC_ID, TopicType
from tests.factories.scores import create_operator_headers, create_tournament
from tests.factories.topics import create_topic
from tests.support.operator import OperatorClient


@pytest.fixture
def tour_topics(app):
    create_topic("Men’s tour", TopicType.TOUR, id=MENS_TOUR_TOPIC_ID)
    create_topic("Women’s tour", TopicType.TOUR, id=WOMENS_TOUR_TOPIC_ID)


@pytest.fixture
def operator(client, tour_topics):
    return OperatorClient(client, create_operator_headers())


@pytest.fixture
def tournament(app):
    return create_tournament()


@pytest.fixture
def import_csv(run_command, tour_topics, tmp_path):
    def run_import(text, *options, encoding="utf-8"):
        path = tmp_path / "matches.csv"
        path.write_bytes(text.encode(encoding))
        return run_command("scores", "import", path, *options)

    return run_import
