from tests.factories.posts import create_comment, create_poll, create_post
from tests.support.community import (
    STORY_BODY,
    list_ids,
    send_deletion,
    send_request,
    send_upvote,
    send_vote,
)


def test_deleted_post_without_comments_is_not_found(client):
    poll = create_poll()
    send_vote(client, poll, 0)

    assert send_deletion(client, poll).status_code == 204
    assert client.get(f"/posts/{poll.id}").status_code == 404
    assert list_ids(client, "/posts") == []


def test_deleted_post_with_comments_is_shown_as_removed(client):
    comment = create_comment()

    send_deletion(client, comment.post)

    post = client.get(f"/posts/{comment.post_id}").json
    assert (post["title"], post["body"], post["author"]) == ("[removed]", "", None)
    assert list_ids(client, f"/posts/{comment.post_id}/comments") == [comment.id]


def test_repeated_deletion_reverses_post_and_upvote_points_once(client):
    post = create_post()
    create_post(post.author)
    send_upvote(client, post)

    assert [send_deletion(client, post).status_code for _ in range(2)] == [204, 204]
    assert post.author.reputation == 5


def test_late_retry_does_not_recreate_deleted_post(client):
    post = create_post()
    send_deletion(client, post)

    send_request(client, post.author, "POST", "/posts", STORY_BODY | {"id": post.id})

    assert (list_ids(client, "/posts"), post.author.reputation) == ([], 0)
