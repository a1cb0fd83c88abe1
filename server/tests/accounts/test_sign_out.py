from tests.factories.members import create_auth_headers
from tests.factories.notifications import create_push_token


def test_sign_out_revokes_token(client, headers):
    assert client.post("/auth/sign-out", json={}, headers=headers).status_code == 204
    assert client.get("/me", headers=headers).status_code == 401


def test_sign_out_keeps_other_sessions(client, member, headers):
    second_phone_headers = create_auth_headers(member)

    client.post("/auth/sign-out", json={}, headers=headers)

    assert client.get("/me", headers=second_phone_headers).status_code == 200


def test_sign_out_unlinks_push_token(client, member, headers):
    push_token = create_push_token(member_id=member.id)

    client.post("/auth/sign-out", json={"deviceId": push_token.device_id}, headers=headers)

    assert push_token.member_id is None
