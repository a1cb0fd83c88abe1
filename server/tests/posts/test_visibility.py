import pytest

from changeover.core.database import db
from changeover.members.models import MemberBlock
from changeover.posts.service import replace_images
from tests.factories.media import create_media_url
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_poll
from tests.support.community import (
    STORY_BODY,
    build_target_body,
    build_vote_body,
    create_moderator,
    list_items,
    send_decision,
    send_deletion,
    send_report,
    send_request,
)

MARKER = "confidential"


@pytest.fixture
def post(app):
    post = create_poll(title=MARKER, body=MARKER, options=[MARKER, "Other"])
    replace_images(post, [create_media_url(post.author)])
    return post


@pytest.fixture(params=["hide", "delete"])
def remove_content(request, client):
    if request.param == "hide":
        return lambda content: send_decision(client, "hide", content)
    return lambda content: send_deletion(client, content)


def list_read_requests(comment):
    paths = ["/posts", "/posts?sort=top", "/moderation/queue", "/moderation/hidden"]
    paths += [f"/posts/{comment.post_id}", f"/posts/{comment.post_id}/comments"]
    for member_id in (comment.author_id, comment.post.author_id):
        paths += [f"/members/{member_id}/posts", f"/members/{member_id}/comments"]
    return [("GET", path) for path in paths]


def find_requests_with_marker(client, viewer, requests):
    return [
        request for request in requests if MARKER in send_request(client, viewer, *request).text
    ]


def test_removed_post_text_reaches_no_other_member(client, post, remove_content):
    comment = create_comment(post)
    requests = [
        *list_read_requests(comment),
        ("POST", "/posts", STORY_BODY | {"id": post.id}),
        ("PATCH", f"/posts/{post.id}", {}),
        ("POST", "/votes", build_vote_body(post, 0)),
        ("POST", "/reports", build_target_body(post) | {"reason": "Spam"}),
    ]
    assert find_requests_with_marker(client, None, requests)

    remove_content(post)

    assert find_requests_with_marker(client, comment.author, requests) == []
    assert find_requests_with_marker(client, None, requests) == []


def test_removed_comment_text_reaches_no_other_member(client, remove_content):
    comment = create_comment(body=MARKER)
    retry_body = {"id": comment.id, "postId": comment.post_id, "body": "Retry"}
    requests = [*list_read_requests(comment), ("POST", "/comments", retry_body)]
    assert find_requests_with_marker(client, None, requests)

    remove_content(comment)

    assert find_requests_with_marker(client, comment.post.author, requests) == []
    assert find_requests_with_marker(client, None, requests) == []


def test_removed_post_image_reaches_no_other_member(client, post, remove_content):
    [image_url] = post.image_urls
    assert client.get(image_url).status_code == 200

    remove_content(post)

    assert client.get(image_url).status_code == 404
    assert send_request(client, create_member(), "GET", image_url).status_code == 404


def test_deleted_text_reaches_no_moderator(client, post):
    requests = list_read_requests(create_comment(post))
    send_report(client, post)

    send_deletion(client, post)

    assert find_requests_with_marker(client, create_moderator(), requests) == []


def test_author_and_moderator_get_hidden_image(client, post):
    send_decision(client, "hide", post)

    for viewer in (post.author, create_moderator()):
        assert send_request(client, viewer, "GET", post.image_urls[0]).status_code == 200


def test_restored_image_is_public(client, post):
    send_decision(client, "hide", post)
    send_decision(client, "restore", post)

    assert client.get(post.image_urls[0]).status_code == 200


def test_author_gets_hidden_status(client, post):
    send_decision(client, "hide", create_comment(author=post.author))
    send_decision(client, "hide", post)

    for collection in ("posts", "comments"):
        [item] = list_items(client, f"/members/{post.author_id}/{collection}", post.author)
        assert item["status"] == "hidden"


def test_member_block_omits_content_for_blocking_member_only(client, clock, post):
    viewer = create_member()
    requests = [
        *list_read_requests(create_comment(post, viewer)),
        *list_read_requests(create_comment(author=post.author, body=MARKER)),
    ]
    db.session.add(
        MemberBlock(member_id=viewer.id, blocked_member_id=post.author_id, created_at=clock.time)
    )

    assert find_requests_with_marker(client, viewer, requests) == []
    assert find_requests_with_marker(client, create_member(), requests)
