import uuid

import pytest

from changeover.topics.models import TopicType
from tests.factories.topics import create_topic

BODY = {
    "name": "Harbour Open",
    "tour": "women",
    "category": "tour_500",
    "surface": "clay",
    "startDate": "2027-02-01",
    "endDate": "2027-02-07",
}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_request_without_valid_token_gets_401(client, headers):
    assert client.post("/operator/tournaments", json=BODY, headers=headers).status_code == 401


def test_new_tournament_uses_existing_topic(operator):
    create_topic("Harbour Open", TopicType.TOURNAMENT, id="harbour")

    response = operator.send_request("POST", "/tournaments", BODY)

    assert response.status_code == 201
    assert (response.json["topicId"], response.json["status"]) == ("harbour", "upcoming")


def test_duplicate_edition_gets_409_with_existing_id(operator):
    tournament_id = operator.send_request("POST", "/tournaments", BODY).json["id"]

    response = operator.send_request("POST", "/tournaments", BODY)

    assert response.status_code == 409
    assert tournament_id in response.json["message"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("endDate", "2027-01-31"), ("startDate", "0001-01-01"), ("name", "?!"), ("country", "FRA")],
)
def test_invalid_value_names_its_field(operator, field, value):
    response = operator.send_request("POST", "/tournaments", BODY | {field: value})

    assert (response.status_code, response.json["field"]) == (422, field)


def test_renamed_tournament_keeps_its_topic(operator, tournament):
    response = operator.send_request("PUT", f"/tournaments/{tournament.id}", BODY)

    assert (response.json["name"], response.json["topicId"]) == ("Harbour Open", "australian-open")


def test_update_of_unknown_tournament_gets_404(operator):
    assert operator.send_request("PUT", f"/tournaments/{uuid.uuid4()}", BODY).status_code == 404
