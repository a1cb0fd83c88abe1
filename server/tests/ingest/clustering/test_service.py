import functools
import uuid
from datetime import timedelta

import pytest

from changeover.articles.models import Article, ArticleKind, Cluster
from changeover.core.database import db
from changeover.core.dependencies import get_current_time
from changeover.ingest.clustering.service import reassign_topics, refresh_clusters, store_articles
from changeover.tags.models import ArticleTag
from changeover.topics.models import WOMENS_TOUR_TOPIC_ID, TopicType
from changeover.topics.resolution import PlayerReference, resolve_players
from tests.factories.sources import create_source
from tests.factories.topics import create_topic
from tests.support.concurrency import run_concurrently

SOURCE_ID = "baseline-daily"
TITLE = "Council approves new stadium roof"


@pytest.fixture(autouse=True)
def source(app):
    return create_source(id=SOURCE_ID)


def build_article(title=TITLE, *, age_hours=0, image_url=None):
    return Article(
        source_id=SOURCE_ID,
        kind=ArticleKind.ARTICLE,
        title=title,
        excerpt="",
        url=f"https://publisher.example/{uuid.uuid4()}",
        image_url=image_url,
        published_at=get_current_time() - timedelta(hours=age_hours),
        ingested_at=get_current_time(),
    )


def store_article(title=TITLE, **options):
    article = build_article(title, **options)
    store_articles([article])
    db.session.commit()
    return article


def get_cluster(cluster_id):
    return db.session.get(Cluster, cluster_id, populate_existing=True)


def test_article_gets_player_and_tour_topics():
    create_topic("Women’s tour", TopicType.TOUR, id=WOMENS_TOUR_TOPIC_ID)
    create_topic("Coco Gauff", tour_topic_id=WOMENS_TOUR_TOPIC_ID)

    assert store_article("Gauff opens a school").topic_ids == ["coco-gauff", WOMENS_TOUR_TOPIC_ID]


def test_player_imported_after_first_batch_is_matched():
    store_article()
    resolve_players([PlayerReference("Zoe Marlow")])

    assert store_article("Zoe Marlow qualifies").topic_ids == ["zoe-marlow"]


def test_batch_is_split_by_title():
    articles = [build_article(), build_article("Ticket prices rise"), build_article()]

    store_articles(articles)

    assert [get_cluster(article.cluster_id).article_count for article in articles] == [2, 1, 2]


@pytest.mark.parametrize(("first_age_hours", "second_age_hours"), [(36, 0), (0, 36), (500, 480)])
def test_articles_within_window_share_cluster(first_age_hours, second_age_hours):
    first = store_article(age_hours=first_age_hours)

    assert store_article(age_hours=second_age_hours).cluster_id == first.cluster_id


def test_articles_outside_window_stay_apart():
    first = store_article(age_hours=36.1)

    assert store_article().cluster_id != first.cluster_id


def test_daily_title_starts_new_cluster_after_max_duration():
    articles = [store_article(age_hours=age_hours) for age_hours in (96, 72, 48, 24, 0)]

    assert [get_cluster(article.cluster_id).article_count for article in articles] == [4] * 4 + [1]


def test_late_article_joins_cluster_older_than_cache(clock):
    first = store_article()
    clock.advance_time(timedelta(hours=200))
    store_article("Ticket prices rise")

    assert store_article(age_hours=199).cluster_id == first.cluster_id


def test_bridging_article_merges_clusters(client):
    cluster_ids = [store_article(age_hours=age_hours).cluster_id for age_hours in (60, 0)]

    bridge = store_article(age_hours=30)

    responses = [client.get(f"/clusters/{cluster_id}") for cluster_id in cluster_ids]
    assert [response.json["id"] for response in responses] == [str(bridge.cluster_id)] * 2
    assert get_cluster(bridge.cluster_id).article_count == 3


def test_cluster_merged_twice_points_to_final_survivor():
    titles = ["Council vote", "Stadium roof", "Council vote on stadium roof", *["Budget deal"] * 4]
    cluster_ids = {store_article(title).cluster_id for title in titles}

    survivor_id = store_article("Budget deal for stadium roof").cluster_id

    merged_clusters = map(get_cluster, cluster_ids - {survivor_id})
    assert [cluster.merged_into_id for cluster in merged_clusters] == [survivor_id] * 2


def test_article_with_image_becomes_lead():
    store_article(age_hours=2)
    article = store_article(age_hours=1, image_url="https://publisher.example/roof.jpg")
    store_article()

    assert get_cluster(article.cluster_id).lead_article_id == article.id


def test_concurrent_polls_share_one_cluster(app):
    def store_and_get_cluster_id(age_hours):
        return store_article(age_hours=age_hours).cluster_id

    functions = [functools.partial(store_and_get_cluster_id, age_hours) for age_hours in range(4)]

    [cluster_id] = set(run_concurrently(app, functions))
    assert get_cluster(cluster_id).article_count == 4


def test_deleted_article_is_not_linked():
    first = store_article()
    store_article("Ticket prices rise")
    db.session.delete(first)

    assert get_cluster(store_article().cluster_id).article_count == 1


def test_refresh_replaces_deleted_lead():
    remaining = store_article()
    lead = store_article(image_url="https://publisher.example/roof.jpg")
    db.session.delete(lead)

    refresh_clusters([lead.cluster_id])

    cluster = get_cluster(lead.cluster_id)
    assert (cluster.lead_article_id, cluster.article_count) == (remaining.id, 1)


def test_reworded_article_keeps_only_accepted_tags():
    for name in ("Coco Gauff", "Iga Świątek", "Emma Navarro", "Elena Rybakina"):
        create_topic(name)
    article = store_article("Gauff opens a school")
    now = get_current_time()
    for topic_id, accepted_at in [("emma-navarro", now), ("elena-rybakina", None)]:
        tag = ArticleTag(
            article_id=article.id, topic_id=topic_id, created_at=now, accepted_at=accepted_at
        )
        db.session.add(tag)

    article.title = "Swiatek opens a school"
    reassign_topics([article])

    assert article.topic_ids == ["iga-swiatek", "emma-navarro"]


def test_later_article_links_to_reworded_title():
    article = store_article("Vote expected this evening")
    article.title = TITLE
    reassign_topics([article])

    assert store_article().cluster_id == article.cluster_id


def test_late_article_joins_cluster_evicted_from_cache():
    first = store_article(age_hours=100)
    store_article("Ball supplier signs five-year contract")

    assert store_article(age_hours=99).cluster_id == first.cluster_id


def test_concurrent_polls_count_all_members_of_stored_cluster(app):
    cluster_id = store_article().cluster_id

    run_concurrently(app, [store_article] * 4)

    assert get_cluster(cluster_id).article_count == 5
