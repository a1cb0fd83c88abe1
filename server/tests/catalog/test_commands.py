from sqlalchemy import func, select

from changeover.catalog.records import read_sources, read_topics
from changeover.core.database import db
from changeover.sources.models import Source
from changeover.topics.models import Topic
from changeover.topics.search import search_topics
from tests.factories.sources import create_source
from tests.factories.topics import create_topic


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_repeated_load_stores_each_record_once(run_command):
    run_command("catalog", "load")
    result = run_command("catalog", "load")

    assert result.output == f"Loaded {len(read_topics())} topics and added 0 sources.\n"
    assert (count_rows(Topic), count_rows(Source)) == (len(read_topics()), len(read_sources()))


def test_load_keeps_disabled_source_inactive(run_command):
    run_command("catalog", "load")
    source = db.session.get(Source, "bbc-tennis")
    source.active = False

    run_command("catalog", "load")

    assert not source.active


def test_load_skips_feed_url_that_operator_added(run_command):
    create_source("Renamed", feed_url=read_sources()[0].feed_url)

    run_command("catalog", "load")

    assert count_rows(Source) == len(read_sources())


def test_load_completes_imported_player(run_command):
    topic = create_topic("Carlos Alcaraz", is_in_catalog=False)

    run_command("catalog", "load")

    assert (topic.is_in_catalog, topic.country) == (True, "ES")
    assert search_topics("carlitos", limit=5) == [topic]


def test_grand_slams_are_first_tournaments(run_command, client):
    run_command("catalog", "load")

    topics = client.get("/topics?type=tournament&limit=4").json["items"]

    expected_ids = ["australian-open", "roland-garros", "wimbledon", "us-open"]
    assert [topic["id"] for topic in topics] == expected_ids
