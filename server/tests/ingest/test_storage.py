from datetime import UTC, datetime, timedelta

import pytest

from changeover.articles.models import ArticleKind
from tests.factories.topics import create_topic
from tests.support.feed_documents import build_description, build_item
from tests.support.polls import load_articles, load_titles

URL = "https://news.example/final"


def test_entry_reaches_the_feed(client, ingest_items):
    elements = build_description("Play resumes.") + f'<media:content url="{URL}.jpg"/>'
    ingest_items(build_item("Rain in Perth", URL, "Wed, 27 Jan 2027 21:00:00 AEDT", elements))

    (item,) = client.get("/feed").json["items"]

    assert (item["title"], item["excerpt"]) == ("Rain in Perth", "Play resumes.")
    assert (item["url"], item["imageUrl"]) == (URL, f"{URL}.jpg")
    assert datetime.fromisoformat(item["publishedAt"]) == datetime(2027, 1, 27, 10, tzinfo=UTC)


def test_entry_with_video_is_stored_as_video(ingest_items):
    ingest_items(build_item(extra=f'<media:content url="{URL}.mp4" duration="95"/>'))

    (article,) = load_articles()
    assert article.kind is ArticleKind.VIDEO
    assert (article.video_url, article.duration_sec) == (f"{URL}.mp4", 95)


def test_feed_image_becomes_the_source_logo(ingest_items, polled_source):
    ingest_items("<image><url>https://news.example/logo.png</url></image>")

    assert polled_source.logo_url == "https://news.example/logo.png"


def test_entry_older_than_the_retention_period_is_stored(ingest_items):
    ingest_items(build_item(date="4 May 2015 10:00 GMT"))

    assert [article.published_at.year for article in load_articles()] == [2015]


@pytest.mark.parametrize("date", ["1 Jan 2030 10:00 GMT", "Do, 14 Mär 2027", ""])
def test_future_or_unreadable_date_is_fixed_at_first_ingestion(ingest_items, clock, date):
    first_ingestion_time = clock.get_time()
    ingest_items(build_item("Rain in Perth", URL, date))
    clock.advance_time(timedelta(hours=1))

    ingest_items(build_item("More rain in Perth", URL, date))

    assert [article.published_at for article in load_articles()] == [first_ingestion_time]


def test_undated_entries_keep_their_document_order(ingest_items):
    titles = ["Roof closes", "Draw is made", "Tickets sell out"]

    ingest_items(*(build_item(title, date="") for title in titles))

    assert load_titles() == titles


def test_reworded_headline_updates_the_article(ingest_items):
    ingest_items(build_item("Rain in Perth", URL))
    article_id = load_articles()[0].id

    result = ingest_items(build_item("Storm ends play early", URL))

    (article,) = load_articles()
    assert (article.id, article.title) == (article_id, "Storm ends play early")
    assert result.detail == "new=0 updated=1 skipped=0"


def test_reworded_headline_updates_the_topics(ingest_items):
    player = create_topic("Mia Roth")
    ingest_items(build_item("Qualifier wins", URL))

    ingest_items(build_item("Mia Roth wins", URL))

    assert player.id in load_articles()[0].topic_ids


def test_image_that_is_added_later_updates_the_article(ingest_items):
    ingest_items(build_item())

    ingest_items(build_item(extra=f'<media:content url="{URL}.jpg"/>'))

    assert [article.image_url for article in load_articles()] == [f"{URL}.jpg"]


@pytest.mark.parametrize(
    "summary",
    [
        "Mia Roth serves. Mandatory Credit: Ann Lee",
        "Play resumes. The post Rain appeared first on Mia Roth Fans.",
    ],
)
def test_boilerplate_assigns_no_topic(ingest_items, summary):
    create_topic("Mia Roth")

    ingest_items(build_item(extra=build_description(summary)))

    assert load_articles()[0].topic_ids == []
