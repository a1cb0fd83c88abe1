import functools
import uuid
from datetime import timedelta

import pytest

from changeover.members.display_names import assign_generated_name
from changeover.members.models import MemberRole
from tests.factories.media import create_media_url
from tests.factories.members import create_auth_headers, create_member
from tests.support.concurrency import run_concurrently


def update_profile(client, headers, **body):
    return client.patch("/me", json=body, headers=headers)


def test_own_profile_has_reputation_and_counts(client, headers, member_data):
    profile = client.get("/me", headers=headers).json

    assert (profile["reputation"], profile["postCount"], profile["commentCount"]) == (8, 1, 1)


def test_public_profile_has_earned_and_unearned_badges(client, member, member_data):
    badges = client.get(f"/members/{member.id}").json["badges"]

    assert {badge["earnedAt"] for badge in badges} == {"2027-01-27T12:00:00Z", None}


def test_public_profile_omits_email_even_for_moderator(client, member):
    moderator_headers = create_auth_headers(create_member(role=MemberRole.MODERATOR))

    response = client.get(f"/members/{member.id}", headers=moderator_headers)

    assert response.json["displayName"] == "moonball_kim"
    assert member.email not in response.text


@pytest.mark.parametrize(
    ("role", "expected"),
    [(MemberRole.MEMBER, None), (MemberRole.MODERATOR, "2027-01-28T12:00:00Z")],
)
def test_only_moderator_sees_suspension(client, clock, member, role, expected):
    member.suspended_until = clock.get_time() + timedelta(days=1)
    viewer_headers = create_auth_headers(create_member(role=role))

    response = client.get(f"/members/{member.id}", headers=viewer_headers)

    assert response.json["suspendedUntil"] == expected


def test_unknown_member_gets_404(client):
    assert client.get(f"/members/{uuid.uuid4()}").status_code == 404


@pytest.mark.parametrize("name", ["Kim", "Świątek fan", "錦織圭", "O’Neil-1.0", "MOONBALL_KIM"])
def test_valid_name_is_saved(client, member, headers, name):
    update_profile(client, headers, displayName=name)

    assert member.display_name == name


def test_choosing_name_clears_generated_flag(client, member, headers):
    assign_generated_name(member)

    assert update_profile(client, headers, displayName="Kim").json["hasGeneratedName"] is False


@pytest.mark.parametrize(
    "name", ["ab", "x" * 25, "___", "a  b", "kim\u202e", "a\nb", "[deleted user]", "Moderator"]
)
def test_invalid_name_is_field_error(client, headers, name):
    response = update_profile(client, headers, displayName=name)

    assert (response.status_code, response.json["field"]) == (422, "displayName")


@pytest.mark.parametrize(
    "character", ["\N{HANGUL FILLER}", "\N{VARIATION SELECTOR-16}", "\N{COMBINING GRAPHEME JOINER}"]
)
def test_invisible_character_cannot_imitate_name(client, headers, other_member, character):
    response = update_profile(client, headers, displayName=other_member.display_name + character)

    assert (response.status_code, response.json["field"]) == (422, "displayName")


def test_name_is_unique_ignoring_case(client, headers):
    create_member(display_name="Świątek fan")

    response = update_profile(client, headers, displayName="śWIĄTEK FAN")

    assert (response.status_code, response.json["field"]) == (409, "displayName")


def test_concurrent_renames_assign_name_once(app):
    requests = [
        functools.partial(update_profile, app.test_client(), headers, displayName="Champion")
        for headers in (create_auth_headers(create_member()) for _ in range(3))
    ]

    responses = run_concurrently(app, requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_avatar_is_public(client, member, headers):
    url = update_profile(client, headers, avatarUrl=create_media_url(member)).json["avatarUrl"]

    assert client.get(url).status_code == 200


def test_omitted_avatar_is_kept(client, member, headers):
    url = create_media_url(member)
    update_profile(client, headers, avatarUrl=url)

    assert update_profile(client, headers, displayName="Kim").json["avatarUrl"] == url


def test_removed_avatar_is_deleted(client, member, headers):
    url = create_media_url(member)
    update_profile(client, headers, avatarUrl=url)

    assert update_profile(client, headers, avatarUrl=None).json["avatarUrl"] is None
    assert client.get(url, headers=headers).status_code == 404


def test_refused_update_keeps_avatar(client, member, headers, other_member):
    url = create_media_url(member)
    update_profile(client, headers, avatarUrl=url)

    update_profile(client, headers, avatarUrl=None, displayName=other_member.display_name)

    assert client.get(url).status_code == 200


@pytest.mark.parametrize("body", [{"displayName": "Kim"}, {"avatarUrl": None}])
def test_suspended_member_cannot_edit_profile(client, clock, member, headers, body):
    member.suspended_until = clock.get_time() + timedelta(days=1)

    assert update_profile(client, headers, **body).status_code == 403


def test_accepting_rules_records_time(client, clock, member, headers):
    member.rules_accepted_at = None

    update_profile(client, headers, acceptRules=True)

    assert member.rules_accepted_at == clock.get_time()


def test_role_and_reputation_are_read_only(client, member, headers):
    update_profile(client, headers, role="moderator", reputation=999)

    assert (member.role, member.reputation) == (MemberRole.MEMBER, 0)


@pytest.mark.parametrize(
    ("method", "path"),
    [("PATCH", "/me"), ("DELETE", "/me"), ("GET", "/me/export"), ("GET", "/me/blocks")],
)
def test_signed_out_reader_gets_401(client, method, path):
    assert client.open(path, method=method).status_code == 401
