import pytest

from tests.factories.scores import create_operator_headers, create_tournament
from tests.factories.topics import create_tour_topics
from tests.support.operator import OperatorClient


@pytest.fixture
def tour_topics(app):
    create_tour_topics()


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
