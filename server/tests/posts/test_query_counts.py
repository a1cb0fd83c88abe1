import pytest

from tests.factories.articles import create_article
from tests.factories.members import create_auth_headers
from tests.factories.posts import create_comment, create_poll, create_post
from tests.support.community import create_moderator, send_reports
from tests.support.query_counts import count_queries


def add_rows_to_every_list(client, post):
    create_comment(post)
    create_comment(author=post.author)
    create_poll(post.author, linked_article_id=create_article().id)
    for target in (create_poll(), create_comment()):
        send_reports(client, target, 3)


@pytest.mark.parametrize(
    "path",
    [
        "/posts",
        "/posts?sort=top",
        "/posts/{post.id}/comments",
        "/members/{post.author_id}/posts",
        "/members/{post.author_id}/comments",
        "/moderation/queue",
        "/moderation/hidden",
    ],
)
def test_query_count_is_independent_of_item_count(client, path):
    post = create_post()
    url, headers = path.format(post=post), create_auth_headers(create_moderator())
    item_counts, query_counts = [], set()

    def load_page():
        item_counts.append(len(client.get(url, headers=headers).json["items"]))

    for _ in range(2):
        add_rows_to_every_list(client, post)
        query_counts.add(count_queries(load_page))

    assert item_counts[0] < item_counts[1]
    assert len(query_counts) == 1
