from datetime import timedelta

import pytest

from changeover.posts.polls import calculate_percentage
from tests.factories.members import create_member
from tests.factories.posts import create_poll
from tests.support.community import build_vote_body, list_items, send_request, send_vote


def test_second_vote_moves_counts_by_one(client):
    poll, voter = create_poll(), create_member()
    send_vote(client, poll, 0)
    send_vote(client, poll, 0, voter)

    options = send_vote(client, poll, 1, voter).json["options"]

    results = [(option["voteCount"], option["percentage"]) for option in options]
    assert results == [(1, 50), (1, 50), (0, 0)]


def test_retried_vote_counts_once(client):
    poll, voter = create_poll(), create_member()
    send_vote(client, poll, 0, voter)

    assert send_vote(client, poll, 0, voter).json["voteCount"] == 1


def test_only_voter_gets_voted_option(client):
    poll, voter = create_poll(), create_member()
    send_vote(client, poll, 2, voter)

    option_ids = [
        list_items(client, "/posts", viewer)[0]["poll"]["votedOptionId"]
        for viewer in (voter, poll.author, None)
    ]

    assert option_ids == [str(poll.poll_options[2].id), None, None]


def test_vote_is_final_after_seven_days(client, clock):
    poll, voter = create_poll(age=timedelta(days=7, seconds=-1)), create_member()
    send_vote(client, poll, 0, voter)
    clock.advance_time(timedelta(seconds=1))

    assert send_vote(client, poll, 1, voter).status_code == 409
    assert [option.vote_count for option in poll.poll_options] == [1, 0, 0]
    assert client.get(f"/posts/{poll.id}").json["poll"]["isClosed"]


def test_option_of_another_poll_is_refused(client):
    body = build_vote_body(create_poll(), 0) | {"postId": create_poll().id}

    response = send_request(client, create_member(), "POST", "/votes", body)

    assert (response.status_code, response.json["field"]) == (422, "optionId")


@pytest.mark.parametrize(
    ("vote_count", "total_count", "expected"), [(0, 0, 0), (1, 3, 33), (2, 3, 67), (1, 8, 13)]
)
def test_percentage_rounds_half_up(vote_count, total_count, expected):
    assert calculate_percentage(vote_count, total_count) == expected
