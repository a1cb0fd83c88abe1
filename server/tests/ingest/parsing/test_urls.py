from urllib.parse import quote, urlencode

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from changeover.ingest.parsing.urls import normalize_url, resolve_url

BASE_URL = "https://news.example/tennis/feed"

seeded_settings = settings(derandomize=True, database=None, deadline=None)
path_segments = st.text(min_size=1, max_size=20).map(lambda text: quote(text, safe=""))
query_parameters = st.lists(st.tuples(st.sampled_from(["id", "p", "v"]), st.text(max_size=10)))
references = st.builds(
    str.__add__,
    st.sampled_from(["", "//", "http://", "https://www.", "https://news.example/"]),
    st.text(alphabet="aw.:/?#&=%@[]048 \x00é", max_size=20),
)


@pytest.mark.parametrize(
    "url",
    [
        "https://news.example/café?id=1&utm_source=rss&utm_medium=feed",
        "https://news.example/café?at_medium=RSS&id=1&fbclid=abc",
        "https://news.example/café?id=1&src=rss",
        "http://www.NEWS.example:80/caf%c3%a9/?id=1",
    ],
)
def test_spellings_of_one_url_normalize_equally(url):
    assert normalize_url(url) == "https://news.example/caf%C3%A9?id=1"


@pytest.mark.parametrize("suffix", ["/Live", "/live?page=2", "/live#post-2", ":8443/live"])
def test_distinct_urls_normalize_differently(suffix):
    assert normalize_url(f"https://a.example{suffix}") != normalize_url("https://a.example/live")


@seeded_settings
@given(segment=path_segments, parameters=query_parameters, campaign=st.text(max_size=10))
def test_tracking_and_parameter_order_are_insignificant(segment, parameters, campaign):
    url = f"https://news.example/{segment}?{urlencode(parameters)}"
    tracked_query = urlencode([("utm_campaign", campaign), *reversed(parameters)])

    assert normalize_url(f"http://news.example/{segment}/?{tracked_query}") == normalize_url(url)


@seeded_settings
@given(segments=st.sets(path_segments, min_size=2, max_size=5))
def test_distinct_paths_never_collide(segments):
    urls = {normalize_url(f"https://news.example/{segment}") for segment in segments}

    assert len(urls) == len(segments)


@settings(seeded_settings, max_examples=500)
@given(reference=references)
def test_normalizing_any_resolved_url_is_idempotent(reference):
    normalized_url = normalize_url(resolve_url(reference, BASE_URL) or BASE_URL)

    assert normalize_url(normalized_url) == normalized_url


def test_relative_reference_is_resolved():
    assert resolve_url(" /a b ", BASE_URL) == "https://news.example/a%20b"


@pytest.mark.parametrize(
    "reference",
    [
        "",
        "javascript:alert(1)",
        "data:image/png;base64,AAAA",
        "ftp://news.example/a",
        "https://",
        "https://[broken/a",
        "https://news.example:port/a",
        "https://user:secret@news.example/a",
        "https://news.example/\x00",
        pytest.param("https://news.example/" + "a" * 3_000, id="oversized"),
    ],
)
def test_reference_that_is_not_an_http_url_is_rejected(reference):
    assert resolve_url(reference, BASE_URL) is None
