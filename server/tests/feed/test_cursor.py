import random
from datetime import UTC, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from changeover.core.pagination import decode_cursor, encode_cursor
from changeover.feed.cursor import MAX_CURSOR_TIME, MIN_CURSOR_TIME, DateKey, FeedCursor, RankKey
from tests.factories.articles import create_article
from tests.factories.sources import create_source
from tests.support.feed import build_filter_headers, get_feed_page, list_feed_items

SOURCE_IDS = ["first", "second", "third"]
TOPIC_IDS = ["sinner", "gauff", "wimbledon", "betting"]

seeded_settings = settings(
    derandomize=True,
    deadline=None,
    database=None,
    # Examples share one database: each reads its own expected result from it.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
times = st.datetimes(
    MIN_CURSOR_TIME.replace(tzinfo=None),
    MAX_CURSOR_TIME.replace(tzinfo=None),
    timezones=st.just(UTC),
)
scores = st.floats(allow_nan=False, allow_infinity=False)
keys = st.builds(RankKey, scores, st.uuids()) | st.builds(DateKey, times, st.uuids())
filter_headers = st.builds(
    build_filter_headers,
    st.sets(st.sampled_from(TOPIC_IDS)),
    st.sets(st.sampled_from(TOPIC_IDS), max_size=1),
    st.sets(st.sampled_from(SOURCE_IDS), max_size=1),
)


@pytest.fixture
def cluster_ids(app):
    """Clusters on both sides of the 72-hour boundary, many with equal times."""
    generator = random.Random(1)
    sources = [create_source(source_id) for source_id in SOURCE_IDS]
    ids = []
    for index in range(40):
        article = create_article(
            source=generator.choice(sources),
            cluster_id=generator.choice(ids) if index >= 25 else None,
            age_hours=generator.choice([0, 1, 12, 48, 71, 72, 73, 200]),
            topic_ids=generator.sample(TOPIC_IDS, generator.randrange(3)),
        )
        ids.append(article.cluster_id)
    return ids


@seeded_settings
@given(times, keys)
def test_cursor_round_trips(ranked_at, key):
    cursor = FeedCursor(ranked_at=ranked_at, last_key=key)

    decoded_cursor = decode_cursor(encode_cursor(cursor), FeedCursor)

    assert (decoded_cursor, type(decoded_cursor.last_key)) == (cursor, type(key))


@settings(seeded_settings, max_examples=25)
@given(
    headers=filter_headers,
    sort=st.sampled_from(["top", "latest"]),
    limit=st.integers(2, 9),
    elapsed_minutes=st.integers(1, 90),
    cluster_index=st.integers(0, 39),
)
def test_pages_equal_one_ranking_despite_later_articles(
    client, clock, cluster_ids, headers, sort, limit, elapsed_minutes, cluster_index
):
    expected = list_feed_items(client, headers, sort=sort, limit=100)
    first_page = get_feed_page(client, headers, sort=sort, limit=limit)
    clock.advance_time(timedelta(minutes=elapsed_minutes))
    create_article(cluster_id=cluster_ids[cluster_index], topic_ids=["sinner"])

    later_items = list_feed_items(client, headers, first_page["nextCursor"], sort=sort, limit=limit)

    assert first_page["items"] + later_items == expected
