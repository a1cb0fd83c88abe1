"""Replaces one value of each operation's valid request at a time."""

import base64
import copy
import json
import re
import uuid
from functools import reduce
from operator import getitem
from urllib.parse import quote

import pytest

TEXTS = ["", "nul \x00 byte", "🎾👩🏽‍🦱 emoji", "🎾" * 5, "%_\\'\":*&|!(<", "\u202e\r\n\x1b[0m"]
LONE_SURROGATE = "lone \ud800 surrogate"
NUMBERS = [-1, 2**31, 2**63, 10**400]
DATES = ["0001-01-01", "9999-12-31"]
TIMES = [
    "0001-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "2027-01-26T00:00:00+23:59",
    "2027-02-26T00:00:00-23:59",
    "9999-12-31T23:59:59.999999Z",
    "9999-12-31T23:59:59-23:59",
]
PAGED_OPERATION_IDS = [
    "listFeed",
    "listHiddenItems",
    "listMemberComments",
    "listMemberPosts",
    "listPostComments",
    "listPosts",
    "listReportedItems",
    "listTopics",
]


def list_leaves(value, path=()):
    if not isinstance(value, dict | list):
        return [(path, value)]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, item in items for leaf in list_leaves(item, (*path, key))]


def replace_leaf(body, path, value):
    new_body = copy.deepcopy(body)
    reduce(getitem, path[:-1], new_body)[path[-1]] = value
    return new_body


def list_replacements(name, valid_value):
    if isinstance(valid_value, bytes):
        return [b"", b"\x00", valid_value[:-100]]
    if isinstance(valid_value, int):
        return [None, 1e308, *NUMBERS]
    if re.search("(At|Date|Time|until)$", str(name)):
        return [None, *DATES, *TIMES, *NUMBERS]
    return [None, NUMBERS[-1], LONE_SURROGATE, *TEXTS]


def encode_forged_cursor(time, number):
    """Holds the fields of every endpoint's cursor."""
    row_id = str(uuid.UUID(int=0))
    fields = dict.fromkeys(["time", "window_start", "ranked_at"], time)
    fields |= dict.fromkeys(["score", "match_rank", "sort_order"], number)
    fields |= {"id": row_id, "last_key": [number or time, row_id]}
    return base64.urlsafe_b64encode(json.dumps(fields).encode()).decode()


def test_extreme_value_gets_a_documented_response(checker):
    for path, valid_value in list_leaves(checker.example.body or {}):
        for value in list_replacements(path[-1], valid_value):
            body = replace_leaf(checker.example.body, path, value)
            checker.check_case(checker.build_case(body=body))
    for parameter in checker.operation.query:
        for value in [*TEXTS, *NUMBERS, *TIMES]:
            query = checker.example.query | {parameter.name: value}
            checker.check_case(checker.build_case(query=query))
    for name in checker.example.path_parameters:
        for value in [*filter(None, TEXTS), *NUMBERS]:
            checker.check_case(checker.build_case(path_parameters={name: quote(str(value))}))


@pytest.mark.parametrize("checker", ["createMatch", "upsertMatches", "createPost"], indirect=True)
def test_extreme_field_name_gets_a_documented_response(checker):
    for name in [LONE_SURROGATE, *TEXTS]:
        body = copy.deepcopy(checker.example.body)
        body.get("matches", [body])[0][name] = 1
        checker.check_case(checker.build_case(body=body))


@pytest.mark.parametrize("checker", PAGED_OPERATION_IDS, indirect=True)
def test_malformed_cursor_is_a_field_error(checker):
    for cursor in ["x", "e30", "bnVsbA", "////", "🎾", "\x00", "W1tb" * 128, "A" * 513]:
        response = checker.check_case(checker.build_case(query={"cursor": cursor}))

        assert (response.status_code, response.json()["field"]) == (422, "cursor")


@pytest.mark.parametrize("checker", PAGED_OPERATION_IDS, indirect=True)
def test_forged_cursor_gets_a_page_or_a_field_error(checker):
    cursors = [encode_forged_cursor(time, 0) for time in TIMES]
    cursors += [encode_forged_cursor("2027-01-27T00:00:00Z", number) for number in [0, *NUMBERS]]

    status_codes = {
        checker.check_case(checker.build_case(query={"cursor": cursor} | query)).status_code
        for cursor in cursors
        for query in [{}, {"sort": "top"}]
    }

    assert status_codes == {200, 422}


@pytest.mark.parametrize("checker", ["createComment"], indirect=True)
def test_emoji_is_stored_unchanged(checker):
    body = checker.example.body | {"body": "🎾👩🏽‍🦱🇮🇹"}

    assert checker.check_case(checker.build_case(body=body)).json()["body"] == body["body"]


@pytest.mark.parametrize("checker", ["updateMatch"], indirect=True)
@pytest.mark.parametrize("name", ["drawIndex", "startTime"])
@pytest.mark.parametrize("value", [float("nan"), float("inf")])
def test_non_finite_number_is_a_field_error(client, checker, name, value):
    response = client.patch(
        f"/operator/matches/{checker.records.ids['match_id']}",
        json={"expectedVersion": 1, name: value},
        headers=checker.records.headers_by_caller["operator"],
    )

    assert (response.status_code, response.json["field"]) == (422, name)
