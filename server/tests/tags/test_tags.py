import uuid

import pytest

from changeover.core.rate_limits import refund_rate_limit
from changeover.tags.member_data import delete_member_data
from changeover.tags.models import ArticleTag
from changeover.tags.service import TAG_RATE_LIMIT
from tests.factories.articles import create_article
from tests.factories.members import create_member
from tests.factories.topics import create_topic
from tests.support.community import count_rows, list_items, send_request
from tests.support.rate_limits import exhaust_rate_limit


@pytest.fixture
def article(app):
    return create_article()


@pytest.fixture
def send_tag(client, article):
    body = {"articleId": article.id, "topicId": create_topic("Coco Gauff").id}
    return lambda member, **fields: send_request(client, member, "POST", "/tags", body | fields)


@pytest.fixture
def members(app):
    return [create_member() for _ in range(3)]


def test_pending_tag_shows_progress_and_earns_nothing(send_tag, members):
    send_tag(members[0])

    tags = send_tag(members[1]).json

    [tag] = tags["items"]
    assert (tag["memberCount"], tags["requiredMemberCount"], tag["isAccepted"]) == (2, 3, False)
    assert (tags["topicIds"], members[0].reputation) == ([], 0)


def test_third_member_adds_topic_and_retries_reward_once(send_tag, article, members):
    status_codes = [send_tag(member).status_code for member in members for _ in range(2)]

    assert status_codes == [200] * 6
    assert article.topic_ids == ["coco-gauff"]
    assert [member.reputation for member in members] == [3, 3, 3]


def test_has_applied_depends_on_viewer(client, send_tag, article, members):
    send_tag(members[0])

    path = f"/articles/{article.id}/tags"
    flags = [list_items(client, path, viewer)[0]["hasApplied"] for viewer in (*members[:2], None)]

    assert flags == [True, False, False]


def test_existing_topic_cannot_be_tagged(send_tag, article):
    article.topic_ids = ["coco-gauff"]

    assert send_tag(create_member()).status_code == 409


def test_tags_are_limited_per_day(send_tag):
    member = create_member()
    exhaust_rate_limit(TAG_RATE_LIMIT, member.rate_limit_key)

    assert send_tag(member).status_code == 429


def test_retry_of_last_daily_tag_is_not_rate_limited(send_tag):
    member = create_member()
    exhaust_rate_limit(TAG_RATE_LIMIT, member.rate_limit_key)
    refund_rate_limit(TAG_RATE_LIMIT, member.rate_limit_key)

    assert [send_tag(member).status_code for _ in range(2)] == [200, 200]


def test_unknown_topic_is_refused(send_tag):
    assert send_tag(create_member(), topicId="unknown").json["field"] == "topicId"


def test_unknown_article_is_not_found(send_tag):
    assert send_tag(create_member(), articleId=uuid.uuid4()).status_code == 404


@pytest.mark.parametrize(("member_count", "expected_row_count"), [(2, 1), (3, 3)])
def test_account_deletion_removes_only_pending_tag(
    send_tag, members, member_count, expected_row_count
):
    for member in members[:member_count]:
        send_tag(member)

    delete_member_data(members[0].id)

    assert count_rows(ArticleTag) == expected_row_count
