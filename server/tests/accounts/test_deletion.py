import pytest
from sqlalchemy import select

from changeover.accounts.deletion import delete_member
from changeover.auth.codes import hash_email
from changeover.core.config import get_settings
from changeover.core.database import Base, db
from changeover.members.models import Member
from changeover.notifications.models import PushToken
from changeover.posts.models import Comment, Post
from tests.factories.members import create_auth_headers

# Tables that can refer to a member. The `member_data` fixture must fill each of them.
MEMBER_TABLES = {
    "article_tags",
    "auth_sessions",
    "comments",
    "feedback",
    "media",
    "member_badges",
    "member_blocks",
    "members",
    "notifications",
    "poll_votes",
    "posts",
    "preferences",
    "purchases",
    "push_tokens",
    "reports",
    "reputation_events",
    "sign_in_codes",
    "upvotes",
}
UNRELATED_TABLES = {
    "article_features",
    "articles",
    "clusters",
    "deduplication_keys",
    "matches",
    "notification_messages",
    "operator_tokens",
    "poll_options",
    "poll_states",
    # Holds keyed hashes for a day. They stay, so that a deletion cannot reset a limit.
    "rate_limit_events",
    "sources",
    "topics",
    "tournaments",
}


def list_identifiers(member):
    device_id = db.session.scalars(select(PushToken.device_id).filter_by(member_id=member.id)).one()
    return [member.id, member.email, member.display_name, hash_email(member.email), device_id]


def find_tables_containing(identifiers):
    contents = {
        name: str([tuple(row) for row in db.session.execute(select(table))])
        for name, table in Base.metadata.tables.items()
    }
    return {name for name in contents for value in identifiers if str(value) in contents[name]}


def count_media_files():
    return len(list(get_settings().media_directory.rglob("*.jpg")))


def test_every_table_has_deletion_rule():
    unlisted_tables = set(Base.metadata.tables) - MEMBER_TABLES - UNRELATED_TABLES

    assert unlisted_tables == set(), "add each new table to MEMBER_TABLES or UNRELATED_TABLES"


@pytest.mark.parametrize("erase_content", [False, True])
def test_no_table_identifies_deleted_member(client, member, headers, member_data, erase_content):
    identifiers = list_identifiers(member)
    assert find_tables_containing(identifiers) == MEMBER_TABLES

    client.delete(f"/me?eraseContent={erase_content}", headers=headers)

    assert find_tables_containing(identifiers) == set()


def test_other_members_keep_their_data(client, other_member, headers, member_data):
    client.delete("/me", headers=headers)

    expected_tables = MEMBER_TABLES - {"member_blocks"}
    assert find_tables_containing(list_identifiers(other_member)) == expected_tables


def test_deletion_revokes_every_token(client, member, headers):
    second_phone_headers = create_auth_headers(member)

    assert client.delete("/me", headers=headers).status_code == 204
    assert client.get("/me", headers=second_phone_headers).status_code == 401


def test_post_stays_without_author_by_default(client, member, headers, member_data):
    post_id = db.session.scalar(select(Post.id).filter_by(author_id=member.id))

    client.delete("/me", headers=headers)

    post = client.get(f"/posts/{post_id}").json
    assert (post["title"], post["author"]) == ("Best surface?", None)
    assert client.get(post["imageUrls"][0]).status_code == 200


def test_erase_content_removes_text(client, member, headers, member_data):
    post = db.session.scalar(select(Post).filter_by(author_id=member.id))
    comment = db.session.scalar(select(Comment).filter_by(author_id=member.id))

    client.delete("/me?eraseContent=true", headers=headers)

    assert (post.title, comment.body) == ("[removed]", "")


@pytest.mark.parametrize(("erase_content", "expected_count"), [(False, 3), (True, 4)])
def test_deletion_removes_files(client, headers, member_data, erase_content, expected_count):
    """The member has an avatar, a screenshot, an unattached upload and a post image."""
    initial_count = count_media_files()

    client.delete(f"/me?eraseContent={erase_content}", headers=headers)

    assert initial_count - count_media_files() == expected_count


def test_rolled_back_deletion_loses_nothing(member, member_data):
    initial_count = count_media_files()

    delete_member(member, erase_content=True)
    db.session.flush()
    db.session.rollback()

    assert find_tables_containing(list_identifiers(member)) == MEMBER_TABLES
    assert count_media_files() == initial_count


def test_operator_deletes_account_by_email(run_command, member, other_member):
    run_command("accounts", "delete", member.email, "--yes")

    assert db.session.scalars(select(Member)).all() == [other_member]
