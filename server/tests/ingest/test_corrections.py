import pytest

from tests.support.feed_documents import build_item
from tests.support.polls import load_articles, load_titles

TITLE = "Rtoh beats qualifier on day 4 in Perth"
CORRECTED_TITLE = "Roth beats qualifier on day 4 in Perth"
CORRECTED_URL = "https://news.example/corrected"
ORIGINAL_ITEM = build_item(TITLE, extra="<guid>1</guid>")
CORRECTED_ITEM = build_item(CORRECTED_TITLE, CORRECTED_URL, extra="<guid>2</guid>")


@pytest.fixture(autouse=True)
def original_article_id(ingest_items):
    ingest_items(ORIGINAL_ITEM)
    return load_articles()[0].id


def test_correction_replaces_the_withdrawn_article(client, ingest_items, original_article_id):
    ingest_items(CORRECTED_ITEM)

    (item,) = client.get("/feed").json["items"]
    assert item["id"] == str(original_article_id)
    assert (item["title"], item["url"]) == (CORRECTED_TITLE, CORRECTED_URL)
    assert (item["sourceCount"], item["articleCount"]) == (1, 1)


def test_correction_that_is_listed_with_the_original_shares_its_card(client, ingest_items):
    ingest_items(CORRECTED_ITEM, ORIGINAL_ITEM)

    (item,) = client.get("/feed").json["items"]
    assert (item["sourceCount"], item["articleCount"]) == (1, 2)


def test_stale_document_does_not_revert_a_correction(ingest_items):
    ingest_items(CORRECTED_ITEM)

    ingest_items(ORIGINAL_ITEM)

    assert load_titles() == [CORRECTED_TITLE]


def test_corrected_article_can_be_reworded(ingest_items):
    ingest_items(CORRECTED_ITEM)

    ingest_items(build_item("Roth advances", CORRECTED_URL))

    assert load_titles() == ["Roth advances"]


@pytest.mark.parametrize(
    "item",
    [
        pytest.param(build_item(TITLE, CORRECTED_URL), id="equal title"),
        pytest.param(build_item(TITLE.replace("4", "5"), CORRECTED_URL), id="changed number"),
        pytest.param(build_item("Lund stuns qualifier on day 4 in Perth"), id="two changed words"),
        pytest.param(build_item(CORRECTED_TITLE, date="26 Jan 2027"), id="other day"),
        pytest.param(build_item(CORRECTED_TITLE, date="27 Jan 2027 11:00"), id="original aged out"),
    ],
)
def test_similar_entry_does_not_replace_the_article(ingest_items, item):
    ingest_items(item)

    assert len(load_articles()) == 2
