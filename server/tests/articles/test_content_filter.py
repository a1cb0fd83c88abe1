import pytest

from changeover.articles.content_filter import ContentFilterHeaders

HEADER_NAMES = ["X-Followed-Topic-Ids", "X-Blocked-Topic-Ids", "X-Blocked-Source-Ids"]


def build_id_list(id_count):
    return ",".join(f"{number:036}" for number in range(id_count))


@pytest.mark.parametrize("header_name", HEADER_NAMES)
def test_header_accepts_200_ids_of_maximum_length(client, header_name):
    response = client.get("/feed", headers={header_name: build_id_list(200)})

    assert response.status_code == 200


@pytest.mark.parametrize("header_name", HEADER_NAMES)
def test_header_rejects_201_ids(client, header_name):
    response = client.get("/feed", headers={header_name: build_id_list(201)})

    assert response.status_code == 422
    assert "max_ids=200" in response.json["message"]


@pytest.mark.parametrize("header_value", ["Uppercase", "two words", "a" * 37, "é", "a\x00"])
def test_header_rejects_malformed_id(client, header_value):
    response = client.get("/feed", headers={"X-Blocked-Source-Ids": header_value})

    assert response.status_code == 422


def test_spaces_and_empty_items_are_ignored():
    headers = ContentFilterHeaders(x_blocked_source_ids="tour-wire, net-cord,,")

    assert headers.build_filter().blocked_source_ids == {"tour-wire", "net-cord"}


def test_block_overrides_follow():
    headers = ContentFilterHeaders(x_followed_topic_ids="clay,grass", x_blocked_topic_ids="clay")

    assert headers.build_filter().followed_topic_ids == {"grass"}


@pytest.mark.parametrize("path", ["/feed", "/search?q=final", "/digest", "/widget"])
def test_response_is_private_and_varies_on_headers(client, path):
    response = client.get(path)

    assert response.cache_control.private
    assert set(HEADER_NAMES) <= set(response.vary)
