from datetime import timedelta

import pytest

from changeover.posts.member_data import export_member_data
from tests.factories.members import create_member
from tests.factories.posts import create_comment, create_poll, create_post
from tests.support.community import list_items, send_request, send_upvote, send_vote
from tests.support.community_invariants import assert_counters_equal_rows


def delete_account(client, member, *, erase_content=False):
    send_request(client, member, "DELETE", f"/me?eraseContent={erase_content}")


def test_export_holds_only_own_records(client):
    member, poll = create_member(), create_poll()
    for participant in (member, create_member()):
        create_comment(create_post(participant), participant)
        send_vote(client, poll, 0, participant)
        send_upvote(client, poll, participant)

    export = export_member_data(member.id)

    assert [len(records) for records in export.model_dump().values()] == [1, 1, 1, 1]


def test_deletion_anonymizes_content(client):
    delete_account(client, create_post(title="Kept title").author)

    [post] = list_items(client, "/posts", create_member())
    assert (post["title"], post["author"]) == ("Kept title", None)


def test_deletion_can_erase_content(client):
    post = create_comment().post
    create_comment(post, post.author)

    delete_account(client, post.author, erase_content=True)

    [item] = list_items(client, "/posts")
    assert (item["title"], item["commentCount"]) == ("[removed]", 1)


def test_deletion_withdraws_upvotes(client):
    post, voter = create_post(), create_member()
    send_upvote(client, post, voter)

    delete_account(client, voter)

    assert (post.score, post.author.reputation) == (0, 5)


@pytest.mark.parametrize(("age_days", "expected_vote_count"), [(6, 0), (7, 1)])
def test_deletion_keeps_vote_only_in_closed_poll(client, clock, age_days, expected_vote_count):
    poll, voter = create_poll(), create_member()
    send_vote(client, poll, 0, voter)
    clock.advance_time(timedelta(days=age_days))

    delete_account(client, voter)

    assert poll.poll_vote_count == expected_vote_count
    assert_counters_equal_rows()
