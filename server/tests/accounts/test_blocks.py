import uuid
from datetime import timedelta

from changeover.accounts.blocks import MAX_BLOCK_COUNT, create_block
from tests.factories.members import create_auth_headers, create_member
from tests.support.concurrency import run_concurrently


def block_member(client, headers, member_id):
    return client.put(f"/me/blocks/{member_id}", headers=headers)


def list_blocked_names(client, headers):
    return [item["displayName"] for item in client.get("/me/blocks", headers=headers).json["items"]]


def test_blocks_are_listed_newest_first(client, clock, headers):
    for display_name in ("first", "second"):
        block_member(client, headers, create_member(display_name=display_name).id)
        clock.advance_time(timedelta(minutes=1))

    assert list_blocked_names(client, headers) == ["second", "first"]


def test_unblock_removes_only_own_block(client, headers, other_member):
    third_member_headers = create_auth_headers(create_member())
    block_member(client, headers, other_member.id)
    block_member(client, third_member_headers, other_member.id)

    client.delete(f"/me/blocks/{other_member.id}", headers=headers)

    assert list_blocked_names(client, headers) == []
    assert list_blocked_names(client, third_member_headers) == ["dropshot_dan"]


def test_profile_shows_block_only_to_blocking_member(client, member, headers, other_member):
    block_member(client, headers, other_member.id)

    own_view = client.get(f"/members/{other_member.id}", headers=headers)
    other_view = client.get(f"/members/{member.id}", headers=create_auth_headers(other_member))

    assert (own_view.json["isBlocked"], other_view.json["isBlocked"]) == (True, False)


def test_concurrent_repeated_blocks_all_succeed(app, headers, other_member):
    member_id = other_member.id

    requests = [lambda: block_member(app.test_client(), headers, member_id).status_code] * 4

    assert run_concurrently(app, requests) == [204] * 4


def test_member_cannot_block_self(client, member, headers):
    assert block_member(client, headers, member.id).status_code == 422


def test_unknown_member_gets_404(client, headers):
    assert block_member(client, headers, uuid.uuid4()).status_code == 404


def test_block_count_is_limited(client, member, headers, other_member):
    for _ in range(MAX_BLOCK_COUNT):
        create_block(member.id, create_member().id)

    response = block_member(client, headers, other_member.id)

    assert response.json["message"] == "You can block up to 200 members. Unblock one first."
