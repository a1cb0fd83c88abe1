from tests.factories.members import create_member
from tests.factories.posts import create_post
from tests.support.community import list_items, send_request, send_upvote


def test_repeated_upvote_counts_once(client):
    post, voter = create_post(), create_member()
    send_upvote(client, post, voter)

    assert send_upvote(client, post, voter).json == {"score": 1, "hasUpvoted": True}
    assert post.author.reputation == 6


def test_repeated_withdrawal_reverses_one_point(client):
    post, voter = create_post(), create_member()
    send_upvote(client, post, voter)

    for _ in range(2):
        send_request(client, voter, "DELETE", f"/posts/{post.id}/upvote")

    assert (post.score, post.author.reputation) == (0, 5)


def test_author_cannot_upvote_own_post(client):
    post = create_post()

    assert send_upvote(client, post, post.author).status_code == 403


def test_has_upvoted_depends_on_viewer(client):
    post, voter = create_post(), create_member()
    send_upvote(client, post, voter)

    assert list_items(client, "/posts", voter)[0]["hasUpvoted"]
    assert not list_items(client, "/posts", post.author)[0]["hasUpvoted"]
