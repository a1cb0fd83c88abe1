from changeover.ingest.polling import PollStatus
from tests.factories.sources import create_source
from tests.support.concurrency import run_concurrently
from tests.support.feed_documents import build_item
from tests.support.polls import load_articles, load_titles, run_polls

URL = "https://news.example/final"


def test_link_with_tracking_parameters_is_a_duplicate(ingest_items):
    ingest_items(build_item(link=f"{URL}?utm_source=rss"))

    ingest_items(build_item(link=URL))

    assert len(load_articles()) == 1


def test_first_of_two_entries_with_one_link_is_stored(ingest_items):
    ingest_items(build_item("Roof closes", URL), build_item("Roof opens", URL))

    assert load_titles() == ["Roof closes"]


def test_one_headline_under_two_fragments_is_a_duplicate(ingest_items):
    ingest_items(build_item(link=URL))

    ingest_items(build_item(link=f"{URL}#comments"))

    assert len(load_articles()) == 1


def test_two_headlines_under_two_fragments_are_both_stored(ingest_items):
    ingest_items(build_item("Roof closes", f"{URL}#1"), build_item("Play resumes", f"{URL}#2"))

    assert sorted(load_titles()) == ["Play resumes", "Roof closes"]


def test_reused_title_with_its_own_url_is_stored(ingest_items):
    for day in (25, 26, 27):
        ingest_items(build_item("Order of play for today", f"{URL}/{day}", f"{day} Jan 2027"))

    assert len(load_articles()) == 3


def test_other_source_cannot_reword_an_article(ingest_items, feed_server):
    ingest_items(build_item("Roof closes", URL))
    create_source("Tour Wire", feed_url=feed_server.build_url("/other"))
    feed_server.publish_items(build_item("Roof opens", URL), path="/other")

    run_polls()

    assert load_titles() == ["Roof closes"]


def test_concurrent_polls_store_each_entry_once(app, feed_server, polled_source):
    items = [build_item(link=f"{URL}/{index}") for index in range(20)]
    create_source("Tour Wire", feed_url=feed_server.build_url("/other"))
    feed_server.publish_items(*items)
    feed_server.publish_items(*reversed(items), path="/other")

    runs = run_concurrently(app, [run_polls] * 4)

    assert len(load_articles()) == len(items)
    assert PollStatus.FAILED not in {result.status for results in runs for result in results}
