from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from sqlalchemy import select

from changeover.articles.models import Article
from changeover.catalog.service import load_topics
from changeover.core.database import db
from changeover.ingest.polling import PollStatus, poll_active_sources
from dev.publishers.records import read_publishers
from dev.publishers.storage import list_pending_source_ids, save_publishers
from dev.services.app import run_http_server
from tests.support.ports import find_free_port

FIXTURE_TITLES = sorted(
    article.title for publisher in read_publishers().values() for article in publisher.articles
)


@pytest.fixture
def ingest_fixtures(services_app, services_state, clock):
    """Do what one start of the stack does, and return the stored articles by title."""
    load_topics()

    def run_ingest():
        services_state.start_time = clock.get_time()
        save_publishers(services_state.base_url, services_state.start_time)
        with run_http_server(services_app, "127.0.0.1", urlsplit(services_state.base_url).port):
            assert {result.status for result in poll_active_sources()} == {PollStatus.STORED}
        return sorted(db.session.scalars(select(Article)), key=lambda article: article.title)

    return run_ingest


def test_every_fixture_article_is_ingested(ingest_fixtures):
    assert [article.title for article in ingest_fixtures()] == FIXTURE_TITLES
    assert len(set(FIXTURE_TITLES)) >= 100
    assert list_pending_source_ids() == []


def test_publishers_are_pending_until_polled(services_state):
    save_publishers(services_state.base_url, services_state.start_time)

    assert set(list_pending_source_ids()) == set(read_publishers())


def test_first_card_has_four_articles_from_four_sources(ingest_fixtures, client):
    ingest_fixtures()

    card = client.get("/feed").json["items"][0]

    assert (card["articleCount"], card["sourceCount"]) == (4, 4)


def test_first_cards_have_distinct_images(ingest_fixtures, client):
    ingest_fixtures()

    cards = client.get("/feed?limit=50").json["items"]

    assert len({card["imageUrl"] for card in cards}) == 50


def test_every_ingested_url_is_served(ingest_fixtures, services_client):
    urls = {
        url
        for article in ingest_fixtures()
        for url in (article.url, article.image_url, article.video_url, article.source.logo_url)
        if url
    }

    assert [url for url in urls if services_client.head(url).status_code != 200] == []


def test_restart_next_day_redates_the_same_articles(ingest_fixtures, clock):
    one_day = timedelta(days=1)
    expected_times = {article.id: article.published_at + one_day for article in ingest_fixtures()}
    clock.advance_time(one_day)

    assert {article.id: article.published_at for article in ingest_fixtures()} == expected_times


def test_restart_on_another_port_stores_no_duplicate(ingest_fixtures, services_state):
    ingest_fixtures()
    services_state.base_url = f"http://127.0.0.1:{find_free_port()}"

    articles = ingest_fixtures()

    assert [article.title for article in articles] == FIXTURE_TITLES
    assert all(article.url.startswith(services_state.base_url) for article in articles)


def test_clip_answers_range_request(services_client):
    response = services_client.get("/assets/clips/clay-corner.mp4", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.mimetype, response.data) == (206, "video/mp4", b"ftyp")


@pytest.mark.parametrize("path", ["/publishers/unknown", "/publishers/net-cord/articles/unknown"])
def test_unknown_page_is_not_found(services_client, path):
    assert services_client.get(path).status_code == 404
