import math
import uuid
from datetime import UTC, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from changeover.articles.content_filter import ContentFilter
from changeover.articles.models import ArticleKind
from changeover.feed.candidates import Candidate, CandidateIndex
from changeover.feed.cards import FeedCriteria
from changeover.feed.entries import ArticleEntry
from changeover.feed.ranking import rank_cards
from changeover.feed.scoring import RANKING_PERIOD

BUILD_TIME = datetime(2027, 1, 27, tzinfo=UTC)


def build_entry(age_hours, source_id="first", topic_ids=("sinner",), kind=ArticleKind.ARTICLE):
    time = BUILD_TIME - timedelta(hours=age_hours)
    return ArticleEntry(
        id=uuid.uuid4(),
        transaction_id=1,
        source_id=source_id,
        kind=kind,
        topic_ids=tuple(topic_ids),
        published_at=time,
        ingested_at=time,
        is_lead=False,
        has_image=False,
    )


def sort_entries(entries):
    return sorted(entries, key=lambda entry: entry.published_at, reverse=True)


topic_ids = st.sampled_from(["sinner", "gauff", "wimbledon", "betting"])
source_ids = st.sampled_from(["first", "second", "third"])
kinds = st.sampled_from(ArticleKind)
entries = st.builds(build_entry, st.integers(0, 90), source_ids, st.sets(topic_ids), kinds)
cluster_lists = st.lists(st.lists(entries, min_size=1, max_size=3).map(sort_entries), min_size=10)
feed_criteria = st.builds(
    FeedCriteria,
    content_filter=st.builds(
        ContentFilter,
        followed_topic_ids=st.frozensets(topic_ids),
        blocked_topic_ids=st.frozensets(topic_ids, max_size=1),
        blocked_source_ids=st.frozensets(source_ids, max_size=1),
    ),
    ranked_at=st.integers(-30, 30).map(lambda hours: BUILD_TIME + timedelta(hours=hours)),
    kind=st.none() | kinds,
    topic_id=st.none() | topic_ids,
    source_id=st.none() | source_ids,
)


def list_rank_keys(candidates, criteria):
    cards = rank_cards(candidates, criteria, criteria.ranked_at - RANKING_PERIOD)
    return [card.key for card in cards]


@settings(derandomize=True, deadline=None, database=None)
@given(cluster_lists, feed_criteria)
def test_index_gives_same_order_as_scoring_every_cluster(clusters, criteria):
    expected = list_rank_keys([Candidate(math.inf, entries) for entries in clusters], criteria)

    candidates = CandidateIndex(clusters, BUILD_TIME).iterate_candidates(criteria)

    assert list_rank_keys(candidates, criteria) == expected == sorted(expected)


def test_first_card_is_found_without_reading_every_candidate():
    clusters = [[build_entry(age_hours)] for age_hours in range(50)]
    criteria = FeedCriteria(ContentFilter(), BUILD_TIME)
    candidates = CandidateIndex(clusters, BUILD_TIME).iterate_candidates(criteria)

    next(rank_cards(candidates, criteria, BUILD_TIME - RANKING_PERIOD))

    assert len(list(candidates)) == 48
