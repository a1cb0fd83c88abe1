import uuid
from datetime import timedelta

import pytest

from changeover.posts.models import Post
from tests.factories.articles import create_article
from tests.factories.media import create_media_url
from tests.factories.members import create_member
from tests.factories.posts import create_post
from tests.support.community import POLL_BODY, STORY_BODY, count_rows, send_request


@pytest.fixture
def author(app):
    return create_member()


@pytest.fixture
def send_post(client, author):
    return lambda body=STORY_BODY, **fields: send_request(
        client, author, "POST", "/posts", body | fields
    )


def test_poll_with_three_options_is_posted_and_earns_five_points(send_post):
    response = send_post(POLL_BODY)

    assert response.status_code == 201
    option_texts = [option["text"] for option in response.json["poll"]["options"]]
    assert option_texts == ["Hard", "Clay", "Grass"]
    assert response.json["author"]["reputation"] == 5


@pytest.mark.parametrize(
    ("body", "field"),
    [
        (STORY_BODY | {"title": " Ace  "}, "title"),
        (STORY_BODY | {"title": "a" * 121}, "title"),
        (STORY_BODY | {"body": "a" * 5001}, "body"),
        (STORY_BODY | {"body": "a\x00"}, "body"),
        (STORY_BODY | {"imageUrls": ["a"] * 5}, "imageUrls"),
        (STORY_BODY | {"imageUrls": ["https://images.example/a.jpg"]}, "imageUrls"),
        (STORY_BODY | {"linkedArticleId": uuid.UUID(int=1)}, "linkedArticleId"),
        (STORY_BODY | {"pollOptions": ["Yes", "No"]}, "pollOptions"),
        (STORY_BODY | {"type": "poll"}, "pollOptions"),
        (POLL_BODY | {"pollOptions": ["Yes"]}, "pollOptions"),
        (POLL_BODY | {"pollOptions": list("abcdefg")}, "pollOptions"),
        (POLL_BODY | {"pollOptions": ["Yes", "yes"]}, "pollOptions"),
        (POLL_BODY | {"pollOptions": ["Yes", " "]}, "pollOptions.1"),
        (POLL_BODY | {"pollOptions": ["Yes", "a" * 61]}, "pollOptions.1"),
    ],
)
def test_invalid_post_is_refused_with_its_field(send_post, body, field):
    response = send_post(body)

    assert (response.status_code, response.json["field"]) == (422, field)
    assert count_rows(Post) == 0


def test_images_keep_their_order(send_post, author):
    image_urls = [create_media_url(author) for _ in range(4)]

    assert send_post(imageUrls=image_urls).json["imageUrls"] == image_urls


def test_upload_of_another_member_is_refused(send_post):
    assert send_post(imageUrls=[create_media_url(create_member())]).json["field"] == "imageUrls"


def test_post_includes_linked_article(send_post):
    article = create_article("Qualifier reaches the last eight")

    assert send_post(linkedArticleId=article.id).json["linkedArticle"]["title"] == article.title


def test_post_requires_accepted_rules(send_post, author):
    author.rules_accepted_at = None

    response = send_post()

    assert (response.status_code, response.json["field"]) == (403, "rulesAccepted")


def test_retry_creates_one_post(send_post, author):
    fields = {"id": uuid.uuid4(), "imageUrls": [create_media_url(author)]}

    assert send_post(**fields).json == send_post(**fields).json
    assert (count_rows(Post), author.reputation) == (1, 5)


def test_retry_of_fifth_post_is_not_rate_limited(send_post):
    post_ids = [send_post().json["id"] for _ in range(5)]

    assert send_post(id=post_ids[-1]).status_code == 201


def test_id_of_another_member_neither_leaks_nor_overwrites(send_post):
    post = create_post(title="Original title")

    response = send_post(id=post.id)

    assert response.status_code == 409
    assert "Original title" not in response.text
    assert post.title == "Original title"


def test_sixth_post_is_refused_with_retry_time(send_post, clock):
    for _ in range(5):
        send_post()
        clock.advance_time(timedelta(hours=1))

    response = send_post()

    assert response.status_code == 429
    assert response.json["message"].endswith("Try again in 19 hours.")


def test_daily_limit_is_a_rolling_window(send_post, clock):
    for _ in range(5):
        send_post()
        clock.advance_time(timedelta(hours=1))
    clock.advance_time(timedelta(hours=19))

    assert [send_post().status_code for _ in range(2)] == [201, 429]


def test_deleted_posts_count_toward_daily_limit(client, send_post, author):
    for _ in range(5):
        send_request(client, author, "DELETE", f"/posts/{send_post().json['id']}")

    assert send_post().status_code == 429


def test_account_deletion_does_not_reset_daily_limit(client, send_post, author):
    email = author.email
    for _ in range(5):
        send_post()

    send_request(client, author, "DELETE", "/me")

    response = send_request(client, create_member(email=email), "POST", "/posts", STORY_BODY)
    assert response.status_code == 429
