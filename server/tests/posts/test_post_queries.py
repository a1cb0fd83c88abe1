from datetime import timedelta

import pytest

from tests.factories.articles import create_article
from tests.factories.posts import create_post
from tests.support.community import list_ids, list_items_by_page, send_decision


@pytest.mark.parametrize(("sort", "expected"), [("new", "abcd"), ("top", "badc")])
def test_pages_follow_sort_order(client, sort, expected):
    for title, age_days, score in [("a", 1, 1), ("b", 6, 2), ("c", 7, 50), ("d", 30, 90)]:
        create_post(title=title, age=timedelta(days=age_days), score=score)

    posts = list_items_by_page(client, "/posts", sort=sort)

    assert [post["title"] for post in posts] == list(expected)


@pytest.mark.parametrize("sort", ["new", "top"])
def test_posts_with_equal_sort_values_are_listed_once(client, sort):
    expected_ids = sorted(str(create_post().id) for _ in range(4))

    posts = list_items_by_page(client, "/posts", sort=sort)

    assert sorted(post["id"] for post in posts) == expected_ids


@pytest.mark.parametrize("sort", ["new", "top"])
def test_malformed_cursor_is_refused(client, sort):
    assert client.get(f"/posts?sort={sort}&cursor=abc").json["field"] == "cursor"


def test_member_posts_exclude_other_authors(client):
    post, _ = create_post(), create_post()

    assert list_ids(client, f"/members/{post.author_id}/posts") == [post.id]


def test_linked_article_of_blocked_source_is_omitted(client):
    article = create_article()
    post = create_post(linked_article_id=article.id)

    response = client.get(f"/posts/{post.id}", headers={"X-Blocked-Source-Ids": article.source_id})

    assert response.json["linkedArticle"] is None


def test_discussion_is_oldest_visible_post_of_cluster(client):
    article = create_article()
    other_article = create_article(cluster_id=article.cluster_id)
    create_post(linked_article_id=article.id)
    expected = create_post(linked_article_id=other_article.id, age=timedelta(hours=1))
    send_decision(client, "hide", create_post(linked_article_id=article.id, age=timedelta(hours=2)))

    assert client.get(f"/articles/{article.id}/discussion").json["postId"] == str(expected.id)


def test_discussion_is_null_without_linked_post(client):
    create_post(linked_article_id=create_article().id)

    assert client.get(f"/articles/{create_article().id}/discussion").json["postId"] is None
