import pytest

from changeover.topics.models import TopicType
from tests.factories.topics import create_topic


def list_names(client, **parameters):
    response = client.get("/topics", query_string=parameters)
    return [topic["name"] for topic in response.json["items"]]


def test_topics_are_listed_by_sort_order(client):
    create_topic("Ada Imported", is_in_catalog=False)
    create_topic("Carlos Alcaraz", sort_order=2)
    create_topic("Jannik Sinner", sort_order=1)

    assert list_names(client) == ["Jannik Sinner", "Carlos Alcaraz", "Ada Imported"]


def test_type_filters_topics(client):
    create_topic("Jannik Sinner")
    create_topic("Wimbledon", TopicType.TOURNAMENT)

    assert list_names(client, type="tournament") == ["Wimbledon"]


def test_ids_return_every_known_topic_in_one_page(client):
    for name in ("Coco Gauff", "Iga Świątek", "Jannik Sinner"):
        create_topic(name)

    names = list_names(client, ids="coco-gauff,unknown,iga-swiatek", limit=1)

    assert names == ["Coco Gauff", "Iga Świątek"]


def test_empty_ids_return_no_topic(client):
    create_topic("Coco Gauff")

    assert list_names(client, ids="") == []


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Iga Świątek", "swiat"),
        ("Iga Swiatek", "Świątek"),
        ("Iga Świątek", "SWIATEK ig"),
        ("Félix Auger-Aliassime", "aliassime"),
        ("Christopher O’Connell", "o'conn"),
        ("Christopher O’Connell", "oconn"),
    ],
)
def test_search_matches_word_prefixes(client, name, text):
    create_topic(name)
    create_topic("Coco Gauff")

    assert list_names(client, q=text) == [name]


def test_search_matches_aliases(client):
    create_topic("Roland-Garros", TopicType.TOURNAMENT, aliases=["French Open"])

    assert list_names(client, q="french") == ["Roland-Garros"]


def test_search_ranks_catalog_topics_and_whole_words_first(client):
    create_topic("Paul Imported", is_in_catalog=False)
    create_topic("Paula Badosa", sort_order=1)
    create_topic("Tommy Paul", sort_order=2)

    assert list_names(client, q="paul") == ["Tommy Paul", "Paula Badosa", "Paul Imported"]


@pytest.mark.parametrize("text", ["%", "!&|:*", "auff"])
def test_search_without_matching_prefix_is_empty(client, text):
    create_topic("Coco Gauff")

    assert list_names(client, q=text) == []


@pytest.mark.parametrize("text", ["", "ann"])
def test_cursor_continues_after_previous_page(client, text):
    for name in ("Ann Li", "Anna Blinkova", "Anna Bondar"):
        create_topic(name)

    first_page = client.get("/topics", query_string={"q": text, "limit": 2}).json

    assert list_names(client, q=text, cursor=first_page["nextCursor"]) == ["Anna Bondar"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("ids", ",".join(["topic"] * 101)),
        ("ids", "Not A Slug"),
        ("type", "coach"),
        ("q", "a" * 101),
        ("cursor", "invalid"),
    ],
)
def test_invalid_parameter_is_rejected(client, field, value):
    response = client.get("/topics", query_string={field: value})

    assert (response.status_code, response.json["field"]) == (422, field)


def test_topic_is_returned_by_id(client):
    create_topic("Iga Świątek", country="PL")

    topic = client.get("/topics/iga-swiatek").json

    assert (topic["shortName"], topic["country"]) == ("Świątek", "PL")


def test_unknown_topic_is_not_found(client):
    assert client.get("/topics/unknown").status_code == 404
