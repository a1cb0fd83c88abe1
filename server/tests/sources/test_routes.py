from tests.factories.sources import create_source


def test_sources_are_listed_by_name(client):
    create_source("Tour Wire")
    create_source("Court Report")

    response = client.get("/sources")

    assert [source["name"] for source in response.json["items"]] == ["Court Report", "Tour Wire"]
